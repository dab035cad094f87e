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

let president;

test.beforeEach(async () => {
  president = await createAccount(await createChapter(), {
    role: 'chapter_president',
  });
});

/** Opens a new event from the Events tab. */
async function openEventFromList(page) {
  const { id } = await createEvent(president, {
    description: 'Bring questions.',
  });
  await openApp(page, { actor: president, path: 'events?filter=chapter' });
  await findText(page, 'Town hall').click();
  await expect(page).toHaveURL(new RegExp(`/app/events/${id}$`));
}

test('a reload stays on the opened screen', async ({ page }) => {
  await openEventFromList(page);

  await page.reload();

  await expect(findText(page, 'Bring questions.')).toBeVisible();
});

test('a reload keeps the selected console tab', async ({ page }) => {
  await openApp(page, { actor: president, path: 'console' });
  await findControl(page, 'Roster', 'tab').click();
  await expect(page).toHaveURL(/\/app\/console\/roster$/);

  await page.reload();

  await expect(findControl(page, 'Roster', 'tab')).toHaveAttribute(
    'aria-selected',
    'true'
  );
});

test('Back returns to the list with its filter', async ({ page }) => {
  await openEventFromList(page);

  await page.goBack();

  await expect(findControl(page, 'Chapter', 'radio')).toBeChecked();
});

test('Back after a reload returns to the list', async ({ page }) => {
  await openEventFromList(page);
  await page.reload();
  await expect(findText(page, 'Bring questions.')).toBeVisible();

  await page.goBack();

  await expect(findControl(page, 'Chapter', 'radio')).toBeChecked();
});
