import { StyleSheet, View } from 'react-native';
import { formatDateRangeWithYear } from '../../utils/convention';
import GlyphIcon from '../Display/GlyphIcon';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';
import ConventionStatusTag from './ConventionStatusTag';

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, alignItems: 'flex-start', gap: 4 },
});

function ConventionCard({ convention, icon = 'chevron-right', onPress }) {
  return (
    <SurfaceCard onPress={onPress} style={styles.card}>
      <View style={styles.text}>
        <ConventionStatusTag convention={convention} />
        <ThemedText variant="titleLarge">{convention.title}</ThemedText>
        <ThemedText variant="bodySmall" color="onSurfaceVariant">
          {`${formatDateRangeWithYear(convention)} · ${convention.location}`}
        </ThemedText>
      </View>
      {onPress && <GlyphIcon name={icon} size={20} />}
    </SurfaceCard>
  );
}

export default ConventionCard;
