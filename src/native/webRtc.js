import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';

import { releaseStream } from './trackStreams';
import TrackVideoView from './TrackVideoView';

const webRtc = {
  // Both platforms stop the camera of an app in the background.
  canCaptureInBackground: false,
  VideoView: TrackVideoView,

  createPeerConnection(configuration) {
    return new RTCPeerConnection(configuration);
  },

  /** `constraints` asks for either audio or video. */
  async captureTrack(constraints) {
    const stream = await mediaDevices.getUserMedia(constraints);
    const [track] = stream.getTracks();
    // Frees the native stream and keeps its track.
    stream.release(false);
    return track;
  },

  releaseTrack(track) {
    releaseStream(track);
    track.stop();
    // Unlike a browser's, this library's stop() leaves the device open.
    track.release();
  },

  async countCameras() {
    const devices = await mediaDevices.enumerateDevices();
    return devices.filter(({ kind }) => kind === 'videoinput').length;
  },
};

export default webRtc;
