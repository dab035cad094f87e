import { StyleSheet, View } from 'react-native';
import { SHORTCUT_COUNT, SHORTCUT_KEYS } from '../../constants/catalog';
import { SCREEN_MARGIN } from '../../constants/layout';
import { useWideLayout } from '../../utils/useWideLayout';
import CatalogTile from '../Catalog/CatalogTile';
import { useCatalog } from '../Catalog/useCatalog';
import ShortcutCard from './ShortcutCard';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    paddingHorizontal: 6,
    paddingTop: 10,
  },
  wideRow: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
  shortcut: { flex: 1 },
  wideShortcut: { flexGrow: 1, flexShrink: 1 },
});

/** The first catalog entries of SHORTCUT_KEYS that the viewer may open. */
function ShortcutRow() {
  const listEntries = useCatalog();
  const isWide = useWideLayout();
  const Shortcut = isWide ? ShortcutCard : CatalogTile;
  return (
    <View style={[styles.row, isWide && styles.wideRow]}>
      {listEntries(SHORTCUT_KEYS)
        .slice(0, SHORTCUT_COUNT)
        .map((entry) => (
          <Shortcut
            key={entry.key}
            entry={entry}
            style={isWide ? styles.wideShortcut : styles.shortcut}
          />
        ))}
    </View>
  );
}

export default ShortcutRow;
