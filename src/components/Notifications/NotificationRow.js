import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import { describeNotification } from '../../utils/notificationText';
import { formatAge } from '../../utils/time';
import { translate } from '../../utils/translation';
import PressableSurface from '../Controls/PressableSurface';
import ThemedText from '../Display/ThemedText';
import NotificationIcon from './NotificationIcon';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 14,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: RADII.pill },
});

function NotificationRow({ notification, onPress }) {
  const { colors } = useTheme();
  const { actor, channelName, createdAt, read } = notification;
  const { title, body } = describeNotification({
    ...notification,
    actorName: actor?.name,
  });
  const age = formatAge(createdAt);
  const details = channelName
    ? translate('notifications.ageInChannel', { age, channelName })
    : age;
  return (
    <PressableSurface isRow onPress={onPress} style={styles.row}>
      <NotificationIcon notification={notification} />
      <View style={styles.text}>
        <ThemedText
          aria-label={
            read ? undefined : `${translate('notifications.unread')}, ${title}`
          }
          variant="titleSmall"
          weight={read ? 'medium' : 'bold'}
          numberOfLines={3}
        >
          {title}
        </ThemedText>
        {Boolean(body) && (
          <ThemedText
            variant="bodyMedium"
            color={read ? 'onSurfaceVariant' : 'onSurface'}
            numberOfLines={2}
          >
            {body}
          </ThemedText>
        )}
        <ThemedText
          variant="bodySmall"
          color={read ? 'onSurfaceVariant' : 'primary'}
          numberOfLines={1}
        >
          {details}
        </ThemedText>
      </View>
      <View
        style={[styles.dot, !read && { backgroundColor: colors.primary }]}
      />
    </PressableSurface>
  );
}

export default NotificationRow;
