/** The rules of check-in that run on the device, against its downloaded attendee list. */
import { normalizeText } from './text';

// Shorter runs of hexadecimal digits are also the starts of names, such as "Bea".
const CODE_PREFIX_PATTERN = /^[0-9a-f]{6}[0-9a-f-]*$/;
const TICKET_CODE_PATTERN = /^[0-9a-f]{8}$/;

/** Returns `attendees` in name order, each with the `searchName` that `searchAttendees` reads. */
export function indexAttendees(attendees) {
  return attendees
    .map((attendee) => ({
      ...attendee,
      searchName: normalizeText(attendee.name ?? ''),
    }))
    .sort((first, second) => (first.searchName < second.searchName ? -1 : 1));
}

export function searchAttendees(indexedAttendees, query) {
  const text = normalizeText(query.trim());
  const words = text.split(/\s+/);
  const isCodePrefix = CODE_PREFIX_PATTERN.test(text);
  return indexedAttendees.filter(
    ({ id, searchName }) =>
      words.every((word) => searchName.includes(word)) ||
      (isCodePrefix && id.startsWith(text))
  );
}

/** Returns the code to scan for submitted `text`, or null when `text` is a search with results. */
export function resolveTypedCode(indexedAttendees, text) {
  const code = text.trim().toLowerCase();
  const matches = searchAttendees(indexedAttendees, code);
  if (matches.length === 0) {
    return code || null;
  }
  const [{ id }] = matches;
  const isTicketCode = TICKET_CODE_PATTERN.test(code) && id.startsWith(code);
  return matches.length === 1 && (id === code || isTicketCode) ? id : null;
}

/** Returns `attendees` as they will be once the server accepts the `queue` of operations. */
export function applyOperations(attendees, queue, staffName) {
  const attendeesById = new Map(attendees.map((item) => [item.id, item]));
  for (const { type, registrationId, scanId, scannedAt } of queue) {
    const attendee = attendeesById.get(registrationId);
    if (type === 'admit' && attendee && !attendee.admission) {
      const admission = { scanId, scannedAt, staffName };
      attendeesById.set(registrationId, { ...attendee, admission });
    } else if (type === 'undo' && attendee?.admission?.scanId === scanId) {
      attendeesById.set(registrationId, { ...attendee, admission: null });
    }
  }
  return [...attendeesById.values()];
}

export function decideScanResult(attendee) {
  if (!attendee) {
    return 'unknown';
  }
  return (
    attendee.refusal ?? (attendee.admission ? 'already_admitted' : 'admitted')
  );
}

export function countAdmissions(attendees) {
  // A suspended member's ticket is still paid.
  const holders = attendees.filter(
    ({ refusal }) => refusal === null || refusal === 'suspended'
  );
  return {
    admittedCount: holders.filter((holder) => holder.admission).length,
    sold: holders.length,
  };
}
