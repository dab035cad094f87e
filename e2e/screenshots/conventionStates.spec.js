/** The request states of the convention's secondary screens. */
const { logInAs } = require('../../__tests__/support/testApi');
const { test } = require('../support/app');
const { captureStates } = require('../support/capture');

const CONVENTION_REQUEST = /^\/conventions\/[^/]+$/;

for (const [name, path, options] of [
  ['agenda', 'convention/agenda'],
  ['convention-update', 'convention/edit?conventionId=:id'],
  ['convention-manage', 'conventions/:id'],
  ['ticket-type-new', 'conventions/:id/ticket-type'],
  ['agenda-item-new', 'conventions/:id/agenda-item'],
  ['check-in-staff', 'conventions/:id/staff', { requests: /\/staff$/ }],
  [
    'scan-conflicts-none',
    'conventions/:id/conflicts',
    { requests: /\/scan-conflicts$/, emptyBody: null },
  ],
]) {
  test(`${name} states`, async ({ page }) => {
    const actor = await logInAs('camille.duval@port.example');
    const { id } = await actor.call('GET', '/conventions/current');
    await captureStates(page, name, {
      actor,
      path: path.replace(':id', id),
      ...(options ?? { requests: CONVENTION_REQUEST, emptyBody: null }),
    });
  });
}

test('payment states', async ({ page }) => {
  await captureStates(page, 'payment-unregistered', {
    actor: await logInAs('sam.delgado@alder.example'),
    path: 'convention/payment',
    requests: CONVENTION_REQUEST,
    emptyBody: null,
  });
});
