import { View } from 'react-native';
import FakePeerConnection, { createFakeTrack } from './FakePeerConnection';

export function createFakeWebRtc() {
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
