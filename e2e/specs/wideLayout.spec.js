const { createEvent } = require('../../__tests__/support/events');
const {
  createAccount,
  createChapter,
} = require('../../__tests__/support/testApi');
const {
  expect,
  findControl,
  findText,
  openApp,
  test,
} = require('../support/app');

// Short enough for the rail and the screens to overflow.
test.use({ viewport: { width: 1440, height: 400 } });

let president;

test.beforeEach(async () => {
  president = await createAccount(await createChapter(), {
    role: 'chapter_president',
  });
});

test('the rail selects the tab of a linked screen', async ({ page }) => {
  const { id } = await createEvent(president);

  await openApp(page, { actor: president, path: `events/${id}` });

  await expect(findControl(page, 'Events', 'tab')).toHaveAttribute(
    'aria-selected',
    'true'
  );
});

test('the wheel scrolls a screen from its margin', async ({ page }) => {
  await openApp(page, { actor: president, path: 'roster/import' });
  await expect(findText(page, 'Bring your spreadsheet')).toBeVisible();
  await expect(findControl(page, 'Choose a file')).not.toBeInViewport();

  await page.mouse.move(1400, 200);
  await page.mouse.wheel(0, 2000);

  await expect(findControl(page, 'Choose a file')).toBeInViewport();
});
