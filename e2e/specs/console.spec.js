const { readFile } = require('node:fs/promises');
const {
  createAccount,
  createChapter,
  createUniqueEmail,
  createUniqueName,
} = require('../../__tests__/support/testApi');
const {
  expect,
  findControl,
  findField,
  findText,
  openApp,
  test,
} = require('../support/app');
const { chooseRosterFile } = require('../support/rosterImport');

function createPresident(chapter) {
  return createAccount(chapter, {
    name: 'Maya Okafor',
    role: 'chapter_president',
  });
}

test('acceptance 12: a new president makes the previous one an officer', async ({
  page,
}) => {
  const chapter = await createChapter();
  const president = await createPresident(chapter);
  const name = createUniqueName('Sam');
  await createAccount(chapter, { name });
  const officer = await createAccount(await createChapter(), {
    role: 'state_officer',
  });
  await openApp(page, {
    actor: officer,
    path: `console/roles?chapterId=${chapter.id}`,
  });

  await page.getByRole('button', { name }).click();
  await page.getByRole('button', { name: /^President Leads/ }).click();
  await expect(
    findText(page, 'Maya Okafor is president now and will become an officer.')
  ).toBeVisible();
  await findControl(page, 'Assign role').click();

  await expect(page.getByRole('button', { name })).toContainText('President');
  await expect(page.getByRole('button', { name: 'Maya Okafor' })).toContainText(
    'Officer'
  );
  expect((await president.call('GET', '/me')).role).toBe('chapter_officer');
});

test('a suspension reaches the member’s open app', async ({
  page,
  openDevice,
}) => {
  const chapter = await createChapter();
  const member = await createAccount(chapter);
  const memberPage = await openDevice({ actor: member });
  await openApp(page, {
    actor: await createPresident(chapter),
    path: `roster/members/${member.id}`,
  });

  await findControl(page, 'Suspend account').click();
  await findField(page, 'Reason').fill('Repeated spam');
  await findControl(page, 'Suspend').click();

  await expect(findText(memberPage, 'Repeated spam')).toBeVisible();
});

test('an imported person is listed as invited', async ({ page }) => {
  const actor = await createPresident(await createChapter());
  await openApp(page, { actor, path: 'console/roster' });
  await findControl(page, 'Import and export').click();
  await page.getByRole('button', { name: 'Import a spreadsheet' }).click();

  await chooseRosterFile(page, `Name;E-mail\nZoë Park;${createUniqueEmail()}`);
  await findControl(page, 'Import 1 row').click();
  await findControl(page, 'Done').click();

  await findText(page, '1 invited').click();
  await expect(findText(page, 'Zoë Park')).toBeVisible();
});

test('the downloaded export keeps a formula as text', async ({ page }) => {
  const chapter = await createChapter();
  await createAccount(chapter, { name: '=1+1' });
  const actor = await createPresident(chapter);
  await openApp(page, { actor, path: 'console/roster' });
  await findControl(page, 'Import and export').click();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export as CSV' }).click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(content).toMatch(/^\ufeff"Name",.*\r\n"'=1\+1",/);
});

test('a state officer who steps down loses the console', async ({ page }) => {
  const actor = await createAccount(await createChapter(), {
    role: 'state_officer',
  });
  await openApp(page, { actor, path: `roster/members/${actor.id}` });

  await findControl(page, 'Change role').click();
  await page.getByRole('button', { name: 'No leader tools.' }).click();
  await findControl(page, 'Assign role').click();

  await expect(findText(page, 'Roster entry')).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a reply to a long support request scrolls into view', async ({
  page,
}) => {
  const actor = await createAccount(await createChapter());
  const { id } = await actor.call('POST', '/support/tickets', {
    subject: 'Moving chapters',
    body: 'Can you move me?\n'.repeat(60),
  });
  await openApp(page, { actor, path: `support/${id}` });
  await findField(page, 'Reply').fill('Any news?');

  await findControl(page, 'Send reply').click();

  await expect(findField(page, 'Reply')).toHaveValue('');
  await expect(findText(page, 'Any news?')).toBeInViewport();
});
