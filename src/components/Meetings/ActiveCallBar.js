import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { LIGHT_COLORS } from '../../constants/colors';
import {
  FLOATING_SHADOW,
  getHitSlop,
  HOME_BUTTON_RISE,
  RADII,
  SCREEN_MARGIN,
} from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useMeetingStore } from '../../stores/meeting';
import { getFirstName } from '../../utils/text';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import PressableSurface from '../Controls/PressableSurface';
import IconTile from '../Display/IconTile';
import ThemedText from '../Display/ThemedText';
import PinnedBar from '../Screens/PinnedBar';
import ElapsedTime from './ElapsedTime';
import { useMeetingTitle } from './useMeetingTitle';

const styles = StyleSheet.create({
  frame: { alignItems: 'center', paddingHorizontal: SCREEN_MARGIN },
  bar: {
    width: '100%',
    maxWidth: 480,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginVertical: 8,
    paddingHorizontal: 8,
    borderRadius: RADII.pill,
    ...FLOATING_SHADOW,
  },
  // Tab screens end in 32 dp of padding, so their content can scroll under the top half of the bar.
  overlappingFrame: { marginTop: -36 },
  aboveTabBar: { marginBottom: HOME_BUTTON_RISE + 14 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  icon: { borderRadius: RADII.pill },
  text: { flex: 1 },
  leaveButton: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: RADII.pill,
    backgroundColor: LIGHT_COLORS.error,
  },
});

function describeCall({ meeting, participantId, speakingIds, isReconnecting }) {
  if (!meeting) {
    return translate('meetings.joining');
  }
  if (isReconnecting) {
    return translate('meetings.reconnecting');
  }
  const speaker = meeting.participants.find(
    ({ id, microphoneOn }) =>
      id !== participantId && microphoneOn && speakingIds.includes(id)
  );
  return speaker
    ? translate('meetings.isSpeaking', {
        name: getFirstName(speaker.profile.name),
      })
    : translate('meetings.peopleCount', { count: meeting.participants.length });
}

function ActiveCallBar({ isAboveTabBar }) {
  const { colors } = useTheme();
  const state = useMeetingStore();
  const { call, channelId, meeting, microphoneOn } = state;
  const { title } = useMeetingTitle(channelId, meeting);
  const detailProps = { variant: 'bodySmall', color: 'onCallBarVariant' };

  async function toggleMicrophone() {
    await call.localMedia.setMicrophoneOn(!microphoneOn);
    if (useMeetingStore.getState().deviceProblems.microphone) {
      // The Meeting screen explains why the microphone stayed off.
      openScreen('Meeting', { channelId });
    }
  }

  return (
    <PinnedBar
      pointerEvents="box-none"
      style={[styles.frame, isAboveTabBar && styles.overlappingFrame]}
    >
      <View
        style={[
          styles.bar,
          isAboveTabBar && styles.aboveTabBar,
          { backgroundColor: colors.callBar },
        ]}
      >
        <PressableSurface
          onPress={() => openScreen('Meeting', { channelId })}
          style={styles.summary}
        >
          <IconTile icon="volume-high" tone="gold" style={styles.icon} />
          <View style={styles.text}>
            <ThemedText
              aria-label={translate('meetings.returnToNamed', { title })}
              variant="labelLarge"
              color="onCallBar"
              numberOfLines={1}
            >
              {title}
            </ThemedText>
            {/* Hidden, because TalkBack would read the button again at every tick of the clock. */}
            <ThemedText aria-hidden numberOfLines={1} {...detailProps}>
              {meeting && (
                <>
                  <ElapsedTime startedAt={meeting.startedAt} {...detailProps} />
                  {' · '}
                </>
              )}
              {describeCall(state)}
            </ThemedText>
          </View>
        </PressableSurface>
        <IconAction
          icon={microphoneOn ? 'microphone' : 'microphone-off'}
          label={translate(microphoneOn ? 'meetings.mute' : 'meetings.unmute')}
          color="onCallBar"
          onPress={toggleMicrophone}
        />
        <PressableSurface
          hitSlop={getHitSlop(40)}
          onPress={() => call.leave()}
          style={styles.leaveButton}
        >
          <ThemedText variant="labelLarge" color={LIGHT_COLORS.onError}>
            {translate('meetings.leave')}
          </ThemedText>
        </PressableSurface>
      </View>
    </PinnedBar>
  );
}

export default ActiveCallBar;
