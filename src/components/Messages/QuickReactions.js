import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import PressableSurface from '../Controls/PressableSurface';
import EmojiGlyph from '../Emoji/EmojiGlyph';
import { useEmojiEntries } from '../Emoji/useEmojiEntries';

const QUICK_REACTION_COUNT = 5;
const BUTTON_SIZE = 48;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 8,
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});

/** The viewer's most recent emoji, and a button for all the others. */
function QuickReactions({ ownReactions, onSelect, onMore }) {
  const { colors } = useTheme();
  const { recentEntries } = useEmojiEntries();
  // Selecting one reorders the recent emoji while the sheet is still closing.
  const [entries] = useState(recentEntries.slice(0, QUICK_REACTION_COUNT));
  return (
    <View style={styles.row}>
      {entries.map(({ value }) => (
        <PressableSurface
          key={value}
          aria-label={translate('messages.actions.reactWith', { emoji: value })}
          onPress={() => onSelect(value)}
          style={[
            styles.button,
            {
              backgroundColor: ownReactions.includes(value)
                ? colors.primaryContainer
                : colors.surfaceVariant,
            },
          ]}
        >
          <EmojiGlyph value={value} size={26} />
        </PressableSurface>
      ))}
      <IconAction
        icon="emoticon-plus-outline"
        label={translate('messages.actions.moreReactions')}
        fill="surfaceVariant"
        color="onSurfaceVariant"
        size={BUTTON_SIZE}
        onPress={onMore}
      />
    </View>
  );
}

export default QuickReactions;
