import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import moment from 'moment';
import {
  useMarkNotificationRead,
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../api/notifications';
import FilterChip from '../../components/Controls/FilterChip';
import IconAction from '../../components/Controls/IconAction';
import PillButton from '../../components/Controls/PillButton';
import ThemedText from '../../components/Display/ThemedText';
import NotificationRow from '../../components/Notifications/NotificationRow';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { SCREEN_MARGIN } from '../../constants/layout';
import { NOTIFICATION_TYPES } from '../../constants/notificationTypes';
import { openScreen } from '../../navigation/navigationRef';
import { showErrorSnackbar } from '../../stores/overlays';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';

const FILTERS = ['all', 'unread'];

const styles = StyleSheet.create({
  toolbar: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
  },
  filters: { flexDirection: 'row', gap: 8 },
  section: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 14,
    paddingBottom: 4,
  },
});

function getSection({ createdAt }) {
  const today = moment().startOf('day');
  if (today.isSameOrBefore(createdAt)) {
    return 'today';
  }
  return today.subtract(6, 'days').isSameOrBefore(createdAt)
    ? 'week'
    : 'earlier';
}

/** The inbox. A row opens its subject and becomes read. */
function NotificationsScreen() {
  const viewer = useViewer();
  const [filter, setFilter] = useState('all');
  const query = useNotifications(filter === 'unread');
  const unreadCount = useUnreadNotificationCount();
  const markOneRead = useMarkNotificationRead();
  const markAllRead = useMarkNotificationsRead();

  function openNotification(notification) {
    // A failure leaves the row unread, which is visible and needs no message over the opened screen.
    if (!notification.read) {
      markOneRead.mutate(notification.id);
    }
    const { screen, params } = NOTIFICATION_TYPES[notification.type].getTarget(
      notification,
      viewer
    );
    openScreen(screen, params);
  }

  function renderNotification(notification, index) {
    const section = getSection(notification);
    const previous = query.items[index - 1];
    return (
      <>
        {(!previous || getSection(previous) !== section) && (
          <ThemedText
            variant="labelSmall"
            color="onSurfaceVariant"
            role="heading"
            style={styles.section}
          >
            {translate(`notifications.sections.${section}`)}
          </ThemedText>
        )}
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      </>
    );
  }

  const header = (
    <>
      <ScreenHeader title={translate('notifications.title')}>
        <IconAction
          icon="cog-outline"
          label={translate('notifications.settings')}
          onPress={() => openScreen('NotificationSettings')}
        />
      </ScreenHeader>
      <View style={styles.toolbar}>
        <View role="radiogroup" style={styles.filters}>
          {FILTERS.map((name) => (
            <FilterChip
              key={name}
              label={translate(`notifications.filters.${name}`)}
              isSelected={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </View>
        {unreadCount > 0 && query.items.length > 0 && (
          <PillButton
            isSmall
            tone="link"
            icon="check-all"
            label={translate('notifications.markAllRead')}
            isBusy={markAllRead.isPending}
            onPress={() =>
              markAllRead.mutate(undefined, { onError: showErrorSnackbar })
            }
          />
        )}
      </View>
    </>
  );

  return (
    <ScreenFrame background="surface" header={header}>
      <PagedList
        key={filter}
        query={query}
        renderItem={renderNotification}
        emptyState={
          <EmptyState
            icon={filter === 'all' ? 'bell-outline' : 'check-all'}
            title={translate(`notifications.empty.${filter}.title`)}
            message={translate(`notifications.empty.${filter}.message`)}
          />
        }
      />
    </ScreenFrame>
  );
}

export default NotificationsScreen;
