import { StyleSheet, View } from 'react-native';
import { SHORTCUT_COUNT, SHORTCUT_KEYS } from '../../constants/catalog';
import CatalogTile from '../Catalog/CatalogTile';
import { useCatalog } from '../Catalog/useCatalog';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 6, paddingTop: 10 },
  shortcut: { flex: 1 },
});

/** The first catalog entries of SHORTCUT_KEYS that the viewer may open. */
function ShortcutRow() {
  const listEntries = useCatalog();
  return (
    <View style={styles.row}>
      {listEntries(SHORTCUT_KEYS)
        .slice(0, SHORTCUT_COUNT)
        .map((entry) => (
          <CatalogTile key={entry.key} entry={entry} style={styles.shortcut} />
        ))}
    </View>
  );
}

export default ShortcutRow;
