import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import { closeScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import ThemedText from '../Display/ThemedText';
import ElapsedTime from './ElapsedTime';
import { useMeetingTitle } from './useMeetingTitle';

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 4,
    paddingRight: SCREEN_MARGIN,
  },
  text: { flex: 1 },
  time: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADII.tag },
});

/** `status` replaces the participant count. `meeting` is absent while joining and once ended. */
function MeetingHeader({ channelId, meeting, status, closeLabel }) {
  const { colors } = useTheme();
  const { title, channelTitle } = useMeetingTitle(channelId, meeting);
  const peopleCount =
    meeting &&
    translate('meetings.peopleCount', { count: meeting.participants.length });
  const subtitle = [channelTitle, status ?? peopleCount]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.header}>
      <IconAction
        icon="chevron-down"
        label={closeLabel}
        onPress={() => closeScreen()}
      />
      <View style={styles.text}>
        <ThemedText variant="titleLarge" role="heading" numberOfLines={1}>
          {title}
        </ThemedText>
        {subtitle !== '' && (
          <ThemedText
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={1}
            aria-live="polite"
          >
            {subtitle}
          </ThemedText>
        )}
      </View>
      {meeting && (
        <View style={[styles.time, { backgroundColor: colors.surfaceVariant }]}>
          <ElapsedTime
            startedAt={meeting.startedAt}
            variant="labelMedium"
            color="onSurfaceVariant"
          />
        </View>
      )}
    </View>
  );
}

export default MeetingHeader;
