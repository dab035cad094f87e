import { pickByHash } from '../../utils/text';
import CoverArt from '../Brand/CoverArt';

const MEETING_PATTERNS = ['speech', 'arches'];

/** An event's artwork. Tabling has its own pattern, and the weeks of a series share a cover. */
function EventCover({ event, ...props }) {
  const id = event.seriesId ?? event.id;
  const patternsByKind = { tabling: 'ballot', convention: 'rings' };
  return (
    <CoverArt
      id={id}
      pattern={patternsByKind[event.kind] ?? pickByHash(id, MEETING_PATTERNS)}
      {...props}
    />
  );
}

export default EventCover;
