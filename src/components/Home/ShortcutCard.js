import { StyleSheet } from 'react-native';
import CountBadge, { addCountToLabel } from '../Display/CountBadge';
import GlyphIcon from '../Display/GlyphIcon';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
  },
  label: { flexShrink: 1 },
});

/** A Home shortcut of the wide layout. */
function ShortcutCard({ entry, style }) {
  return (
    <SurfaceCard
      isPadded={false}
      aria-label={addCountToLabel(entry.label, entry.count)}
      onPress={entry.onPress}
      style={[styles.card, style]}
    >
      <GlyphIcon name={entry.icon} size={22} color="primary" />
      <ThemedText variant="labelLarge" numberOfLines={1} style={styles.label}>
        {entry.label}
      </ThemedText>
      <CountBadge count={entry.count} />
    </SurfaceCard>
  );
}

export default ShortcutCard;
