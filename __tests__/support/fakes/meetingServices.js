import { View } from 'react-native';
import FakePeerConnection, { createFakeTrack } from './FakePeerConnection';

function createFakeWebRtc() {
  const connections = [];
  const capturedTracks = [];
  return {
    connections,
    capturedTracks,
    canCaptureInBackground: false,
    VideoView: (props) => <View testID="video" {...props} />,
    createPeerConnection(configuration) {
      connections.push(new FakePeerConnection(configuration));
      return connections.at(-1);
    },
    captureTrack: jest.fn(async ({ audio, video }) => {
      const track = createFakeTrack(audio ? 'audio' : 'video');
      capturedTracks.push(Object.assign(track, video));
      return track;
    }),
    releaseTrack(track) {
      track.readyState = 'ended';
    },
    countCameras: async () => 2,
  };
}

function createFakeAudioRouting() {
  const playingTracks = new Set();
  return {
    playingTracks,
    hasEarpiece: true,
    requestHeadsetAccess: jest.fn(async () => {}),
    startSession: jest.fn(),
    stopSession: jest.fn(),
    setSpeakerOn: jest.fn(),
    playTrack(track) {
      playingTracks.add(track);
      return () => playingTracks.delete(track);
    },
  };
}

export function createFakeMeetingServices() {
  return {
    webRtc: createFakeWebRtc(),
    audioRouting: createFakeAudioRouting(),
    permissions: {
      checkPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      openSettings: jest.fn(),
    },
  };
}
