export const CAPTURE_CONSTRAINTS = { width: 1280, height: 720, frameRate: 30 };

// A device uploads one copy of its video per peer, so each copy shrinks as the meeting grows.
const QUALITY_LEVELS = [
  { maxCount: 2, kilobits: 1200, frameRate: 30, scale: 1 },
  { maxCount: 4, kilobits: 450, frameRate: 24, scale: 2 },
  { maxCount: 6, kilobits: 250, frameRate: 20, scale: 3 },
  { maxCount: Infinity, kilobits: 160, frameRate: 15, scale: 3 },
];

/** Returns the `RTCRtpEncodingParameters` of the video sent to each peer. */
export function getVideoEncoding(participantCount) {
  const { kilobits, frameRate, scale } = QUALITY_LEVELS.find(
    (level) => participantCount <= level.maxCount
  );
  return {
    maxBitrate: kilobits * 1000,
    maxFramerate: frameRate,
    scaleResolutionDownBy: scale,
  };
}
