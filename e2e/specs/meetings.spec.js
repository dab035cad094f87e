const {
  createMeetingMembers,
  enterMeeting,
  listParticipants,
} = require('../../__tests__/support/meetings');
const { expect, findControl, findText, test } = require('../support/app');
const {
  expectIncomingMedia,
  joinFromLobby,
  trackConnections,
} = require('../support/meetings');

const NAMES = ['Sam Delgado', 'Priya Raman', 'Theo Lindqvist'];

/** Opens one device per member, all in one meeting. */
async function openMeeting(openDevice, memberCount, options) {
  const { actors, channelId } = await createMeetingMembers(
    NAMES.slice(0, memberCount)
  );
  const pages = await Promise.all(
    actors.map((actor) => openDevice({ actor, path: `meeting/${channelId}` }))
  );
  await enterMeeting(actors[0], channelId, { sessionName: 'Debate prep' });
  for (const page of pages) {
    await joinFromLobby(page, options);
  }
  return { actors, channelId, pages };
}

test('acceptance 6: audio continues on Events until Leave', async ({
  openDevice,
}) => {
  const { actors, channelId, pages } = await openMeeting(openDevice, 2);
  const [page, otherPage] = pages;
  await expectIncomingMedia(page, 'audio', 1);

  await findControl(page, 'Minimize').click();
  await findControl(page, 'Events', 'tab').click();

  await expect(findControl(page, 'Events', 'heading')).toBeVisible();
  await expect(findControl(page, 'Return to Debate prep')).toBeVisible();
  await expectIncomingMedia(page, 'audio', 1);
  await expectIncomingMedia(otherPage, 'audio', 1);

  await findControl(page, 'Leave').click();

  await expect(findText(otherPage, 'Waiting for others to join')).toBeVisible();
  expect(await listParticipants(actors[1], channelId)).toMatchObject([
    { profile: { name: 'Priya Raman' } },
  ]);
});

test('three participants each receive the other two', async ({
  openDevice,
}) => {
  test.slow();
  const { pages } = await openMeeting(openDevice, 3, { cameraOn: true });

  for (const page of pages) {
    await expectIncomingMedia(page, 'audio', 2);
    await expectIncomingMedia(page, 'video', 2);
  }
});

test('two members who start together share one meeting and one connection', async ({
  openDevice,
}) => {
  const { actors, channelId } = await createMeetingMembers(NAMES.slice(0, 2));
  const pages = await Promise.all(
    actors.map((actor) => openDevice({ actor, path: `chat/${channelId}` }))
  );
  for (const page of pages) {
    await trackConnections(page);
    await findControl(page, 'Start meeting').click();
  }

  await Promise.all(pages.map((page) => findControl(page, 'Voice').click()));

  for (const page of pages) {
    await expectIncomingMedia(page, 'audio', 1);
  }
});

test('a camera turned on later reaches the other side', async ({
  openDevice,
}) => {
  const { pages } = await openMeeting(openDevice, 2);

  await findControl(pages[0], 'Camera', 'switch').click();

  await expectIncomingMedia(pages[1], 'video', 1);
  await expect(pages[1].locator('video')).toBeVisible();
});

test('audio continues after crossing ICE restarts', async ({ openDevice }) => {
  const { pages } = await openMeeting(openDevice, 2);
  await expectIncomingMedia(pages[0], 'audio', 1);
  const readIceUsername = () =>
    pages[0].evaluate(
      () =>
        window.peerConnections[0].currentLocalDescription.sdp.match(
          /ice-ufrag:(\S+)/
        )[1]
    );
  const firstUsername = await readIceUsername();

  // Loopback cannot fail, so each page reports a failure to the app until ICE has restarted.
  for (const page of pages) {
    await page.evaluate(() => {
      const [connection] = window.peerConnections;
      Object.defineProperty(connection, 'connectionState', { value: 'failed' });
      connection.dispatchEvent(new Event('connectionstatechange'));
    });
  }

  await expect.poll(readIceUsername).not.toBe(firstUsername);
  for (const page of pages) {
    await expectIncomingMedia(page, 'audio', 1);
  }
});
