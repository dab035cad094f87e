import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeAdapters } from '../../support/fakes/adapters';
import {
  createMeetingMembers,
  enterMeeting,
  listParticipants,
} from '../../support/meetings';
import { dropSockets, setAirplaneMode } from '../../support/network';
import {
  fillField,
  pressControl,
  renderApp,
  waitForSocket,
} from '../../support/renderApp';
import { createAccount } from '../../support/testApi';
import { openScreen } from '../../../src/navigation/navigationRef';
import { getCurrentCall } from '../../../src/stores/meeting';

let sam;
let priya;
let chapter;
let channelId;

function openConversation(overrides) {
  return renderApp({
    actor: sam,
    path: `chat/${channelId}`,
    services: overrides,
  });
}

async function startMeeting(kind = 'Voice', overrides = {}) {
  const services = await openConversation(overrides);
  await pressControl('Start meeting');
  await fillField('What’s it about? (optional)', 'Debate night prep');
  await pressControl(kind);
  await screen.findByText('Waiting for others to join');
  return services;
}

/** Priya joins and sends the offer that the app answers. */
async function connectPriya() {
  const { participantId, meeting } = await enterMeeting(priya, channelId);
  await priya.sendEvents([
    {
      type: 'meeting.signal',
      participantId,
      recipientId: meeting.participants[0].id,
      signal: { kind: 'offer', offerNumber: 1, sdp: 'v=0' },
    },
  ]);
  await screen.findByLabelText('Priya Raman, mic on');
}

function waitForParticipants(expected) {
  return waitFor(async () =>
    expect(await listParticipants(priya, channelId)).toMatchObject(expected)
  );
}

function waitForTracksToEnd({ webRtc }) {
  return waitFor(() =>
    expect(webRtc.capturedTracks.map(({ readyState }) => readyState)).toEqual([
      'ended',
      'ended',
    ])
  );
}

function createDenyingPermissions() {
  const { permissions } = createFakeAdapters();
  permissions.requestPermission.mockResolvedValue(false);
  return permissions;
}

beforeEach(async () => {
  const members = await createMeetingMembers(['Sam Delgado', 'Priya Raman']);
  [sam, priya] = members.actors;
  ({ chapter, channelId } = members);
});

test('acceptance 6: a minimized meeting keeps its audio on Events until Leave', async () => {
  const { audioRouting, webRtc } = await startMeeting();
  await connectPriya();

  await pressControl('Minimize');
  await pressControl('Back');
  await pressControl('Events', 'tab');

  await screen.findByRole('heading', { name: 'Events' });
  await screen.findByRole('button', { name: 'Return to Debate night prep' });
  expect(audioRouting.playingTracks.size).toBe(1);
  expect(webRtc.capturedTracks).toMatchObject([{ readyState: 'live' }]);

  await pressControl('Leave');

  await waitForParticipants([{ profile: { name: 'Priya Raman' } }]);
  expect(screen.queryByText('Debate night prep')).toBeNull();
  expect(audioRouting.playingTracks.size).toBe(0);
});

test('muting disables the track and tells the others', async () => {
  const { webRtc } = await startMeeting();

  await pressControl('Microphone', 'switch');

  await waitForParticipants([{ microphoneOn: false }]);
  expect(webRtc.capturedTracks[0].enabled).toBe(false);
});

test('flipping shows the rear camera unmirrored', async () => {
  await startMeeting('Video');

  await pressControl('Flip camera');

  await waitFor(() =>
    expect(screen.getByTestId('video').props).toMatchObject({
      track: { facingMode: 'environment' },
      isMirrored: false,
    })
  );
});

test('turning the speaker off routes audio to the earpiece', async () => {
  const { audioRouting } = await startMeeting();

  await pressControl('Speaker', 'switch');

  await screen.findByText('Earpiece');
  expect(audioRouting.setSpeakerOn).toHaveBeenCalledWith(false);
});

test('the foreground service runs from joining until leaving', async () => {
  const { localNotifications } = await startMeeting();
  expect(localNotifications.startMeetingService).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Debate night prep',
      usesMicrophone: true,
    })
  );

  await pressControl('Leave');

  await waitFor(() =>
    expect(localNotifications.stopMeetingService).toHaveBeenCalledTimes(1)
  );
});

test('a member who denies access joins muted with the camera off and still hears', async () => {
  const permissions = createDenyingPermissions();
  const { audioRouting } = await startMeeting('Video', { permissions });

  await connectPriya();

  await waitForParticipants([{ microphoneOn: false, cameraOn: false }, {}]);
  expect(audioRouting.playingTracks.size).toBe(1);
});

test('a denied permission links to Settings', async () => {
  const permissions = createDenyingPermissions();
  await startMeeting('Video', { permissions });

  await pressControl('Settings');

  expect(screen.getByText('Mic and camera blocked')).toBeTruthy();
  expect(permissions.openSettings).toHaveBeenCalled();
});

test('starting offline shows "Can’t connect" and stops the devices', async () => {
  const services = await openConversation();
  await pressControl('Start meeting');
  setAirplaneMode(true);

  await pressControl('Video');

  await screen.findByText('Can’t connect');
  await waitForTracksToEnd(services);
});

test('retrying a failed call keeps the microphone and camera off', async () => {
  await startMeeting('Video');
  await pressControl('Microphone', 'switch');
  await pressControl('Camera', 'switch');
  await waitForParticipants([{ microphoneOn: false, cameraOn: false }]);
  await act(async () => getCurrentCall().fail('presence_timeout'));
  await waitForParticipants([]);

  await pressControl('Try again');

  await waitForParticipants([{ microphoneOn: false, cameraOn: false }]);
});

test('a dropped socket keeps the call', async () => {
  const { audioRouting } = await startMeeting();
  await connectPriya();

  dropSockets();
  await waitForSocket('idle');
  await waitForSocket();
  await pressControl('Microphone', 'switch');

  await waitForParticipants([{ microphoneOn: false }, {}]);
  expect(audioRouting.playingTracks.size).toBe(1);
});

test('signing out stops every track', async () => {
  const services = await startMeeting('Video');

  await sam.call('POST', '/auth/logout');

  await waitForTracksToEnd(services);
});

test('suspension stops every track', async () => {
  const leader = await createAccount(chapter, { role: 'chapter_officer' });
  const services = await startMeeting('Video');

  await leader.call('POST', `/roster/members/${sam.id}/suspend`, {
    reason: 'Spam',
  });

  await waitForTracksToEnd(services);
});

test('the channel list offers Join as soon as a meeting starts', async () => {
  await renderApp({ actor: sam });
  await waitForSocket();
  await pressControl(/^Chat/, 'tab');
  await enterMeeting(priya, channelId);

  await pressControl('Join meeting');

  await waitForParticipants([{}, { profile: { name: 'Sam Delgado' } }]);
});

test('joining another meeting asks first', async () => {
  await startMeeting();
  const group = await priya.call('POST', '/groups', {
    name: 'Carpool',
    profileIds: [sam.id, (await createAccount(chapter)).id],
  });
  await enterMeeting(priya, group.id);
  openScreen('Meeting', { channelId: group.id });

  await pressControl('Join meeting');
  await screen.findByText('Switch meetings?');
  await waitForParticipants([{ profile: { name: 'Sam Delgado' } }]);
  await pressControl('Switch');

  await waitForParticipants([]);
  await screen.findByLabelText('Priya Raman, connecting');
});

test('a full meeting says so', async () => {
  await Promise.all(
    Array.from({ length: 8 }, async () =>
      enterMeeting(await createAccount(chapter), channelId)
    )
  );

  await renderApp({ actor: sam, path: `meeting/${channelId}` });

  await screen.findByText('This meeting is full. It holds 8 people.');
  expect(screen.getByRole('button', { name: 'Join meeting' })).toBeDisabled();
});

test('the link to a finished call says that it has ended', async () => {
  await renderApp({ actor: sam, path: `meeting/${channelId}` });

  expect(await screen.findByText('This meeting has ended')).toBeTruthy();
});
