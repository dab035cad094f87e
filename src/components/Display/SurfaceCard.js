import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import PressableSurface from '../Controls/PressableSurface';

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: 16 },
});

/** A bordered card. With `onPress` it is one button, and must not contain another. */
function SurfaceCard({ isPadded = true, style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? PressableSurface : View;
  return (
    <Container
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}
      {...props}
    />
  );
}

export default SurfaceCard;
