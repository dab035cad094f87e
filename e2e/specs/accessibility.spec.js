const {
  createConversation,
  sendMessages,
} = require('../../__tests__/support/conversations');
const { findSeriousViolations } = require('../support/accessibility');
const {
  expect,
  findControl,
  findField,
  openApp,
  test,
} = require('../support/app');
const { findMessage } = require('../support/messages');

// A transition would change the contrast that axe-core measures.
test.use({ reducedMotion: 'reduce' });

async function expectNoSeriousViolations(page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0
  );
  expect(await findSeriousViolations(page)).toEqual([]);
}

test.describe('axe-core finds nothing serious', () => {
  test('on Sign in', async ({ page }) => {
    await openApp(page);
    await expect(findField(page, 'Email')).toBeVisible();

    await expectNoSeriousViolations(page);
  });

  test('on the five tabs', async ({ page }) => {
    const { president } = await createConversation();
    await openApp(page, { actor: president });

    for (const name of ['Chat', 'Events', 'Directory', 'More', 'Home']) {
      const tab = page.getByRole('tab', { name });
      await tab.click();
      await expect(tab).toHaveAttribute('aria-selected', 'true');
      await expectNoSeriousViolations(page);
    }
  });

  test('in a conversation', async ({ page }) => {
    const { viewer, other, channelId, path } = await createConversation();
    await sendMessages(other, channelId, ['Doors open at 7']);
    await openApp(page, { actor: viewer, path });
    await expect(findMessage(page, 'Doors open at 7')).toBeVisible();

    await expectNoSeriousViolations(page);
  });
});

test.describe('with a keyboard', () => {
  /** A sheet at the phone size, and a dialog at the laptop size. */
  async function openChapterPicker(page) {
    await openApp(page, { path: 'join' });
    await findControl(page, 'Chapter').press('Enter');
    const picker = findControl(page, 'Chapter', 'dialog');
    await expect(picker.getByRole('radio').first()).toBeVisible();
    return picker;
  }

  test('a sheet takes the focus when it opens', async ({ page }) => {
    const picker = await openChapterPicker(page);

    await expect(picker).toBeFocused();
  });

  test('Tab wraps around inside a sheet', async ({ page }) => {
    const options = (await openChapterPicker(page)).getByRole('radio');

    await options.last().press('Tab');

    await expect(options.first()).toBeFocused();
  });

  test('Escape closes a sheet and returns the focus', async ({ page }) => {
    const picker = await openChapterPicker(page);

    await page.keyboard.press('Escape');

    await expect(picker).toBeHidden();
    await expect(findControl(page, 'Chapter')).toBeFocused();
  });

  test('Space ticks a checkbox', async ({ page }) => {
    await openApp(page, { path: 'join' });
    const checkbox = page.getByRole('checkbox');

    await checkbox.press('Space');

    await expect(checkbox).toBeChecked();
  });
});
