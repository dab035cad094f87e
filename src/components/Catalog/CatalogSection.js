import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../utils/useLargeText';
import PressableSurface from '../Controls/PressableSurface';
import GlyphIcon from '../Display/GlyphIcon';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';
import CatalogTile from './CatalogTile';

const styles = StyleSheet.create({
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 16,
    paddingRight: 12,
  },
  title: { flexShrink: 1 },
  detail: { flex: 1, marginLeft: 12, textAlign: 'right' },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    paddingHorizontal: 4,
    paddingTop: 2,
    paddingBottom: 14,
  },
  tile: { width: '25%' },
});

/** A titled card of catalog entries. Its header opens the section's own screen. */
function CatalogSection({ title, detail, tone, entries, onPress }) {
  const isTextLarge = useLargeText();
  return (
    <SurfaceCard isPadded={false}>
      <PressableSurface isRow onPress={onPress} style={styles.header}>
        <ThemedText variant="titleLarge" style={styles.title}>
          {title}
        </ThemedText>
        <ThemedText
          variant="bodySmall"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.detail}
        >
          {!isTextLarge && detail}
        </ThemedText>
        <GlyphIcon name="chevron-right" size={20} />
      </PressableSurface>
      <View style={styles.tiles}>
        {entries.map((entry) => (
          <CatalogTile
            key={entry.key}
            entry={entry}
            tone={tone}
            style={styles.tile}
          />
        ))}
      </View>
    </SurfaceCard>
  );
}

export default CatalogSection;
