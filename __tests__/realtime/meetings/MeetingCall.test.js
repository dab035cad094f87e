import { randomUUID } from 'node:crypto';
import { ApiError } from '../../../src/api/ApiError';
import MeetingCall, {
  HEARTBEAT_INTERVAL_MS,
  LEVEL_INTERVAL_MS,
  PRESENCE_TIMEOUT_MS,
} from '../../../src/realtime/meetings/MeetingCall';
import { MEDIA_TIMEOUT_MS } from '../../../src/realtime/meetings/PeerMesh';
import { useMeetingStore } from '../../../src/stores/meeting';
import { createFakeAdapters } from '../../support/fakes/adapters';

const MEETING_ID = randomUUID();
const CHANNEL_ID = randomUUID();
const RTC_CONFIGURATION = { iceServers: [], iceTransportPolicy: 'all' };
const OWN = createParticipant();
const OTHER = createParticipant();

function createParticipant(profileId = randomUUID()) {
  return {
    id: randomUUID(),
    profile: { id: profileId, name: 'Sam', role: 'member', avatarUrl: null },
    microphoneOn: true,
    cameraOn: false,
  };
}

function createSnapshot(participants, revision = 1) {
  return {
    id: MEETING_ID,
    channelId: CHANNEL_ID,
    sessionName: '',
    startedBy: null,
    startedAt: '2027-02-09T19:00:00Z',
    endedAt: null,
    revision,
    maxParticipants: 8,
    participants,
  };
}

let services;
let server;
let socket;
let onFailure;
let call;

async function answerRequest(type, fields) {
  if (server.errorCode) {
    throw new ApiError({ code: server.errorCode });
  }
  server.requests.push({ type, ...fields });
  server.onRequest?.(type);
  const { meeting } = server;
  return type === 'meeting.join'
    ? { participantId: OWN.id, meeting, rtcConfiguration: RTC_CONFIGURATION }
    : meeting;
}

async function joinWith(participants, options) {
  server.meeting = createSnapshot(participants);
  await call.join({ channelId: CHANNEL_ID, meetingId: MEETING_ID, ...options });
  await jest.advanceTimersByTimeAsync(0);
}

function publishSnapshot(participants, revision = 2) {
  const meeting = createSnapshot(participants, revision);
  call.receiveEvent({ type: 'meeting.participants', meeting });
}

async function answerOffer(recipientId = OWN.id) {
  call.receiveEvent({
    type: 'meeting.signal',
    senderId: OTHER.id,
    recipientId,
    signal: { kind: 'answer', offerNumber: 1, sdp: 'v=0' },
  });
  await jest.advanceTimersByTimeAsync(0);
}

function listTrackStates() {
  return services.webRtc.capturedTracks.map(({ readyState }) => readyState);
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeAdapters();
  server = { requests: [] };
  onFailure = jest.fn();
  socket = {
    sendEvent: answerRequest,
    waitForConnectionResult: async () => {},
    ensureConnection: jest.fn(),
  };
  call = new MeetingCall({ services, socket, onFailure });
});

afterEach(() => {
  call.leave();
  jest.useRealTimers();
});

describe('peers', () => {
  test('each pair gets one connection, offered by the later participant', async () => {
    await joinWith([OTHER, OWN]);

    publishSnapshot([OTHER, OWN, createParticipant()]);
    await jest.advanceTimersByTimeAsync(0);

    const offers = server.requests.filter(({ signal }) => signal);
    expect(services.webRtc.connections).toHaveLength(2);
    expect(offers.map(({ recipientId }) => recipientId)).toEqual([OTHER.id]);
  });

  test('a participant announced before the admission is connected', async () => {
    server.onRequest = () => publishSnapshot([OWN, OTHER]);

    await joinWith([OWN]);

    expect(services.webRtc.connections).toHaveLength(1);
  });

  test('an older snapshot is ignored', async () => {
    await joinWith([OWN]);
    publishSnapshot([OWN, OTHER], 3);

    publishSnapshot([OWN], 2);

    expect(useMeetingStore.getState().meeting.revision).toBe(3);
  });

  test('a signal for another tab of the same session is ignored', async () => {
    await joinWith([OTHER, OWN]);

    await answerOffer(randomUUID());

    expect(services.webRtc.connections[0].remoteDescription).toBeNull();
  });

  test('a departed participant is disconnected and silent', async () => {
    await joinWith([OTHER, OWN]);
    await answerOffer();

    publishSnapshot([OWN]);

    expect(services.webRtc.connections[0].connectionState).toBe('closed');
    expect(services.audioRouting.playingTracks.size).toBe(0);
  });

  test('the video bitrate falls as the meeting grows', async () => {
    await joinWith([OTHER, OWN]);
    await answerOffer();
    const { sender } = services.webRtc.connections[0].transceivers[1];
    const pairBitrate = sender.parameters.encodings[0].maxBitrate;

    publishSnapshot([OTHER, OWN, createParticipant()]);
    await jest.advanceTimersByTimeAsync(0);

    expect(sender.parameters.encodings[0].maxBitrate).toBeLessThan(pairBitrate);
  });

  test('a participant counts as speaking through a short pause only', async () => {
    await joinWith([OTHER, OWN]);
    await answerOffer();
    const { receiver } = services.webRtc.connections[0].transceivers[0];
    const speakerCounts = [];

    for (const audioLevel of [0, 0.4, 0, 0, 0]) {
      receiver.audioLevel = audioLevel;
      await jest.advanceTimersByTimeAsync(LEVEL_INTERVAL_MS);
      speakerCounts.push(useMeetingStore.getState().speakingIds.length);
    }

    expect(speakerCounts).toEqual([0, 1, 1, 1, 0]);
  });
});

describe('devices', () => {
  test('leaving during the permission prompt joins nothing and keeps no track', async () => {
    services.permissions.requestPermission.mockImplementation(async () => {
      call.leave();
      return true;
    });

    await joinWith([OWN], { cameraOn: true });

    expect(server.requests).toEqual([]);
    expect(listTrackStates()).toEqual(['ended']);
  });

  test('two quick presses of Camera capture one track', async () => {
    await joinWith([OWN]);

    await Promise.all(
      [true, true].map((isOn) => call.localMedia.setCameraOn(isOn))
    );

    expect(listTrackStates()).toEqual(['live', 'live']);
  });

  test('muting takes effect while the camera prompt is unanswered', async () => {
    await joinWith([OWN]);
    services.permissions.requestPermission.mockReturnValue(
      new Promise(() => {})
    );
    call.localMedia.setCameraOn(true);

    call.localMedia.setMicrophoneOn(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(services.webRtc.capturedTracks[0].enabled).toBe(false);
  });

  test('a busy camera leaves the call running and is reported', async () => {
    await joinWith([OWN]);
    services.webRtc.captureTrack.mockRejectedValue(new Error('NotReadable'));

    await call.localMedia.setCameraOn(true);

    expect(useMeetingStore.getState()).toMatchObject({
      call,
      cameraOn: false,
      deviceProblems: { camera: 'unavailable' },
    });
  });

  test('an unplugged microphone shows as muted', async () => {
    await joinWith([OWN]);

    await services.webRtc.capturedTracks[0].onended();

    expect(useMeetingStore.getState().microphoneOn).toBe(false);
  });

  test.each([true, false])(
    'returning from the background restores cameraOn=%s',
    async (cameraOn) => {
      await joinWith([OWN], { cameraOn });

      await call.localMedia.pauseCamera();
      await call.localMedia.resumeCamera();

      expect(useMeetingStore.getState().cameraOn).toBe(cameraOn);
    }
  );
});

describe('failures', () => {
  test('leaving before the admission arrives removes the participant', async () => {
    server.onRequest = () => call.leave();

    await joinWith([OWN]);

    expect(server.requests.at(-1)).toEqual({
      type: 'meeting.leave',
      participantId: OWN.id,
    });
  });

  test('a brief socket loss keeps the call', async () => {
    await joinWith([OWN]);
    server.errorCode = 'offline';
    await jest.advanceTimersByTimeAsync(PRESENCE_TIMEOUT_MS - 1);

    server.errorCode = null;
    await call.resynchronize();
    await jest.advanceTimersByTimeAsync(PRESENCE_TIMEOUT_MS);

    expect(onFailure).not.toHaveBeenCalled();
  });

  test('each heartbeat on a closed socket attempts to reconnect', async () => {
    await joinWith([OWN]);
    server.errorCode = 'offline';

    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS * 2);

    expect(socket.ensureConnection).toHaveBeenCalledTimes(2);
  });

  test('a long socket loss ends the call and stops the microphone', async () => {
    await joinWith([OWN]);
    server.errorCode = 'offline';

    await jest.advanceTimersByTimeAsync(PRESENCE_TIMEOUT_MS);

    expect(onFailure).toHaveBeenCalledWith('presence_timeout');
    expect(listTrackStates()).toEqual(['ended']);
  });

  test('a mute made offline reaches the server after reconnecting', async () => {
    await joinWith([OWN]);
    server.errorCode = 'offline';
    await call.localMedia.setMicrophoneOn(false);

    server.errorCode = null;
    await call.resynchronize();

    expect(server.requests.at(-1)).toMatchObject({
      type: 'meeting.update',
      microphoneOn: false,
    });
  });

  test('removal from the channel ends the call at the next heartbeat', async () => {
    await joinWith([OWN]);
    server.errorCode = 'not_in_meeting';

    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

    expect(onFailure).toHaveBeenCalledWith('not_in_meeting');
  });

  test('joining on another device ends the call here', async () => {
    await joinWith([OWN]);

    publishSnapshot([createParticipant(OWN.profile.id)]);

    expect(onFailure).toHaveBeenCalledWith('joined_elsewhere');
  });

  test('a later participant with no connected peer times out', async () => {
    await joinWith([OTHER, OWN]);

    await jest.advanceTimersByTimeAsync(MEDIA_TIMEOUT_MS);

    expect(onFailure).toHaveBeenCalledWith('media_timeout');
  });

  test('the earliest participant does not time out on an unreachable peer', async () => {
    await joinWith([OWN, OTHER]);

    await jest.advanceTimersByTimeAsync(MEDIA_TIMEOUT_MS);

    expect(onFailure).not.toHaveBeenCalled();
  });
});
