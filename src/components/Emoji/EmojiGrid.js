import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../constants/layout';
import { translate } from '../../utils/translation';
import PressableSurface from '../Controls/PressableSurface';
import ThemedText from '../Display/ThemedText';
import EmojiGlyph from './EmojiGlyph';

const GRID_MARGIN = 8;

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 4,
  },
  row: { flexDirection: 'row', paddingHorizontal: GRID_MARGIN },
  cell: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
  empty: { padding: 32, textAlign: 'center' },
});

/** Returns a `{heading}` row, then `{entries}` rows, for each section that has entries. */
function buildRows(sections, columnCount) {
  return sections
    .filter(({ entries }) => entries.length > 0)
    .flatMap(({ name, entries }) => [
      { heading: translate(`emojiPicker.categories.${name}`) },
      ...Array.from(
        { length: Math.ceil(entries.length / columnCount) },
        (_, index) => ({
          entries: entries.slice(
            index * columnCount,
            (index + 1) * columnCount
          ),
        })
      ),
    ]);
}

/** The virtualized grid of the picker's `sections`, each a `{name, entries}`. */
function EmojiGrid({ sections, width, onSelect }) {
  const columnCount = Math.floor((width - 2 * GRID_MARGIN) / MIN_TOUCH_SIZE);
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` }];

  function renderRow({ item: { heading, entries } }) {
    if (heading) {
      return (
        <ThemedText
          variant="labelSmall"
          color="onSurfaceVariant"
          style={styles.heading}
        >
          {heading}
        </ThemedText>
      );
    }
    return (
      <View style={styles.row}>
        {entries.map(({ value, label }, index) => (
          <PressableSurface
            key={index}
            isRow
            aria-label={label}
            onPress={() => onSelect(value)}
            style={cellStyle}
          >
            <EmojiGlyph value={value} size={30} />
          </PressableSurface>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      data={buildRows(sections, columnCount)}
      getItemType={(row) => (row.heading ? 'heading' : 'entries')}
      renderItem={renderRow}
      ListEmptyComponent={
        <ThemedText color="onSurfaceVariant" style={styles.empty}>
          {translate('emojiPicker.noMatch')}
        </ThemedText>
      }
      keyboardShouldPersistTaps="handled"
    />
  );
}

export default EmojiGrid;
