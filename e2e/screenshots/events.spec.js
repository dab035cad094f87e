const { logInAs } = require('../../__tests__/support/testApi');
const { findControl, findField, openApp, test } = require('../support/app');
const { captureScreen, captureStates } = require('../support/capture');

async function findEvent(actor, title, query = '') {
  const { items } = await actor.call('GET', `/events${query}`);
  return items.find((event) => event.title === title);
}

let maya;

test.beforeAll(async () => {
  maya = await logInAs('maya.okafor@alder.example');
});

test('events tab', async ({ page }) => {
  const requests = /^\/events$/;
  await captureStates(page, 'events', {
    actor: maya,
    path: 'events',
    requests,
  });
  await openApp(page, { actor: maya, path: 'events?filter=past' });
  await captureScreen(page, 'events-past');
  const officer = await logInAs('camille.duval@port.example');
  await openApp(page, { actor: officer, path: 'events' });
  await captureScreen(page, 'events-state-officer');
});

test('event detail', async ({ page }) => {
  const { id } = await findEvent(maya, 'Voter registration drive');
  await captureStates(page, 'event-tabling', {
    actor: maya,
    path: `events/${id}`,
    requests: /^\/events\//,
    emptyBody: null,
  });
  await captureStates(page, 'event-attendees', {
    actor: maya,
    path: `events/${id}/attendees`,
    requests: /\/attendees$/,
  });
});

test('event variants', async ({ page }) => {
  for (const [name, title, query] of [
    ['event-full', 'Coffee with the city clerk'],
    ['event-cancelled', 'Picnic on the green'],
    ['event-ended', 'Chapter meeting', '?past=true'],
    ['event-state', 'Day at the statehouse'],
    ['event-going', 'Debate night'],
  ]) {
    const { id } = await findEvent(maya, title, query);
    await openApp(page, { actor: maya, path: `events/${id}` });
    await captureScreen(page, name);
  }
  await findControl(page, 'Manage event').click();
  await captureScreen(page, 'event-menu');
  await findControl(page, 'Cancel event').click();
  await captureScreen(page, 'event-cancellation');
});

test('event editor', async ({ page }) => {
  await openApp(page, { actor: maya, path: 'event-editor' });
  await captureScreen(page, 'event-editor');
  await findField(page, 'Ends, time').fill('09:00');
  await findControl(page, 'Publish event').click();
  await captureScreen(page, 'event-editor-errors');

  const { id } = await findEvent(maya, 'Voter registration drive');
  await openApp(page, { actor: maya, path: `event-editor/${id}` });
  await findControl(page, 'Remove shift 3').click();
  await findControl(page, 'Save').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-editor-shifts');
  await findControl(page, 'Split into shifts').click();
  await captureScreen(page, 'event-editor-split');
});

test('event editor of an existing event', async ({ page }) => {
  const { id } = await findEvent(maya, 'Debate night');
  await captureStates(page, 'event-update', {
    actor: maya,
    path: `event-editor/${id}`,
    requests: /^\/events\//,
    emptyBody: null,
  });
});

test('chapter QR code', async ({ page }) => {
  await captureStates(page, 'chapter-code', {
    actor: maya,
    path: 'chapter-code',
    requests: /\/join-link$/,
    emptyBody: null,
  });
});
