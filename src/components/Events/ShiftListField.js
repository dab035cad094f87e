import { StyleSheet, View } from 'react-native';
import { useController } from 'react-hook-form';
import { showActionSheet } from '../../stores/overlays';
import {
  buildNextSlot,
  countShifts,
  findPeriodError,
  listShiftLengths,
  MAX_SLOT_COUNT,
  splitIntoShifts,
} from '../../utils/shifts';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import SectionHeader from '../Display/SectionHeader';
import ThemedText from '../Display/ThemedText';
import ShiftEditorCard from './ShiftEditorCard';

const styles = StyleSheet.create({
  field: { gap: 12 },
  header: { minHeight: 32 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minHeight: 40 },
});

function describeLength(minutes) {
  return minutes % 60 === 0
    ? translate('events.editor.hours', { count: minutes / 60 })
    : translate('events.editor.minutes', { count: minutes });
}

/** The form's `slots`, which must lie within `period`. */
function ShiftListField({ form, period }) {
  const { field } = useController({ control: form.control, name: 'slots' });
  const slots = field.value;
  const isPeriodInvalid = findPeriodError(period) !== null;

  function askForShiftLength() {
    showActionSheet({
      title: translate('events.editor.shiftLength'),
      actions: listShiftLengths(period).map((minutes) => ({
        label: describeLength(minutes),
        detail: translate('events.editor.shiftCount', {
          count: countShifts(period, minutes),
        }),
        onPress: () => field.onChange(splitIntoShifts(period, minutes, slots)),
      })),
    });
  }

  function replaceSlot(index, ...replacements) {
    field.onChange([
      ...slots.slice(0, index),
      ...replacements,
      ...slots.slice(index + 1),
    ]);
  }

  return (
    <View style={styles.field}>
      <SectionHeader
        title={translate('events.shifts.title')}
        style={styles.header}
      />
      {slots.length === 0 && (
        <ThemedText variant="bodyMedium" color="onSurfaceVariant">
          {translate('events.editor.noShifts')}
        </ThemedText>
      )}
      {slots.map((slot, index) => (
        <ShiftEditorCard
          key={index}
          number={index + 1}
          slot={slot}
          period={period}
          onChange={(changes) => replaceSlot(index, { ...slot, ...changes })}
          onRemove={() => replaceSlot(index)}
        />
      ))}
      <View style={styles.buttons}>
        <PillButton
          isSmall
          tone="tonal"
          icon="arrow-split-horizontal"
          label={translate('events.editor.split')}
          disabled={listShiftLengths(period).length === 0}
          onPress={askForShiftLength}
          style={styles.button}
        />
        <PillButton
          isSmall
          tone="neutral"
          icon="plus"
          label={translate('events.editor.addShift')}
          disabled={isPeriodInvalid || slots.length >= MAX_SLOT_COUNT}
          onPress={() =>
            field.onChange([...slots, buildNextSlot(period, slots)])
          }
          style={styles.button}
        />
      </View>
    </View>
  );
}

export default ShiftListField;
