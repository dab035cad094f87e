import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { buildApiUrl } from '../../api/client';
import { AVATAR_TINTS } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { getInitials, pickByHash } from '../../utils/text';
import GlyphIcon from './GlyphIcon';
import ThemedText from './ThemedText';

const MIN_TWO_LETTER_SIZE = 32;

const styles = StyleSheet.create({
  avatar: {
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});

export function getAvatarTint(profileId) {
  return pickByHash(profileId, AVATAR_TINTS);
}

/**
 * A member's photo over their initials. Without `profile` it shows a generic figure. It is decorative
 * unless it has a `label`, which names a button that holds nothing else.
 */
function MemberAvatar({ profile, size = 40, label, style }) {
  const { colors } = useTheme();
  const tint = profile
    ? getAvatarTint(profile.id)
    : { fill: colors.surfaceVariant };
  const letterCount = size < MIN_TWO_LETTER_SIZE ? 1 : 2;
  const fontSize = Math.max(11, Math.round(size * 0.36));
  return (
    <View
      {...(label
        ? { 'role': 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: tint.fill },
        style,
      ]}
    >
      {profile ? (
        <ThemedText
          weight="bold"
          color={tint.text}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {Array.from(getInitials(profile.name)).slice(0, letterCount).join('')}
        </ThemedText>
      ) : (
        <GlyphIcon name="account-outline" size={size * 0.6} />
      )}
      {profile?.avatarUrl && (
        <Image
          source={{ uri: buildApiUrl(profile.avatarUrl) }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export default MemberAvatar;
