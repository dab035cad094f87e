import { StyleSheet, View } from 'react-native';
import { useProfileSummary } from '../../stores/profiles';
import { getDisplayName } from '../../utils/members';
import { formatTime } from '../../utils/time';
import RoleTag from '../Display/RoleTag';
import ThemedText from '../Display/ThemedText';
import SkeletonBlock from '../Screens/SkeletonBlock';

const styles = StyleSheet.create({
  header: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
});

/** The sender's name and role, and the time once the message is delivered. */
function MessageHeader({ message, formatSentAt = formatTime }) {
  const sender = useProfileSummary(message.senderId);
  return (
    <View style={styles.header}>
      {sender === undefined ? (
        <SkeletonBlock width={96} />
      ) : (
        <ThemedText
          variant="titleSmall"
          weight="bold"
          color={sender ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={1}
          style={styles.name}
        >
          {getDisplayName(sender)}
        </ThemedText>
      )}
      <RoleTag role={sender?.role} />
      {Boolean(message.id) && (
        <ThemedText
          variant="labelMedium"
          weight="regular"
          color="onSurfaceVariant"
          style={styles.time}
        >
          {formatSentAt(new Date(message.sentAt))}
        </ThemedText>
      )}
    </View>
  );
}

export default MessageHeader;
