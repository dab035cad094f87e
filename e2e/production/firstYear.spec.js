const {
  expect,
  findControl,
  findField,
  findText,
  openApp,
} = require('../support/app');
const { FIRST_OFFICER, test } = require('../support/production');
const { chooseRosterFile } = require('../support/rosterImport');

const CHAPTER_NAME = 'Alder State';
const SUCCESSOR = { name: 'Maya Okafor', email: 'maya@alder.example' };
const PAYMENT_INSTRUCTIONS = 'Pay the treasurer in cash.';

/** Presses the row or card whose accessible name contains `name`. */
function pressRow(page, name) {
  return page.getByRole('button', { name }).first().click();
}

async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await findField(page, label).fill(value);
  }
}

async function openAdministration(page) {
  await openApp(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await findControl(page, 'Admin').click();
}

async function signInFirstOfficer(page) {
  await openApp(page);
  await fillFields(page, {
    Email: FIRST_OFFICER.email,
    Password: FIRST_OFFICER.password,
  });
  await findControl(page, 'Sign in').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

async function savePaymentInstructions(page) {
  await pressRow(page, 'Review your settings');
  await findField(page, 'Payment instructions').fill(PAYMENT_INSTRUCTIONS);
  await findControl(page, 'Save').click();
  await expect(findText(page, '1 of 5 done')).toBeVisible();
}

async function addChapter(page) {
  await pressRow(page, 'Add your chapters');
  await findControl(page, 'New chapter').click();
  await fillFields(page, {
    'Chapter name': CHAPTER_NAME,
    'Campus': 'Alder State University',
  });
  await findControl(page, 'Create chapter').click();
}

async function importRoster(page) {
  await pressRow(page, CHAPTER_NAME);
  await pressRow(page, 'Import a spreadsheet');
  await chooseRosterFile(
    page,
    `Name,Email\n${SUCCESSOR.name},${SUCCESSOR.email}`
  );
  await findControl(page, 'Import 1 row').click();
  await findControl(page, 'Done').click();
}

async function acceptInvitation(page, smtpSink) {
  const readEmails = () => smtpSink.readEmails(SUCCESSOR.email);
  await expect.poll(readEmails).toContain(`Join ${CHAPTER_NAME} on Rostrum`);
  await page.goto(readEmails().match(/http\S+/)[0]);
  await fillFields(page, {
    'Full name': SUCCESSOR.name,
    'Graduation year': '2030',
    'Email': SUCCESSOR.email,
    'Password': 'a long passphrase',
  });
  await findControl(page, 'I accept the code of conduct', 'checkbox').click();
  await findControl(page, 'Send application').click();

  const codePattern = /: (\d{6})\n/;
  await expect.poll(readEmails).toMatch(codePattern);
  await findControl(page, 'Enter code').click();
  await findField(page, '6-digit code').fill(
    readEmails().match(codePattern)[1]
  );
  await findControl(page, 'Confirm').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

async function assignRole(page, memberName, roleDescription) {
  await pressRow(page, memberName);
  await pressRow(page, roleDescription);
  await findControl(page, 'Assign role').click();
}

async function openChapterRoles(page) {
  await pressRow(page, CHAPTER_NAME);
  await pressRow(page, 'Name a president');
}

async function namePresident(page) {
  await assignRole(page, SUCCESSOR.name, 'Leads the chapter');
  await expect(
    findText(page, `${SUCCESSOR.name} is now president`)
  ).toBeVisible();
}

async function publishConvention(page) {
  await openAdministration(page);
  await pressRow(page, 'Conventions');
  await findControl(page, 'New convention').click();
  await fillFields(page, { Title: 'Spring Convention', Location: 'Capitol' });
  await findControl(page, 'Create draft').click();
  await findControl(page, 'Add ticket').click();
  await fillFields(page, {
    'Name': 'Delegate',
    'Price in dollars': '35',
    'Seats': '100',
  });
  await findControl(page, 'Save').click();
  await findControl(page, 'Publish').click();
  await findControl(page, 'Publish now').click();
}

async function registerForConvention(page) {
  await pressRow(page, 'Spring Convention');
  await findControl(page, 'Register').click();
  await expect(findText(page, PAYMENT_INSTRUCTIONS)).toBeVisible();
}

async function recordPayment(page) {
  await pressRow(page, 'Registrations');
  await pressRow(page, SUCCESSOR.name);
  await findControl(page, 'Cash', 'radio').click();
  await findControl(page, 'Record payment').click();
  await findControl(page, 'Back').click();
}

async function checkInAttendee(page) {
  await findControl(page, 'Check-in').click();
  await findControl(page, `Check in ${SUCCESSOR.name}`).click();
  await expect(findText(page, 'Admitted')).toBeVisible();
}

async function transferOffice(page) {
  await openAdministration(page);
  await pressRow(page, 'Add a second state officer');
  await assignRole(page, SUCCESSOR.name, 'Leads every chapter');
  await assignRole(page, FIRST_OFFICER.name, 'No leader tools');
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
}

test('a federation goes from bootstrap to a successor using only the app', async ({
  page,
  openDevice,
  smtpSink,
}) => {
  await signInFirstOfficer(page);
  await openAdministration(page);
  await savePaymentInstructions(page);
  await addChapter(page);
  await importRoster(page);
  await openChapterRoles(page);
  await expect(findText(page, 'Waiting for sign-ups')).toBeVisible();
  const successorPage = await openDevice();
  await acceptInvitation(successorPage, smtpSink);
  await namePresident(page);

  await publishConvention(page);
  await registerForConvention(successorPage);
  await recordPayment(page);
  await expect(
    findControl(successorPage, 'Ticket QR code', 'img')
  ).toBeVisible();
  await checkInAttendee(page);

  await transferOffice(page);
  await openAdministration(successorPage);
  await pressRow(successorPage, 'Audit log');
  await expect(findText(successorPage, 'Role set to Member')).toBeVisible();
});
