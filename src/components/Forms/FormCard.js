import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { useWideLayout } from '../../utils/useWideLayout';

const styles = StyleSheet.create({
  card: {
    marginTop: -8,
    padding: 32,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
});

/** Puts a form on a card in the wide layout. Both layouts use one View, so a rotation remounts no field. */
function FormCard({ style, children }) {
  const { colors } = useTheme();
  const isWide = useWideLayout();
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
  };
  return (
    <View style={[isWide && [styles.card, surface], style]}>{children}</View>
  );
}

export default FormCard;
