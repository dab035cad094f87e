import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 6,
  },
});

function DayHeader({ title, detail }) {
  return (
    <View accessible role="heading" style={styles.header}>
      <ThemedText variant="titleLarge">{title}</ThemedText>
      <ThemedText variant="bodyMedium" color="onSurfaceVariant">
        {detail}
      </ThemedText>
    </View>
  );
}

export default DayHeader;
