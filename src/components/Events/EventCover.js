import { pickByHash } from '../../utils/text';
import CoverArt from '../Brand/CoverArt';

const PATTERNS_BY_KIND = { tabling: 'ballot', convention: 'rings' };
const MEETING_PATTERNS = ['speech', 'arches'];

/** The weeks of a series share a cover. */
export function getCoverId(event) {
  return event.seriesId ?? event.id;
}

function EventCover({ event, ...props }) {
  const id = getCoverId(event);
  return (
    <CoverArt
      id={id}
      pattern={PATTERNS_BY_KIND[event.kind] ?? pickByHash(id, MEETING_PATTERNS)}
      {...props}
    />
  );
}

export default EventCover;
