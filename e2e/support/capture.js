const { join } = require('node:path');
const { findSeriousViolations } = require('./accessibility');
const { expect, openApp, test } = require('./app');

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const SETTLE_DELAY_MS = 400;

/** Saves screenshots/<device>-<theme>/<name>.png once nothing is loading, and checks it with axe-core. */
async function captureScreen(page, name, { isLoading = false } = {}) {
  await expect(
    page.locator('#root [role]').filter({ visible: true }).first()
  ).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  if (!isLoading) {
    await expect(
      page.getByRole('progressbar', { name: 'Loading' })
    ).toHaveCount(0);
  }
  // Images and sheet animations give no signal when they end.
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const directoryName = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({
    path: join(OUTPUT_DIRECTORY, directoryName, `${name}.png`),
  });
  // Soft, so that the test still saves its remaining captures.
  expect
    .soft(await findSeriousViolations(page), `axe-core findings on ${name}`)
    .toEqual([]);
}

/**
 * Captures the screen at `path` with its data, then loading, empty, error and offline. Those come from
 * intercepting the API paths that match the RegExp `requests`. `emptyBody: null` skips the empty state.
 */
async function captureStates(
  page,
  name,
  { actor, path, requests, emptyBody = { items: [], nextCursor: null } }
) {
  const handlersByState = {
    loading: () => {},
    ...(emptyBody && { empty: (route) => route.fulfill({ json: emptyBody }) }),
    error: (route) =>
      route.fulfill({
        status: 500,
        json: { code: 'server_error', message: '' },
      }),
    offline: (route) => route.abort(),
  };
  await openApp(page, { actor, path });
  await captureScreen(page, name);
  // The other states are shared components, which single captures cover at large text.
  if (test.info().project.use.fontScale) {
    return;
  }
  for (const [state, handler] of Object.entries(handlersByState)) {
    await page.route(
      (url) => !url.pathname.startsWith('/app/') && requests.test(url.pathname),
      handler
    );
    await openApp(page, { actor, path });
    if (state === 'offline') {
      await expect(page.getByRole('heading').first()).toBeVisible();
      await page.context().setOffline(true);
    }
    await captureScreen(page, `${name}-${state}`, {
      isLoading: state === 'loading',
    });
    await page.context().setOffline(false);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  }
}

module.exports = { captureScreen, captureStates };
