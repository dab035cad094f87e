import { StyleSheet, View } from 'react-native';
import { getHitSlop } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { getDisplayName } from '../../utils/members';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import PressableSurface from '../Controls/PressableSurface';
import MemberAvatar from '../Display/MemberAvatar';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  author: {
    flexShrink: 1,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flexShrink: 1 },
  options: { marginRight: -8 },
});

/**
 * Who wrote something, over their role and `details`, with an options button when `onShowOptions` is
 * given. It opens the author's profile. `author` is null for a deleted account.
 */
function AuthorLine({
  author,
  details,
  avatarSize = 40,
  optionsLabel,
  onShowOptions,
}) {
  const role =
    author && author.role !== 'member' && translate(`roles.${author.role}`);
  return (
    <View style={styles.line}>
      <PressableSurface
        disabled={!author}
        hitSlop={getHitSlop(44)}
        onPress={() => openScreen('Profile', { profileId: author.id })}
        style={styles.author}
      >
        <MemberAvatar profile={author} size={avatarSize} />
        <View style={styles.text}>
          <ThemedText variant="titleSmall" numberOfLines={1}>
            {getDisplayName(author)}
          </ThemedText>
          <ThemedText
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={1}
          >
            {[role, ...details].filter(Boolean).join(' · ')}
          </ThemedText>
        </View>
      </PressableSurface>
      {onShowOptions && (
        <IconAction
          icon="dots-horizontal"
          label={optionsLabel}
          color="onSurfaceVariant"
          iconSize={22}
          onPress={onShowOptions}
          style={styles.options}
        />
      )}
    </View>
  );
}

export default AuthorLine;
