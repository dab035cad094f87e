import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { ConversationContext } from '../../context/conversationContext';
import { usePendingReactions } from '../../stores/pendingReactions';
import { listVisibleReactions } from '../../utils/reactions';
import { translate } from '../../utils/translation';
import PressableSurface from '../Controls/PressableSurface';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';
import EmojiGlyph from '../Emoji/EmojiGlyph';
import { toggleReaction } from './messageCommands';

const HIT_SLOP = { top: 10, bottom: 10, left: 3, right: 3 };

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: 4,
    marginBottom: 2,
  },
  chip: {
    minWidth: 42,
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 9,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});

/** The reaction counts of a message. Pressing one toggles the viewer's; holding it lists who reacted. */
function ReactionRow({ message, ownReactions = [] }) {
  const { colors } = useTheme();
  const { canReact, pickReaction, showReactors } =
    useContext(ConversationContext);
  const plainChip = {
    backgroundColor: colors.surfaceVariant,
    borderColor: colors.surfaceVariant,
  };
  const ownChip = {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
  };

  const reactions = listVisibleReactions(
    message.reactions,
    ownReactions,
    usePendingReactions(message.id)
  );
  if (reactions.length === 0) {
    return null;
  }

  function renderChip({ emoji, count, isOwn }) {
    return (
      <PressableSurface
        key={emoji}
        role="switch"
        aria-checked={isOwn}
        aria-label={translate('messages.reaction', { emoji, count })}
        hitSlop={HIT_SLOP}
        onPress={() =>
          canReact
            ? toggleReaction(message, emoji, isOwn)
            : showReactors(message)
        }
        onLongPress={() => showReactors(message)}
        style={[styles.chip, isOwn ? ownChip : plainChip]}
      >
        <EmojiGlyph value={emoji} size={17} />
        <ThemedText
          variant="bodySmall"
          weight="semiBold"
          color={isOwn ? 'onPrimaryContainer' : 'onSurfaceVariant'}
        >
          {count}
        </ThemedText>
      </PressableSurface>
    );
  }

  return (
    <View style={styles.row}>
      {reactions.map(renderChip)}
      {canReact && (
        <PressableSurface
          aria-label={translate('messages.actions.addReaction')}
          hitSlop={HIT_SLOP}
          onPress={() => pickReaction(message)}
          style={[styles.chip, plainChip]}
        >
          <GlyphIcon name="emoticon-plus-outline" size={17} />
        </PressableSurface>
      )}
    </View>
  );
}

export default ReactionRow;
