import { TextInput } from 'react-native';
import moment from 'moment';

const FORMATS_BY_MODE = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Takes typed text, so that a test sets it with `fillField('Starts, time', '19:00')`. */
export default function FakeDateTimeInput({
  mode,
  label,
  valueText,
  onChange,
}) {
  return (
    <TextInput
      aria-label={label}
      value={valueText}
      onChangeText={(text) =>
        onChange(moment(text, FORMATS_BY_MODE[mode], true).toDate())
      }
    />
  );
}
