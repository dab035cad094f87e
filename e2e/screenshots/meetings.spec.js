const {
  createMeetingMembers,
  enterMeeting,
} = require('../../__tests__/support/meetings');
const {
  expect,
  findControl,
  findText,
  openApp,
  test,
} = require('../support/app');
const { captureScreen, captureStates } = require('../support/capture');
const { expectIncomingMedia, joinFromLobby } = require('../support/meetings');

const SESSION = { sessionName: 'Debate night prep' };
const NAMES = [
  'Maya Okafor',
  'Priya Raman',
  'Theo Lindqvist',
  'Noor Haddad',
  'Sam Delgado',
  'Eli Brandt',
  'Maximiliana-Josephine Featherstonehaugh',
  'Wen Zhao',
  'Ava Kessler',
];

test('starting a meeting', async ({ page }) => {
  const { actors, channelId } = await createMeetingMembers(NAMES.slice(0, 1));
  await openApp(page, { actor: actors[0], path: `chat/${channelId}` });
  await findControl(page, 'Start meeting').click();
  await captureScreen(page, 'meeting-start');
  await findControl(page, 'Voice').click();
  await expect(findText(page, 'Waiting for others to join')).toBeVisible();
  await captureScreen(page, 'meeting-alone');
  await findControl(page, 'Minimize').click();
  await captureScreen(page, 'meeting-bar-conversation');
});

test('a meeting of three', async ({ page, openDevice }) => {
  test.slow();
  const { actors, channelId } = await createMeetingMembers(NAMES.slice(0, 3));
  const path = `meeting/${channelId}`;
  await enterMeeting(actors[1], channelId, SESSION);
  await joinFromLobby(await openDevice({ actor: actors[1], path }));
  const theoPage = await openDevice({ actor: actors[2], path });
  await joinFromLobby(theoPage, { cameraOn: true });
  await findControl(theoPage, 'Microphone', 'switch').click();

  await openApp(page, { actor: actors[0], path: `chat/${channelId}` });
  await captureScreen(page, 'meeting-live-conversation');
  await openApp(page, { actor: actors[0], path });
  await joinFromLobby(page);
  await expectIncomingMedia(page, 'audio', 2);
  await expect(page.getByLabel('Priya Raman, speaking')).toBeVisible();
  await captureScreen(page, 'meeting');
  await findControl(page, 'Minimize').click();
  await findControl(page, 'Events', 'tab').click();
  await captureScreen(page, 'meeting-bar-events');
});

test('a full meeting', async ({ page }) => {
  const { actors, channelId } = await createMeetingMembers(NAMES);
  const path = `meeting/${channelId}`;
  for (const actor of actors.slice(0, 8)) {
    await enterMeeting(actor, channelId, SESSION);
  }
  await openApp(page, { actor: actors[8], path });
  await captureScreen(page, 'meeting-full');
  await openApp(page, { actor: actors[0], path });
  await page.evaluate(() => {
    navigator.permissions.query = async () => ({ state: 'denied' });
    navigator.mediaDevices.getUserMedia = async () => {
      throw new DOMException('Permission denied', 'NotAllowedError');
    };
  });
  await joinFromLobby(page, { cameraOn: true });
  await captureScreen(page, 'meeting-denied-connecting');
});

test('the lobby', async ({ page }) => {
  const { actors, channelId } = await createMeetingMembers(NAMES.slice(0, 6));
  for (const actor of actors.slice(1)) {
    await enterMeeting(actor, channelId, SESSION);
  }
  await captureStates(page, 'meeting-lobby', {
    actor: actors[0],
    path: `meeting/${channelId}`,
    requests: /^\/meetings$/,
  });
});
