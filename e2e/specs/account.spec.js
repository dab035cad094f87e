const {
  createAccount,
  createChapter,
  createUniqueEmail,
  PASSWORD,
  readLatestEmail,
} = require('../../__tests__/support/testApi');
const {
  expect,
  findControl,
  findField,
  findText,
  openApp,
  test,
} = require('../support/app');

async function fillProfileFields(page, chapter) {
  await findField(page, 'Full name').fill('Ana Ruiz');
  await findField(page, 'Graduation year').fill('2030');
  await findControl(page, 'Chapter').click();
  await page.getByRole('radio', { name: chapter.name }).click();
  await findControl(page, 'I accept the code of conduct', 'checkbox').click();
}

test('acceptance 1: signing up shows Pending with the chapter and no tabs', async ({
  page,
}) => {
  const chapter = await createChapter();
  await openApp(page);
  await findControl(page, 'Join your chapter').click();
  await fillProfileFields(page, chapter);
  await findField(page, 'Email').fill(createUniqueEmail());
  await findField(page, 'Password').fill(PASSWORD);

  await findControl(page, 'Send application').click();

  await expect(findText(page, 'Pending review')).toBeVisible();
  await expect(findText(page, chapter.name)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('acceptance 2: approval sends a push, and Home and the chapter channel appear', async ({
  page,
  openDevice,
}) => {
  const chapter = await createChapter();
  const president = await createAccount(chapter, { role: 'chapter_president' });
  const applicant = await createAccount(chapter, {
    name: 'Ana Ruiz',
    status: 'pending',
  });
  const registration = page.waitForResponse('**/me/push-token');
  await openApp(page, { actor: applicant });
  await registration;
  const presidentPage = await openDevice({
    actor: president,
    path: 'console/applicants',
  });
  const push = page.waitForResponse(
    async (response) =>
      response.url().includes('/dev/pushes') &&
      (await response.text()).includes('application_approved')
  );

  await findControl(presidentPage, 'Approve Ana Ruiz').click();

  await push;
  await expect(
    page.getByRole('tab', { name: 'Home', selected: true })
  ).toBeVisible();
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(findText(page, 'birch-general')).toBeVisible();
});

test('a magic link signs up a new student without a password', async ({
  page,
}) => {
  const chapter = await createChapter();
  const email = createUniqueEmail();
  await openApp(page, { path: 'email-link/sign-in' });
  await findField(page, 'Email').fill(email);
  await findControl(page, 'Send the link').click();
  await expect(async () =>
    page.goto((await readLatestEmail(email)).link)
  ).toPass();

  await findControl(page, 'Continue').click();
  await fillProfileFields(page, chapter);
  await findControl(page, 'Send application').click();

  await expect(findText(page, 'Pending review')).toBeVisible();
});

test('the address of a screen survives a reload', async ({ page }) => {
  await openApp(page, {
    actor: await createAccount(await createChapter()),
    path: 'settings',
  });
  await findControl(page, 'Devices').click();
  await expect(page).toHaveURL(/settings\/devices$/);

  await page.reload();

  await expect(findText(page, 'This device')).toBeVisible();
});

test('the browser’s Back button returns to the previous screen', async ({
  page,
}) => {
  await openApp(page, {
    actor: await createAccount(await createChapter()),
    path: 'settings',
  });
  await findControl(page, 'Devices').click();
  await expect(findText(page, 'This device')).toBeVisible();

  await page.goBack();

  await expect(findControl(page, 'Delete account')).toBeVisible();
});

test('the browser’s Back button does not leave a form that is saving', async ({
  page,
}) => {
  await openApp(page, {
    actor: await createAccount(await createChapter()),
    path: 'support',
  });
  await findControl(page, 'New request').first().click();
  await findField(page, 'Subject').fill('Wrong chapter');
  await findField(page, 'How can we help?').fill('Please move me.');
  const formUrl = page.url();
  const heldRoute = new Promise((resolve) => {
    page.route('**/support/tickets', resolve);
  });
  await findControl(page, 'Send request').click();
  const route = await heldRoute;

  await page.goBack();
  await route.abort();

  await expect(
    findText(page, 'You’re offline. Check your connection and try again.')
  ).toBeVisible();
  await expect(page).toHaveURL(formUrl);
});

test('signing out in one tab signs out the others', async ({
  page,
  context,
}) => {
  await openApp(page, {
    actor: await createAccount(await createChapter()),
    path: 'settings',
  });
  const otherTab = await context.newPage();
  await openApp(otherTab, { path: 'settings' });
  await findControl(otherTab, 'Sign out').click();

  await findControl(otherTab.getByRole('dialog'), 'Sign out').click();

  await expect(findText(page, 'Welcome back')).toBeVisible();
});

test('signing in in one tab signs in the others', async ({ page, context }) => {
  const { profile } = await createAccount(await createChapter());
  await openApp(page);
  await expect(findText(page, 'Welcome back')).toBeVisible();
  const otherTab = await context.newPage();
  await openApp(otherTab);
  await findField(otherTab, 'Email').fill(profile.email);
  await findField(otherTab, 'Password').fill(PASSWORD);

  await findControl(otherTab, 'Sign in').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the Tab key moves into an open dialog', async ({ page }) => {
  await openApp(page, {
    actor: await createAccount(await createChapter()),
    path: 'settings',
  });
  await findControl(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Tab');

  await expect(findControl(page, 'Cancel')).toBeFocused();
});
