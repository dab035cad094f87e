import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatTime } from '../../utils/time';
import { translate } from '../../utils/translation';
import StatusTag from '../Display/StatusTag';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 11 },
  time: { width: 66, textAlign: 'right' },
  rail: { alignItems: 'center', gap: 4, paddingTop: 5 },
  dot: { width: 11, height: 11, borderRadius: 6, borderWidth: 2 },
  line: { flex: 1, width: 2 },
  text: { flex: 1, alignItems: 'flex-start', paddingBottom: 16 },
  tag: { marginTop: 4 },
});

function AgendaRow({ item, isLast }) {
  const { colors } = useTheme();
  const isInProgress = moment().isBetween(item.startsAt, item.endsAt);
  const endTime = translate('convention.until', {
    time: formatTime(item.endsAt),
  });
  return (
    <View accessible style={styles.row}>
      <ThemedText
        variant="bodyMedium"
        weight="medium"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.7}
        style={styles.time}
      >
        {formatTime(item.startsAt)}
      </ThemedText>
      <View style={styles.rail}>
        <View
          style={[
            styles.dot,
            { borderColor: colors.primary },
            isInProgress && { backgroundColor: colors.primary },
          ]}
        />
        {!isLast && (
          <View
            style={[styles.line, { backgroundColor: colors.outlineVariant }]}
          />
        )}
      </View>
      <View style={styles.text}>
        <ThemedText variant="titleSmall">{item.title}</ThemedText>
        <ThemedText variant="bodySmall" color="onSurfaceVariant">
          {[item.room, endTime].filter(Boolean).join(' · ')}
        </ThemedText>
        {isInProgress && (
          <StatusTag
            tone="success"
            label={translate('convention.happeningNow')}
            style={styles.tag}
          />
        )}
      </View>
    </View>
  );
}

export default AgendaRow;
