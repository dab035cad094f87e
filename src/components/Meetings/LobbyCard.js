import { StyleSheet, View } from 'react-native';
import { useJoinMeeting } from '../../realtime/meetings/useJoinMeeting';
import { useViewer } from '../../stores/session';
import { isMeetingFull } from '../../utils/meetings';
import { getFirstName } from '../../utils/text';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import MemberAvatar from '../Display/MemberAvatar';
import NoticeBanner from '../Display/NoticeBanner';
import StatusTag from '../Display/StatusTag';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    marginVertical: 'auto',
    gap: 12,
    paddingTop: 24,
  },
  tag: { alignSelf: 'center' },
  people: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: 16,
    marginVertical: 12,
  },
  person: { width: 76, alignItems: 'center', gap: 6 },
});

/** The participants of a live meeting, and the ways to join it. */
function LobbyCard({ meeting }) {
  const viewer = useViewer();
  const joinMeeting = useJoinMeeting();
  const target = { channelId: meeting.channelId, meetingId: meeting.id };
  const isFull = isMeetingFull(meeting, viewer.id);
  const isOnAnotherDevice = meeting.participants.some(
    ({ profile }) => profile.id === viewer.id
  );

  return (
    <SurfaceCard style={styles.card}>
      <StatusTag
        tone="success"
        icon="headphones"
        label={translate('meetings.live')}
        style={styles.tag}
      />
      <View style={styles.people}>
        {meeting.participants.map(({ id, profile }) => (
          <View key={id} style={styles.person}>
            <MemberAvatar profile={profile} size={56} />
            <ThemedText
              variant="labelLarge"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {getFirstName(profile.name)}
            </ThemedText>
          </View>
        ))}
      </View>
      {isFull && (
        <NoticeBanner
          icon="account-group-outline"
          message={translate('meetings.fullMessage', {
            count: meeting.maxParticipants,
          })}
        />
      )}
      {isOnAnotherDevice && (
        <NoticeBanner
          tone="neutral"
          icon="devices"
          message={translate('meetings.onAnotherDevice')}
        />
      )}
      <PillButton
        icon="microphone"
        label={translate('meetings.joinMeeting')}
        disabled={isFull}
        onPress={() => joinMeeting(target)}
      />
      <PillButton
        tone="tonal"
        icon="video-outline"
        label={translate('meetings.joinWithVideo')}
        disabled={isFull}
        onPress={() => joinMeeting({ ...target, cameraOn: true })}
      />
    </SurfaceCard>
  );
}

export default LobbyCard;
