const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

/** Excludes `viewerId` from the count, since joining replaces that member's other device. */
export function isMeetingFull(meeting, viewerId) {
  const others = meeting.participants.filter(
    ({ profile }) => profile.id !== viewerId
  );
  return others.length >= meeting.maxParticipants;
}

/** "0:07", "12:08" or "1:02:45" */
export function formatDuration(totalSeconds) {
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE) % 60;
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  const [first, ...rest] =
    hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  const padded = rest.map((value) => String(value).padStart(2, '0'));
  return [first, ...padded].join(':');
}

/** Returns the `{columnCount, rowCount}` that fits the largest picture in each tile. */
export function chooseGridSize(tileCount, { width, height }) {
  const candidates = Array.from({ length: tileCount }, (_, index) => ({
    columnCount: index + 1,
    rowCount: Math.ceil(tileCount / (index + 1)),
  }));
  // A landscape screen has a landscape camera, which tall tiles would crop.
  const aspectRatio = width > height ? 4 / 3 : 1;
  const getPictureHeight = ({ columnCount, rowCount }) =>
    Math.min(width / columnCount / aspectRatio, height / rowCount);
  return candidates.reduce((best, candidate) =>
    getPictureHeight(candidate) > getPictureHeight(best) ? candidate : best
  );
}
