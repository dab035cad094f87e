import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { request, RESULTS } from 'react-native-permissions';
import { mediaDevices, MediaStream } from 'react-native-webrtc';
import audioRouting from '../../src/native/audioRouting';
import permissions from '../../src/native/permissions';
import webRtc from '../../src/native/webRtc';
import { getStreamUrl } from '../../src/native/trackStreams';

jest.mock('react-native-incall-manager', () => ({
  setForceSpeakerphoneOn: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock')
);
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  MediaStream: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('the microphone maps to the platform’s permission', async () => {
  await permissions.requestPermission('microphone');

  expect(request).toHaveBeenCalledWith(
    Platform.select({
      android: 'android.permission.RECORD_AUDIO',
      ios: 'ios.permission.MICROPHONE',
    })
  );
});

test.each([
  [RESULTS.GRANTED, true],
  [RESULTS.DENIED, false],
  [RESULTS.BLOCKED, false],
  [RESULTS.UNAVAILABLE, false],
])('the permission result %s resolves to %s', async (result, expected) => {
  request.mockResolvedValueOnce(result);

  expect(await permissions.requestPermission('camera')).toBe(expected);
});

test('only Android asks for Bluetooth access', async () => {
  await audioRouting.requestHeadsetAccess();

  expect(request).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('the speaker setting never forces the loudspeaker over a headset', () => {
  audioRouting.setSpeakerOn(false);
  audioRouting.setSpeakerOn(true);

  expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([
    [false],
    [null],
  ]);
});

test('capturing frees the native stream and keeps its track', async () => {
  const track = { kind: 'audio' };
  const stream = { getTracks: () => [track], release: jest.fn() };
  mediaDevices.getUserMedia.mockResolvedValue(stream);

  expect(await webRtc.captureTrack({ audio: true })).toBe(track);
  expect(stream.release).toHaveBeenCalledWith(false);
});

test('releasing a displayed track frees its stream first', () => {
  const steps = [];
  MediaStream.mockImplementation(() => ({
    toURL: () => 'stream-1',
    release: () => steps.push('release stream'),
  }));
  const track = {
    stop: () => steps.push('stop track'),
    release: () => steps.push('release track'),
  };
  getStreamUrl(track);

  webRtc.releaseTrack(track);

  expect(steps).toEqual(['release stream', 'stop track', 'release track']);
});
