import { useEffect, useRef } from 'react';

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** Fills its parent with a video track. */
export default function TrackVideoView({ track, isMirrored }) {
  const videoRef = useRef(null);

  useEffect(() => {
    videoRef.current.srcObject = new MediaStream([track]);
  }, [track]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{ ...VIDEO_STYLE, transform: isMirrored ? 'scaleX(-1)' : 'none' }}
    />
  );
}
