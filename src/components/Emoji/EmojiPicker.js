import { useEffect, useState } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../../constants/layout';
import {
  recordEmojiUse,
  setSkinTone,
  useEmojiPreferenceStore,
} from '../../stores/emojiPreferences';
import { EMOJI_CATEGORIES, searchEmoji } from '../../utils/emojiCatalog';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import IconAction from '../Controls/IconAction';
import PressableSurface from '../Controls/PressableSurface';
import SearchField from '../Controls/SearchField';
import DialogFrame from '../Dialogs/DialogFrame';
import EmojiGlyph from './EmojiGlyph';
import EmojiGrid from './EmojiGrid';
import { useEmojiEntries } from './useEmojiEntries';

const START_TAB = { name: 'recent', icon: 'clock-outline' };
const TABS = [START_TAB, ...EMOJI_CATEGORIES];
const SKIN_TONE_SAMPLES = ['✋', '✋🏻', '✋🏼', '✋🏽', '✋🏾', '✋🏿'];
const DIALOG_WIDTH = 420;
const HEIGHT = 440;

const styles = StyleSheet.create({
  frame: { height: HEIGHT, flexShrink: 1 },
  // A Modalize sheet would take the grid's scroll gestures, so a phone gets the dialog, docked.
  docked: {
    width: '100%',
    maxWidth: '100%',
    marginTop: 'auto',
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
    paddingTop: SCREEN_MARGIN,
  },
  search: { flex: 1 },
  skinTone: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tabBar: { flexGrow: 0, flexShrink: 0, borderTopWidth: 1 },
  tabs: { paddingHorizontal: 10, paddingTop: 4 },
});

function listSections(
  { allEntries, customEntries, recentEntries },
  tab,
  query
) {
  if (query.trim()) {
    return [{ name: 'results', entries: searchEmoji(allEntries, query) }];
  }
  const { name, group } = tab === START_TAB ? EMOJI_CATEGORIES[0] : tab;
  const category = {
    name,
    entries: allEntries.filter((entry) => entry.group === group),
  };
  return tab === START_TAB
    ? [
        { name: 'recent', entries: recentEntries },
        { name: 'custom', entries: customEntries },
        category,
      ]
    : [category];
}

/** Searches and browses Unicode and custom emoji. It closes after calling `onSelect` with one's value. */
function EmojiPicker({ onSelect, onClose }) {
  const { colors } = useTheme();
  const isWide = useWideLayout();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const skinTone = useEmojiPreferenceStore((state) => state.skinTone);
  const [query, setQuery] = useState('');
  const [tab, setTab] = useState(START_TAB);
  const sections = listSections(useEmojiEntries(), tab, query);

  useEffect(() => {
    if (!isWide) {
      Keyboard.dismiss();
    }
  }, [isWide]);

  function selectEmoji(value) {
    recordEmojiUse(value);
    onSelect(value);
    onClose();
  }

  function selectFirstResult() {
    if (query.trim() && sections[0].entries.length > 0) {
      selectEmoji(sections[0].entries[0].value);
    }
  }

  function renderTab(candidate) {
    const isSelected = candidate === tab && !query;
    return (
      <IconAction
        key={candidate.name}
        role="tab"
        aria-selected={isSelected}
        icon={candidate.icon}
        iconSize={22}
        label={translate(`emojiPicker.categories.${candidate.name}`)}
        color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
        fill={isSelected ? 'primaryContainer' : undefined}
        size={isWide ? 40 : 44}
        onPress={() => {
          setTab(candidate);
          setQuery('');
        }}
      />
    );
  }

  return (
    <DialogFrame
      label={translate('emojiPicker.title')}
      onDismiss={onClose}
      style={[styles.frame, !isWide && styles.docked]}
    >
      <View style={styles.searchRow}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={selectFirstResult}
          placeholder={translate('emojiPicker.search')}
          autoFocus={isWide}
          style={styles.search}
        />
        <PressableSurface
          aria-label={translate('emojiPicker.skinTone')}
          onPress={() => setSkinTone((skinTone + 1) % SKIN_TONE_SAMPLES.length)}
          style={styles.skinTone}
        >
          <EmojiGlyph value={SKIN_TONE_SAMPLES[skinTone]} size={26} />
        </PressableSurface>
      </View>
      <EmojiGrid
        key={`${tab.name}:${query}`}
        sections={sections}
        width={isWide ? DIALOG_WIDTH : width}
        onSelect={selectEmoji}
      />
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.tabBar, { borderColor: colors.outlineVariant }]}
        contentContainerStyle={[
          styles.tabs,
          { paddingBottom: 8 + (isWide ? 0 : insets.bottom) },
        ]}
      >
        {TABS.map(renderTab)}
      </ScrollView>
    </DialogFrame>
  );
}

export default EmojiPicker;
