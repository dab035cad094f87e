import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { useServices } from '../../context/servicesContext';
import { getFirstName } from '../../utils/text';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import MemberAvatar, { getAvatarTint } from '../Display/MemberAvatar';
import ThemedText from '../Display/ThemedText';
import AudioBadge from './AudioBadge';

const AVATAR_SIZE_RANGE = { min: 32, max: 112 };
const AVATAR_SHARE_OF_TILE = 0.44;
const HALF_OPACITY_HEX = '80';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    overflow: 'hidden',
  },
  ring: {
    padding: 4,
    marginBottom: 12,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  outline: { borderRadius: RADII.tile, borderWidth: 2 },
  footer: {
    position: 'absolute',
    left: 6,
    right: 10,
    bottom: 10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  name: {
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  nameOverVideo: { marginLeft: 4, paddingHorizontal: 10 },
  hint: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: RADII.pill },
  hintText: { textAlign: 'center' },
  hintOverVideo: { position: 'absolute', top: 16 },
  flipButton: { position: 'absolute', top: 10, right: 10 },
});

function getTileState({ isConnecting, isSpeaking, microphoneOn }) {
  if (isConnecting) {
    return 'connecting';
  }
  if (isSpeaking) {
    return 'speaking';
  }
  return microphoneOn ? 'unmuted' : 'muted';
}

function getAvatarSize(tileSide) {
  const { min, max } = AVATAR_SIZE_RANGE;
  return Math.min(max, Math.max(min, tileSide * AVATAR_SHARE_OF_TILE));
}

/** One participant's video or avatar, name and audio state. `side` is the tile's shorter side. */
function ParticipantTile({
  profile,
  side,
  isOwn,
  videoTrack,
  isMirrored,
  hint,
  onFlipCamera,
  ...audioProps
}) {
  const { colors } = useTheme();
  const { VideoView } = useServices().webRtc;
  const state = getTileState(audioProps);
  const name = isOwn ? translate('meetings.you') : profile.name;
  const speakingBorder = state === 'speaking' && { borderColor: colors.gold };
  const scrim = { backgroundColor: colors.backdrop };

  return (
    <View style={styles.fill}>
      <View
        accessible
        role="img"
        aria-label={translate(`meetings.tileStates.${state}`, { name })}
        style={[
          styles.tile,
          {
            backgroundColor: getAvatarTint(profile.id).text + HALF_OPACITY_HEX,
          },
        ]}
      >
        {videoTrack ? (
          <VideoView track={videoTrack} isMirrored={Boolean(isMirrored)} />
        ) : (
          <View style={[styles.ring, speakingBorder]}>
            <MemberAvatar profile={profile} size={getAvatarSize(side)} />
          </View>
        )}
        {hint && (
          <View
            style={videoTrack && [styles.hint, styles.hintOverVideo, scrim]}
          >
            <ThemedText variant="bodyMedium" style={styles.hintText}>
              {hint}
            </ThemedText>
          </View>
        )}
        <View style={styles.footer}>
          <View
            style={[styles.name, videoTrack && [styles.nameOverVideo, scrim]]}
          >
            <ThemedText variant="labelLarge" numberOfLines={1}>
              {getFirstName(name)}
            </ThemedText>
          </View>
          <AudioBadge state={state} />
        </View>
        {speakingBorder && (
          <View
            style={[StyleSheet.absoluteFill, styles.outline, speakingBorder]}
          />
        )}
      </View>
      {videoTrack && onFlipCamera && (
        <IconAction
          icon="camera-flip-outline"
          label={translate('meetings.flipCamera')}
          fill="backdrop"
          size={40}
          iconSize={22}
          onPress={onFlipCamera}
          style={styles.flipButton}
        />
      )}
    </View>
  );
}

export default ParticipantTile;
