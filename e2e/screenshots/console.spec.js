const { logInAs } = require('../../__tests__/support/testApi');
const {
  expect,
  findControl,
  findText,
  openApp,
  test,
} = require('../support/app');
const { captureScreen, captureStates } = require('../support/capture');
const { chooseRosterFile } = require('../support/rosterImport');

const PRESIDENT = 'maya.okafor@alder.example';
const STATE_OFFICER = 'camille.duval@port.example';
const MEMBER = 'sam.delgado@alder.example';
const ROSTER_FILE = [
  'Full name,E-mail,Class,Standing',
  'Tess Okonkwo,tess.okonkwo@alder.example,2030,',
  'Cyrus Malhotra,cyrus.malhotra@alder.example,2029,good',
  'Sam Delgado,sam.delgado@alder.example,2030,good',
  'Marco Bell,marco.bell@alder,2029,good',
  'Caleb Moore,caleb.moore@juniper.example,2030,good',
].join('\n');
// Serves as both the empty list and its summary.
const EMPTY_ROSTER = {
  items: [],
  nextCursor: null,
  total: 0,
  good: 0,
  probation: 0,
  lapsed: 0,
  suspended: 0,
  manageable: 0,
  invited: 0,
  gradYears: [],
};
const NEW_CHECKLIST = {
  dismissed: false,
  hasReviewedSettings: true,
  hasChapters: true,
  hasRoster: false,
  hasPresidents: false,
  hasSecondStateOfficer: false,
};

function pressRow(page, name) {
  return page.getByRole('button', { name }).first().click();
}

async function findFirstId(actor, path) {
  return (await actor.call('GET', path)).items[0].id;
}

for (const [name, email, path, requests, options] of [
  [
    'roster',
    PRESIDENT,
    'console/roster',
    /^\/roster(\/summary)?$/,
    { emptyBody: EMPTY_ROSTER },
  ],
  ['invitations', PRESIDENT, 'roster/invitations', /invitations$/],
  ['roles', STATE_OFFICER, 'console/roles', /^\/roster$/],
  ['support', MEMBER, 'support', /^\/support\/tickets$/],
  ['support-queue', STATE_OFFICER, 'console/support', /queue$/],
  ['audit-log', STATE_OFFICER, 'administration/audit-log', /audit-log$/],
  [
    'chapters',
    STATE_OFFICER,
    'administration/chapters',
    /^\/administration\/chapters$/,
    { emptyBody: null },
  ],
  [
    'federation-settings',
    STATE_OFFICER,
    'administration/settings',
    /^\/administration\/settings$/,
    { emptyBody: null },
  ],
]) {
  test(name, async ({ page }) => {
    const actor = await logInAs(email);
    await captureStates(page, name, { actor, path, requests, ...options });
  });
}

for (const [name, email, path] of [
  ['roster-statewide', STATE_OFFICER, 'console/roster'],
  ['administration', STATE_OFFICER, 'administration'],
  ['chapter-new', STATE_OFFICER, 'administration/chapter'],
  ['support-new', 'drew.pruitt@alder.example', 'support/new'],
]) {
  test(name, async ({ page }) => {
    await openApp(page, { actor: await logInAs(email), path });
    await captureScreen(page, name);
  });
}

test('chapter editor', async ({ page }) => {
  const actor = await logInAs(STATE_OFFICER);
  await captureStates(page, 'chapter-editor', {
    actor,
    path: `administration/chapter/${actor.profile.chapterId}`,
    requests: /^\/administration\/chapters/,
    emptyBody: null,
  });
  await openApp(page, { actor, path: 'administration/chapters' });
  await findText(page, 'Alder State').click();
  await captureScreen(page, 'chapters-menu');
});

test('roster menu and search', async ({ page }) => {
  await openApp(page, {
    actor: await logInAs(PRESIDENT),
    path: 'console/roster',
  });
  await page.getByRole('searchbox').fill('Zebedee');
  await expect(findText(page, 'Ava Kessler')).toHaveCount(0);
  await captureScreen(page, 'roster-no-match');
  await findControl(page, 'Import and export').click();
  await captureScreen(page, 'roster-menu');
});

test('roster selection', async ({ page }) => {
  const actor = await logInAs(PRESIDENT);
  await openApp(page, { actor, path: 'console/roster' });
  await findControl(page, 'Select').click();
  await findControl(page, 'Select all').click();
  await captureScreen(page, 'roster-selection');
  await pressRow(page, 'Set standing');
  await captureScreen(page, 'roster-standing-options');
  await pressRow(page, 'A full member');
  await captureScreen(page, 'roster-standing-confirmation');
});

test('roster entry', async ({ page }) => {
  const actor = await logInAs(STATE_OFFICER);
  const profileId = await findFirstId(actor, '/roster?query=cyrus');
  const path = `roster/members/${profileId}`;
  await captureStates(page, 'roster-entry', {
    actor,
    path,
    requests: /^\/roster\/members\/[^/]+$/,
    emptyBody: null,
  });
  await openApp(page, { actor, path });
  await findControl(page, 'Change role').click();
  await captureScreen(page, 'role-options');
  await pressRow(page, 'Leads the chapter');
  await captureScreen(page, 'role-confirmation');
});

test('roster import', async ({ page }) => {
  const options = { actor: await logInAs(PRESIDENT), path: 'roster/import' };
  await openApp(page, options);
  await captureScreen(page, 'import');
  await chooseRosterFile(page, ROSTER_FILE);
  await expect(findControl(page, 'Import 2 rows')).toBeVisible();
  await captureScreen(page, 'import-columns');
  await findText(page, 'Preview').hover();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'import-rows');
  await page.route('**/roster/import?*', (route) =>
    route.fulfill({
      json: { invitedCount: 1, updatedCount: 1, skippedCount: 2 },
    })
  );
  await findControl(page, 'Import 2 rows').click();
  await captureScreen(page, 'import-result');

  for (const [state, content] of Object.entries({
    unmatched: 'Who,Contact\nTess Okonkwo,tess@alder.example',
    empty: 'Name,Email',
    error: 'Name,Email\n"Tess,tess@alder.example',
  })) {
    await openApp(page, options);
    await chooseRosterFile(page, content);
    await captureScreen(page, `import-${state}`);
  }
});

test('support ticket', async ({ page }) => {
  const actor = await logInAs(STATE_OFFICER);
  const ticketId = await findFirstId(actor, '/support/queue?status=answered');
  await captureStates(page, 'support-ticket', {
    actor,
    path: `support/${ticketId}`,
    requests: /^\/support\/tickets\/[^/]+$/,
    emptyBody: null,
  });
});

test('set-up checklist', async ({ page }) => {
  await page.route('**/administration/checklist', (route) =>
    route.fulfill({ json: NEW_CHECKLIST })
  );
  await openApp(page, { actor: await logInAs(STATE_OFFICER), path: 'console' });
  await captureScreen(page, 'setup-checklist');
});
