import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import { formatDay } from '../../utils/time';
import { translate } from '../../utils/translation';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  divider: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 10,
    paddingHorizontal: SCREEN_MARGIN,
  },
  line: { flex: 1, height: 1 },
  day: { paddingHorizontal: 12 },
  tag: { borderRadius: RADII.pill, paddingHorizontal: 10, paddingVertical: 2 },
});

/** The line above the first message of `day`, above the first unread message, or both. */
function MessageDivider({ day, isUnread }) {
  const { colors } = useTheme();
  const line = (
    <View
      style={[
        styles.line,
        { backgroundColor: isUnread ? colors.gold : colors.outlineVariant },
      ]}
    />
  );
  return (
    <View style={styles.divider}>
      {line}
      {day && (
        <ThemedText
          variant="labelMedium"
          color="onSurfaceVariant"
          style={styles.day}
        >
          {formatDay(day)}
        </ThemedText>
      )}
      {line}
      {isUnread && (
        <View style={[styles.tag, { backgroundColor: colors.gold }]}>
          <ThemedText variant="labelMedium" weight="bold" color="onGold">
            {translate('conversation.new')}
          </ThemedText>
        </View>
      )}
    </View>
  );
}

export default MessageDivider;
