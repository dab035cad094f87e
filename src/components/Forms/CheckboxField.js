import { StyleSheet, View } from 'react-native';
import { useController } from 'react-hook-form';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import CheckboxIcon from '../Controls/CheckboxIcon';
import PressableSurface from '../Controls/PressableSurface';
import ThemedText from '../Display/ThemedText';
import FieldMessage from './FieldMessage';

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  label: { flex: 1 },
  message: { marginLeft: 18 },
});

function CheckboxField({ form, name, label }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <View>
      <PressableSurface
        role="checkbox"
        aria-checked={field.value}
        aria-label={label}
        onPress={() => field.onChange(!field.value)}
        style={styles.row}
      >
        <CheckboxIcon isChecked={field.value} />
        <ThemedText style={styles.label}>{label}</ThemedText>
      </PressableSurface>
      <View style={styles.message}>
        <FieldMessage error={fieldState.error} />
      </View>
    </View>
  );
}

export default CheckboxField;
