import { mediaDevices, MediaStream } from 'react-native-webrtc';
import { getStreamUrl } from '../../src/native/trackStreams';
import webRtc from '../../src/native/webRtc';

jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  MediaStream: jest.fn(),
}));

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
