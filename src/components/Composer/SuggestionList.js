import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { translate } from '../../utils/translation';
import PressableSurface from '../Controls/PressableSurface';
import MemberAvatar from '../Display/MemberAvatar';
import RoleTag from '../Display/RoleTag';
import ThemedText from '../Display/ThemedText';
import EmojiGlyph from '../Emoji/EmojiGlyph';

const styles = StyleSheet.create({
  // Three and a half rows, which leaves room for the keyboard on a small phone.
  list: { maxHeight: 168, flexGrow: 0, marginBottom: 4, borderBottomWidth: 1 },
  wideList: {
    maxHeight: 250,
    padding: 4,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 8,
    borderRadius: RADII.input,
  },
  leading: { width: 32, alignItems: 'center' },
  label: { flexShrink: 1 },
});

/** The completions above the composer. Only the wide layout marks the one that Enter accepts. */
function SuggestionList({ suggestions, selectedIndex, isWide, onSelect }) {
  const { colors } = useTheme();

  function renderSuggestion(suggestion, index) {
    const { profile, emoji } = suggestion;
    const label = profile ? profile.name : `:${emoji.shortcodes[0]}:`;
    return (
      <PressableSurface
        key={profile?.id ?? emoji.value}
        isRow
        onPress={() => onSelect(suggestion)}
        style={[
          styles.row,
          isWide &&
            index === selectedIndex && { backgroundColor: colors.highlight },
        ]}
      >
        <View style={styles.leading}>
          {profile ? (
            <MemberAvatar profile={profile} size={32} />
          ) : (
            <EmojiGlyph value={emoji.value} size={24} />
          )}
        </View>
        <ThemedText weight="medium" numberOfLines={1} style={styles.label}>
          {label}
        </ThemedText>
        <RoleTag role={profile?.role} />
      </PressableSurface>
    );
  }

  return (
    <ScrollView
      role="group"
      aria-label={translate('composer.suggestions')}
      keyboardShouldPersistTaps="always"
      style={[
        styles.list,
        isWide && styles.wideList,
        { borderColor: colors.outlineVariant },
      ]}
    >
      {suggestions.map(renderSuggestion)}
    </ScrollView>
  );
}

export default SuggestionList;
