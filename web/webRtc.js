import TrackVideoView from './TrackVideoView';

const webRtc = {
  canCaptureInBackground: true,
  VideoView: TrackVideoView,

  createPeerConnection(configuration) {
    return new RTCPeerConnection(configuration);
  },

  /** `constraints` asks for either audio or video. */
  async captureTrack(constraints) {
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    return stream.getTracks()[0];
  },

  releaseTrack(track) {
    track.stop();
  },

  async countCameras() {
    const devices = await navigator.mediaDevices.enumerateDevices();
    return devices.filter(({ kind }) => kind === 'videoinput').length;
  },
};

export default webRtc;
