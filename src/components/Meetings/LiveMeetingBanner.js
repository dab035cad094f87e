import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useLiveMeeting } from '../../api/meetings';
import { SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useMeetingStore } from '../../stores/meeting';
import { translate } from '../../utils/translation';
import PressableSurface from '../Controls/PressableSurface';
import GlyphIcon from '../Display/GlyphIcon';
import MemberAvatar from '../Display/MemberAvatar';
import ThemedText from '../Display/ThemedText';

const MAX_AVATAR_COUNT = 4;

const styles = StyleSheet.create({
  banner: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  avatars: { flexDirection: 'row', paddingLeft: 4 },
  avatar: { marginLeft: -4, borderWidth: 2 },
});

/** Shows who is in the channel's live meeting, and opens its lobby. The call bar replaces it. */
function LiveMeetingBanner({ channel }) {
  const { colors } = useTheme();
  const meeting = useLiveMeeting(channel.id);
  const isInCall = useMeetingStore((state) => state.channelId === channel.id);
  if (!meeting || isInCall) {
    return null;
  }

  const { participants, sessionName } = meeting;
  const summary = [
    translate('meetings.inMeeting', { count: participants.length }),
    sessionName,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <PressableSurface
      onPress={() => openScreen('Meeting', { channelId: channel.id })}
      style={[styles.banner, { backgroundColor: colors.successContainer }]}
    >
      <GlyphIcon name="headphones" size={20} color="success" />
      <ThemedText
        variant="labelLarge"
        color="success"
        numberOfLines={1}
        style={styles.text}
      >
        {summary}
      </ThemedText>
      <View style={styles.avatars}>
        {participants.slice(0, MAX_AVATAR_COUNT).map(({ id, profile }) => (
          <MemberAvatar
            key={id}
            profile={profile}
            size={28}
            style={[styles.avatar, { borderColor: colors.successContainer }]}
          />
        ))}
      </View>
      <GlyphIcon name="chevron-right" size={20} color="success" />
    </PressableSurface>
  );
}

export default LiveMeetingBanner;
