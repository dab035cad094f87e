import { getDisplayName } from '../../utils/members';
import { formatDayAndTime } from '../../utils/time';
import { translate } from '../../utils/translation';

export function describeTicket({ ticketName, chapterName }) {
  return [ticketName, chapterName].filter(Boolean).join(' · ');
}

/** "Today at 9:02 AM, by Priya Raman" */
export function describeAdmission({ scannedAt, staffName }) {
  return translate('checkIn.admittedBy', {
    time: formatDayAndTime(scannedAt),
    name: getDisplayName({ name: staffName }),
  });
}
