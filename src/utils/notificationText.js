import { NOTIFICATION_TYPES } from '../constants/notificationTypes';
import { translate } from './translation';

/** Returns the `{title, body}` of an inbox row or an alert. `body` can be empty. */
export function describeNotification({
  type,
  actorName,
  subject,
  itemCount = 1,
}) {
  const key = `notifications.titles.${type}`;
  if (NOTIFICATION_TYPES[type].hasEnumSubject) {
    return { title: translate(`${key}.${subject}`), body: '' };
  }
  const name = actorName ?? translate('members.former');
  return { title: translate(key, { name, count: itemCount }), body: subject };
}
