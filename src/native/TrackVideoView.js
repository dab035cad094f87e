import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, RTCView } from 'react-native-webrtc';

/** Fills its parent with a video track. */
export default function TrackVideoView({ track, isMirrored }) {
  const stream = useMemo(() => new MediaStream([track]), [track]);

  // The track belongs to the meeting, so only the native stream is freed.
  useEffect(() => () => stream.release(false), [stream]);

  return (
    <RTCView
      streamURL={stream.toURL()}
      mirror={isMirrored}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
