import { useTheme } from 'react-native-paper';
import { openScreen } from '../../navigation/navigationRef';
import { useProfileSummary } from '../../stores/profiles';
import { useViewer } from '../../stores/session';
import { formatMention } from '../../utils/messageText';
import ThemedText from '../Display/ThemedText';

/** A mention within a message's text. It opens the profile, and is tinted if it names the viewer. */
function MentionText({ profileId, onLongPress }) {
  const { colors } = useTheme();
  const profile = useProfileSummary(profileId);
  const isViewer = useViewer()?.id === profileId;
  return (
    <ThemedText
      weight="semiBold"
      color={profile ? 'primary' : 'onSurfaceVariant'}
      style={
        isViewer && {
          backgroundColor: colors.primaryContainer,
          borderRadius: 4,
        }
      }
      {...(profile && {
        role: 'link',
        onPress: () => openScreen('Profile', { profileId }),
        onLongPress,
      })}
    >
      {formatMention(profile)}
    </ThemedText>
  );
}

export default MentionText;
