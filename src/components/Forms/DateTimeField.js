import { StyleSheet, View } from 'react-native';
import moment from 'moment';
import { useController } from 'react-hook-form';
import DateTimeBox from './DateTimeBox';
import DateTimeRow from './DateTimeRow';
import FieldMessage from './FieldMessage';

// Paper's outlined input reserves this space for its label.
const styles = StyleSheet.create({ field: { marginTop: 6 } });

/**
 * The field `name` of a `useApiForm` form, in the device's zone. It holds an ISO timestamp, or with
 * `mode="date"` a calendar day such as '2027-04-10'. `mode="time"` edits only a timestamp's time.
 *
 * `onChange(value, previousValue)` follows each change. `errorMessage` shows an error of the caller's.
 */
function DateTimeField({ form, name, label, mode, errorMessage, onChange }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const error = errorMessage ? { message: errorMessage } : fieldState.error;

  function changeValue(timestamp) {
    const value =
      mode === 'date' ? moment(timestamp).format('YYYY-MM-DD') : timestamp;
    field.onChange(value);
    onChange?.(value, field.value);
  }

  const inputProps = {
    label,
    value: field.value,
    hasError: Boolean(error),
    onChange: changeValue,
  };
  return (
    <View style={styles.field}>
      {mode ? (
        <DateTimeBox mode={mode} {...inputProps} />
      ) : (
        <DateTimeRow {...inputProps} />
      )}
      <FieldMessage error={error} />
    </View>
  );
}

export default DateTimeField;
