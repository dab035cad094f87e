const { createConvention } = require('../../__tests__/support/conventions');
const { createAccount, logInAs } = require('../../__tests__/support/testApi');
const {
  expect,
  findControl,
  findField,
  findText,
  openApp,
  test,
} = require('../support/app');
const { captureScreen, captureStates } = require('../support/capture');

const CURRENT_PATH = /^\/conventions\/current$/;
const SEARCH_LABEL = 'Scan, or type a name or ticket code';

/** Captures `path` with the seeded convention, as `change` alters it. */
async function captureVariant(page, name, { actor, path, change }) {
  const convention = await actor.call('GET', '/conventions/current');
  await page.route('**/conventions/current', (route) =>
    route.fulfill({
      contentType: 'application/json',
      body: JSON.stringify(change(convention)),
    })
  );
  await openApp(page, { actor, path });
  await captureScreen(page, name);
  await page.unrouteAll();
}

function changeTicketTypes(changes) {
  return (convention) => ({
    ...convention,
    ticketTypes: convention.ticketTypes.map((type) => ({
      ...type,
      ...changes,
    })),
  });
}

function changeRegistration(changes, conventionChanges) {
  return (convention) => ({
    ...convention,
    ...conventionChanges,
    registration: { ...convention.registration, ...changes },
  });
}

test('convention', async ({ page }) => {
  const actor = await logInAs('sam.delgado@alder.example');
  const path = 'convention';
  await captureStates(page, 'convention', {
    actor,
    path,
    requests: CURRENT_PATH,
    emptyBody: null,
  });
  for (const [name, change] of Object.entries({
    'none': () => null,
    'sold-out': changeTicketTypes({ availableCount: 0 }),
    'sales-ended': changeTicketTypes({ hasSalesEnded: true }),
    'cancelled': (convention) => ({ ...convention, cancelled: true }),
  })) {
    await captureVariant(page, `convention-${name}`, { actor, path, change });
  }
  await openApp(page, { actor, path });
  await expect(findControl(page, 'Register')).toBeEnabled();
  await page.context().setOffline(true);
  await captureScreen(page, 'convention-offline-cached');
});

test('convention by registration state', async ({ page }) => {
  for (const [name, email] of Object.entries({
    lapsed: 'cyrus.malhotra@alder.example',
    paid: 'priya.raman@alder.example',
    expired: 'caleb.moore@juniper.example',
    refunded: 'andre.whitlock@lake.example',
  })) {
    await openApp(page, { actor: await logInAs(email), path: 'convention' });
    await captureScreen(page, `convention-${name}`);
  }
});

test('payment', async ({ page }) => {
  const { member, query } = await createConvention();
  await openApp(page, { actor: member, path: `convention${query}` });
  await findControl(page, 'Register').click();
  await findControl(page, 'Fill in').click();
  await captureScreen(page, 'payment');
  await findField(page, 'Card number').fill('4000 0000 0000 0002');
  await findControl(page, 'Pay $35.00').click();
  await expect(page.getByText('Your card was declined')).toBeVisible();
  await captureScreen(page, 'payment-declined');
  await findControl(page, 'Back').click();
  await captureScreen(page, 'convention-reserved');

  const actor = await logInAs('caleb.moore@juniper.example');
  const withoutGateway = {
    acceptsCards: false,
    paymentInstructions:
      'Pay your chapter treasurer in cash, or mail a check to the federation’s office.',
  };
  const reserved = {
    status: 'pending_payment',
    expired: false,
    remainingSeconds: 240,
  };
  for (const [name, path, change] of [
    ['payment-expired', 'convention/payment', changeRegistration({})],
    [
      'payment-instructions',
      'convention/payment',
      changeRegistration(reserved, withoutGateway),
    ],
    [
      'payment-awaiting-officer',
      'convention/payment',
      changeRegistration({}, withoutGateway),
    ],
    [
      'convention-awaiting-officer',
      'convention',
      changeRegistration({}, withoutGateway),
    ],
  ]) {
    await captureVariant(page, name, { actor, path, change });
  }
});

test('my ticket', async ({ page }) => {
  await captureStates(page, 'ticket', {
    actor: await logInAs('maya.okafor@alder.example'),
    path: 'ticket',
    requests: CURRENT_PATH,
    emptyBody: null,
  });
  for (const [name, email, path = 'ticket'] of [
    [
      'ticket-long-name',
      'maximiliana.featherstonehaugh-villanueva@port.example',
    ],
    ['ticket-refunded', 'andre.whitlock@lake.example'],
    ['ticket-missing', 'sam.delgado@alder.example'],
    ['agenda', 'sam.delgado@alder.example', 'convention/agenda'],
  ]) {
    await openApp(page, { actor: await logInAs(email), path });
    await captureScreen(page, name);
  }
});

test('convention editors', async ({ page }) => {
  const actor = await logInAs('camille.duval@port.example');
  const { id, ticketTypes, agenda } = await actor.call(
    'GET',
    '/conventions/current'
  );
  await captureStates(page, 'conventions', {
    actor,
    path: 'conventions',
    requests: /^\/conventions$/,
  });
  for (const [name, path] of Object.entries({
    'convention-manage': `conventions/${id}`,
    'ticket-type-editor': `conventions/${id}/ticket-type?ticketTypeId=${ticketTypes[0].id}`,
    'agenda-item-editor': `conventions/${id}/agenda-item?itemId=${agenda[0].id}`,
    'check-in-staff': `conventions/${id}/staff`,
    'convention-editor': 'convention/edit',
  })) {
    await openApp(page, { actor, path });
    await captureScreen(page, name);
  }
  await findField(page, 'Title').fill('Fall Leadership Summit');
  await findField(page, 'Location').fill('Juniper College');
  await findControl(page, 'Create draft').click();
  await expect(findControl(page, 'Publish')).toBeVisible();
  await captureScreen(page, 'convention-manage-draft');
});

test('sell a ticket', async ({ page }) => {
  const actor = await logInAs('camille.duval@port.example');
  const { id } = await actor.call('GET', '/conventions/current');
  const path = `conventions/${id}/sell?query=priya`;
  await captureStates(page, 'sell-ticket', {
    actor,
    path,
    requests: /\/profiles$/,
  });
  await openApp(page, { actor, path });
  await findText(page, 'Priya Raman').click();
  await captureScreen(page, 'sell-ticket-payment');
});

test('registrations', async ({ page }) => {
  const actor = await logInAs('camille.duval@port.example');
  const { id } = await actor.call('GET', '/conventions/current');
  const path = `conventions/${id}/registrations`;
  await captureStates(page, 'registrations', {
    actor,
    path,
    requests: /\/registrations$/,
  });
  await openApp(page, { actor, path });
  await findText(page, 'Caleb Moore').click();
  await captureScreen(page, 'registration-record-payment');
  await findControl(page, 'Cancel').click();
  await findText(page, 'Freya Sandoval').click();
  await captureScreen(page, 'registration-paid');
  await findControl(page, 'Done').click();
  await findControl(page, 'Totals', 'tab').click();
  await captureScreen(page, 'registration-totals');
});

test('check-in', async ({ page }) => {
  await captureStates(page, 'check-in', {
    actor: await logInAs('priya.raman@alder.example'),
    path: 'check-in',
    requests: /\/attendees$/,
  });
});

test('check-in results', async ({ page }) => {
  const { chapter, officer, path, query, buyTicket, reserveSeat } =
    await createConvention();
  const ticket = await buyTicket();
  const otherTicket = await buyTicket(
    await createAccount(chapter, { name: 'Tobias Wren' })
  );
  const reservation = await reserveSeat(officer);
  await openApp(page, { actor: officer, path: `check-in${query}` });

  async function captureResult(name, code, title) {
    await findField(page, SEARCH_LABEL).fill(code);
    await page.keyboard.press('Enter');
    await expect(
      page.getByRole('alert').getByText(title, { exact: true })
    ).toBeVisible();
    await captureScreen(page, `check-in-${name}`);
  }

  await captureResult('admitted', ticket.id, 'Admitted');
  await captureResult('already-admitted', ticket.id, 'Already in');
  await captureResult('unpaid', reservation.id, 'Not paid');
  await captureResult('unknown', 'https://campus.example', 'Unknown code');
  await page.context().setOffline(true);
  await captureResult('admitted-offline', otherTicket.id, 'Admitted');
  await officer.call('POST', `${path}/scans`, {
    clientId: otherTicket.id,
    code: otherTicket.id,
  });
  await page.context().setOffline(false);
  await findControl(page, 'Review').first().click();
  await captureScreen(page, 'scan-conflicts');
});
