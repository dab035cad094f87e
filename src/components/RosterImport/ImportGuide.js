import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { translate } from '../../utils/translation';
import IconTile from '../Display/IconTile';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';

const ICONS_BY_POINT = {
  preview: 'eye-outline',
  invitations: 'email-fast-outline',
  standing: 'card-account-details-outline',
};
const EXAMPLE_COLUMN_WEIGHTS = [3, 5, 2, 3];

const styles = StyleSheet.create({
  guide: { gap: 16 },
  introduction: { gap: 6 },
  exampleRow: { flexDirection: 'row', paddingHorizontal: 6 },
  cell: { paddingHorizontal: 4, paddingVertical: 9 },
  point: { flexDirection: 'row', gap: 12 },
  pointText: { flex: 1 },
});

/** What an import expects and does, shown before a file is chosen. */
function ImportGuide() {
  const { colors } = useTheme();
  return (
    <View style={styles.guide}>
      <View style={styles.introduction}>
        <ThemedText variant="headlineSmall" role="heading">
          {translate('rosterImport.guideTitle')}
        </ThemedText>
        <ThemedText color="onSurfaceVariant">
          {translate('rosterImport.guideMessage')}
        </ThemedText>
      </View>
      <SurfaceCard isPadded={false} aria-hidden>
        {translate('rosterImport.example').map((cells, rowIndex) => (
          <View
            key={cells[0]}
            style={[
              styles.exampleRow,
              rowIndex === 0 && { backgroundColor: colors.primaryContainer },
            ]}
          >
            {cells.map((cell, index) => (
              <ThemedText
                key={cell}
                variant={rowIndex === 0 ? 'labelMedium' : 'bodySmall'}
                color={rowIndex === 0 ? 'onPrimaryContainer' : 'onSurface'}
                numberOfLines={1}
                // A picture of a spreadsheet, which the text above describes.
                allowFontScaling={false}
                style={[styles.cell, { flex: EXAMPLE_COLUMN_WEIGHTS[index] }]}
              >
                {cell}
              </ThemedText>
            ))}
          </View>
        ))}
      </SurfaceCard>
      {Object.entries(ICONS_BY_POINT).map(([point, icon]) => (
        <View key={point} style={styles.point}>
          <IconTile icon={icon} />
          <View style={styles.pointText}>
            <ThemedText variant="titleSmall">
              {translate(`rosterImport.points.${point}.title`)}
            </ThemedText>
            <ThemedText variant="bodyMedium" color="onSurfaceVariant">
              {translate(`rosterImport.points.${point}.message`)}
            </ThemedText>
          </View>
        </View>
      ))}
    </View>
  );
}

export default ImportGuide;
