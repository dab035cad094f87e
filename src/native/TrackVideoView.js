import { StyleSheet } from 'react-native';
import { RTCView } from 'react-native-webrtc';

import { getStreamUrl } from './trackStreams';

/** Fills its parent with a video track. */
export default function TrackVideoView({ track, isMirrored }) {
  return (
    <RTCView
      streamURL={getStreamUrl(track)}
      mirror={isMirrored}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
