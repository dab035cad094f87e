import PeerLink, {
  FIRST_RESTART_DELAY_MS,
  RESTART_INTERVAL_MS,
} from '../../../src/realtime/meetings/PeerLink';
import FakePeerConnection, {
  createFakeTrack,
} from '../../support/fakes/FakePeerConnection';

const CANDIDATE = { kind: 'candidate', candidate: 'candidate:1', sdpMid: '0' };

function createSide(isOfferer) {
  const connection = new FakePeerConnection();
  const outbox = [];
  const link = new PeerLink({
    connection,
    isOfferer,
    sendSignal: (signal) => outbox.push(signal),
    onTrack: () => {},
    onStateChange: () => {},
  });
  link.open();
  return { connection, link, outbox };
}

let offerer;
let answerer;

/** Delivers the queued signals, both directions at once, until none are left. */
async function exchangeSignals() {
  await jest.advanceTimersByTimeAsync(0);
  while (offerer.outbox.length + answerer.outbox.length > 0) {
    const [offers, replies] = [offerer, answerer].map(({ outbox }) =>
      outbox.splice(0)
    );
    offers.forEach((signal) => answerer.link.receiveSignal(signal));
    replies.forEach((signal) => offerer.link.receiveSignal(signal));
    await jest.advanceTimersByTimeAsync(0);
  }
}

function listStates(name) {
  return [offerer.connection[name], answerer.connection[name]];
}

beforeEach(() => {
  jest.useFakeTimers();
  offerer = createSide(true);
  answerer = createSide(false);
});

afterEach(() => jest.useRealTimers());

test('one offer and one answer connect a pair', async () => {
  await exchangeSignals();

  expect(listStates('connectionState')).toEqual(['connected', 'connected']);
});

test('the answerer negotiates sending even before it has a track', async () => {
  await exchangeSignals();

  const { transceivers } = answerer.connection;
  expect(transceivers.map(({ direction }) => direction)).toEqual([
    'sendrecv',
    'sendrecv',
  ]);
});

test('a candidate that arrives before the offer is applied after it', async () => {
  await answerer.link.receiveSignal(CANDIDATE);

  await exchangeSignals();

  expect(answerer.connection.remoteCandidates).toEqual(['candidate:1']);
});

test('a candidate that arrives before the answer is applied after it', async () => {
  await offerer.link.receiveSignal(CANDIDATE);

  await exchangeSignals();

  expect(offerer.connection.remoteCandidates).toEqual(['candidate:1']);
});

test('an early candidate is applied even if the video encoding is rejected', async () => {
  await offerer.link.receiveSignal(CANDIDATE);
  offerer.connection.transceivers[1].sender.setParameters = jest
    .fn()
    .mockRejectedValue(new Error('InvalidModificationError'));

  await exchangeSignals();

  expect(offerer.connection.remoteCandidates).toEqual(['candidate:1']);
});

test('restarts that cross settle on the same connection', async () => {
  await exchangeSignals();
  offerer.connection.setConnectionState('failed');
  answerer.connection.setConnectionState('failed');

  await jest.advanceTimersByTimeAsync(FIRST_RESTART_DELAY_MS);
  await exchangeSignals();

  expect(listStates('connectionState')).toEqual(['connected', 'connected']);
  expect(listStates('signalingState')).toEqual(['stable', 'stable']);
});

test('an offer that crosses the offerer’s own is ignored', async () => {
  await offerer.link.receiveSignal({ kind: 'offer', offerNumber: 1, sdp: '' });

  expect(offerer.outbox.map(({ kind }) => kind)).toEqual(['offer']);
  expect(offerer.connection.remoteDescription).toBeNull();
});

test('the answer to a replaced offer is ignored', async () => {
  await offerer.link.receiveSignal({ kind: 'restart' });

  await offerer.link.receiveSignal({ kind: 'answer', offerNumber: 1, sdp: '' });

  expect(offerer.connection.signalingState).toBe('have-local-offer');
});

test('a lost offer is sent again', async () => {
  await jest.advanceTimersByTimeAsync(0);
  offerer.outbox.length = 0;

  await jest.advanceTimersByTimeAsync(RESTART_INTERVAL_MS);
  await exchangeSignals();

  expect(listStates('connectionState')).toEqual(['connected', 'connected']);
});

test('a network change on the answering side restarts ICE', async () => {
  await exchangeSignals();
  answerer.connection.setConnectionState('disconnected');

  await jest.advanceTimersByTimeAsync(FIRST_RESTART_DELAY_MS);
  await exchangeSignals();

  expect(offerer.connection.iceRestartCount).toBe(1);
});

test('an interruption that ICE recovers from causes no restart', async () => {
  await exchangeSignals();
  offerer.connection.setConnectionState('disconnected');
  offerer.connection.setConnectionState('connected');

  await jest.advanceTimersByTimeAsync(RESTART_INTERVAL_MS);

  expect(offerer.connection.iceRestartCount).toBe(0);
});

test('turning the camera on replaces the track without a new offer', async () => {
  await exchangeSignals();
  const video = createFakeTrack('video');

  await answerer.link.setLocalTracks({ audio: null, video });

  expect(answerer.connection.transceivers[1].sender.track).toBe(video);
  expect(answerer.outbox).toEqual([]);
});
