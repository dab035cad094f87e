import { useApplicantCount } from '../../api/applicants';
import { useConvention } from '../../api/conventions';
import { useOpenTablingCount } from '../../api/events';
import { useForumUnreadCount } from '../../api/forum';
import { useFriendCounts } from '../../api/friends';
import { useUnreadNotificationCount } from '../../api/notifications';
import { useReportCount } from '../../api/reports';
import { useOpenTicketCount } from '../../api/support';
import { CATALOG_ENTRIES } from '../../constants/catalog';
import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';

function useBadgeCounts() {
  return {
    applicants: useApplicantCount(),
    forum: useForumUnreadCount(),
    friends: useFriendCounts().incoming,
    notifications: useUnreadNotificationCount(),
    reports: useReportCount(),
    supportQueue: useOpenTicketCount(),
    tabling: useOpenTablingCount(),
  };
}

/** Returns a function that lists `{key, icon, label, count, onPress}` for the keys available to the viewer. */
export function useCatalog() {
  const viewer = useViewer();
  const convention = useConvention().data;
  const counts = useBadgeCounts();

  function buildEntry(key) {
    const { icon, screenName, params, getParams } = CATALOG_ENTRIES[key];
    const count = counts[key] ?? 0;
    return {
      key,
      icon,
      count,
      label: translate(`catalog.entries.${key}`),
      onPress: () =>
        openScreen(screenName, getParams?.(convention, count) ?? params),
    };
  }

  return (keys) =>
    keys
      .filter(
        (key) => CATALOG_ENTRIES[key].isAvailable?.(viewer, convention) ?? true
      )
      .map(buildEntry);
}
