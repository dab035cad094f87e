const { test: baseTest, expect } = require('@playwright/test');
const { emulateFontScale } = require('./fontScale');

// Chromium logs every refused request, which the tests of error states cause on purpose.
const EXPECTED_CONSOLE_ERROR =
  /^Failed to load resource|^WebSocket connection to/;

function collectErrors(page, errors) {
  page.on('pageerror', (error) => errors.push(error.stack || error.message));
  page.on('console', (message) => {
    if (
      message.type() === 'error' &&
      !EXPECTED_CONSOLE_ERROR.test(message.text())
    ) {
      errors.push(message.text());
    }
  });
}

/** Opens `path` of the laptop client, signed in as `actor` if given. */
async function openApp(page, { actor, path = '' } = {}) {
  if (actor) {
    await page.goto('/health');
    const session = JSON.stringify({
      token: actor.token,
      profile: actor.profile,
    });
    await page.evaluate((json) => {
      localStorage.clear();
      localStorage.setItem('session', json);
    }, session);
  }
  await page.goto(path);
}

function findControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

/** Earlier screens of the stack stay in the document, so text and fields must be visible. */
function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

function findField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Fails a test on any console error. `openDevice({actor, path})` returns the page of another device. */
const test = baseTest.extend({
  fontScale: [1, { option: true }],
  async context({ context, fontScale }, use) {
    if (fontScale !== 1) {
      await emulateFontScale(context, fontScale);
    }
    await use(context);
  },
  consoleErrors: [
    async ({ page }, use) => {
      const errors = [];
      collectErrors(page, errors);
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  async openDevice({ browser, consoleErrors }, use) {
    const pages = [];
    await use(async (options) => {
      const page = await browser.newPage();
      pages.push(page);
      collectErrors(page, consoleErrors);
      await openApp(page, options);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

module.exports = { expect, findControl, findField, findText, openApp, test };
