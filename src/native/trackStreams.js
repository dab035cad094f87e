import { MediaStream } from 'react-native-webrtc';

// RTCView shows streams, not tracks. Each track gets one stream, which lives as long as it does.
const streamsByTrack = new WeakMap();

export function getStreamUrl(track) {
  if (!streamsByTrack.has(track)) {
    streamsByTrack.set(track, new MediaStream([track]));
  }
  return streamsByTrack.get(track).toURL();
}

/** Must precede the release of `track`: Android cannot free a stream that holds a freed track. */
export function releaseStream(track) {
  streamsByTrack.get(track)?.release(false);
}
