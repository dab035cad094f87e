import { pickByHash } from '../../utils/text';
import CoverArt from '../Brand/CoverArt';

const ARTWORK_BY_KIND = {
  chapter: [
    { pattern: 'speech', palette: 'pink' },
    { pattern: 'speech', palette: 'plum' },
    { pattern: 'arches', palette: 'plum' },
    { pattern: 'arches', palette: 'pink' },
  ],
  state: [{ pattern: 'arches', palette: 'amber' }],
  tabling: [{ pattern: 'ballot', palette: 'teal' }],
  convention: [{ pattern: 'rings', palette: 'plum' }],
};

/** Returns `{pattern, palette}`. Each kind has its own look, and the weeks of a series share one. */
export function getEventArtwork(event) {
  return pickByHash(event.seriesId ?? event.id, ARTWORK_BY_KIND[event.kind]);
}

function EventCover({ event, ...props }) {
  return <CoverArt id={event.id} {...getEventArtwork(event)} {...props} />;
}

export default EventCover;
