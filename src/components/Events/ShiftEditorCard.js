import { StyleSheet, View } from 'react-native';
import moment from 'moment';
import { zSlotFields } from '../../api/schemas.gen';
import { findPeriodError } from '../../utils/shifts';
import { describeError, translate } from '../../utils/translation';
import { useLargeText } from '../../utils/useLargeText';
import IconAction from '../Controls/IconAction';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';
import DateTimeBox from '../Forms/DateTimeBox';
import DateTimeRow from '../Forms/DateTimeRow';

const STEP_BUTTON_PROPS = { fill: 'surfaceVariant', size: 36, iconSize: 20 };

const styles = StyleSheet.create({
  card: { gap: 10, padding: 12, paddingTop: 18 },
  timeRow: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16, columnGap: 8 },
  timeColumn: { gap: 16 },
  time: { flex: 1 },
  stacked: { minWidth: '100%' },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  count: { flexShrink: 1, minWidth: 96, textAlign: 'center' },
  removeButton: { marginLeft: 'auto' },
});

/** One slot of the event form. It shows dates only when `period` spans more than one day. */
function ShiftEditorCard({ number, slot, period, onChange, onRemove }) {
  const isTextLarge = useLargeText();
  const errorCode = findPeriodError(slot, period);
  const isOneDay = [period.endsAt, slot.startsAt, slot.endsAt].every((time) =>
    moment(time).isSame(period.startsAt, 'day')
  );

  function renderTime(name, labelKey) {
    const props = {
      label: translate(`events.editor.${name}`),
      accessibleLabel: translate(`events.editor.${labelKey}`, { number }),
      value: slot[name],
      hasError: errorCode !== null,
      onChange: (value) => onChange({ [name]: value }),
    };
    return isOneDay ? (
      <DateTimeBox
        mode="time"
        style={[styles.time, isTextLarge && styles.stacked]}
        {...props}
      />
    ) : (
      <DateTimeRow {...props} />
    );
  }

  function renderStepButton(icon, labelKey, step) {
    const maxVolunteers = slot.maxVolunteers + step;
    const isAllowed =
      zSlotFields.shape.maxVolunteers.safeParse(maxVolunteers).success;
    return (
      <IconAction
        icon={icon}
        label={translate(`events.editor.${labelKey}`, { number })}
        color={isAllowed ? 'onSurface' : 'outline'}
        disabled={!isAllowed}
        onPress={() => onChange({ maxVolunteers })}
        {...STEP_BUTTON_PROPS}
      />
    );
  }

  return (
    <SurfaceCard isPadded={false} style={styles.card}>
      <View style={isOneDay ? styles.timeRow : styles.timeColumn}>
        {renderTime('startsAt', 'shiftStart')}
        {renderTime('endsAt', 'shiftEnd')}
      </View>
      {errorCode && (
        <ThemedText variant="bodySmall" color="error" aria-live="polite">
          {describeError({ code: errorCode })}
        </ThemedText>
      )}
      <View style={styles.controls}>
        {renderStepButton('minus', 'fewerVolunteers', -1)}
        <ThemedText
          variant="labelLarge"
          aria-live="polite"
          style={styles.count}
        >
          {translate('events.editor.volunteerCount', {
            count: slot.maxVolunteers,
          })}
        </ThemedText>
        {renderStepButton('plus', 'moreVolunteers', 1)}
        <IconAction
          icon="trash-can-outline"
          label={translate('events.editor.removeShift', { number })}
          color="onSurfaceVariant"
          size={36}
          iconSize={22}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </View>
    </SurfaceCard>
  );
}

export default ShiftEditorCard;
