import { StyleSheet, View } from 'react-native';
import moment from 'moment';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { FONTS } from '../../constants/typography';
import { useServices } from '../../context/servicesContext';
import { formatDate, formatTime } from '../../utils/time';
import { translate } from '../../utils/translation';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  box: { minHeight: 52, borderWidth: 1, borderRadius: RADII.input },
  label: { position: 'absolute', top: -9, left: 11, paddingHorizontal: 4 },
});

function describeValue(mode, value) {
  if (!value) {
    return translate(`dateTime.choose.${mode}`);
  }
  return mode === 'date'
    ? `${moment(value).format('ddd')}, ${formatDate(value)}`
    : formatTime(value);
}

/** Returns `value` with only its date, or only its time of day, taken from `pickedDate`. */
function mergePickedDate(mode, value, pickedDate) {
  const current = value ? moment(value) : moment().startOf('hour');
  const picked = moment(pickedDate);
  const [day, time] = mode === 'date' ? [picked, current] : [current, picked];
  return moment([
    day.year(),
    day.month(),
    day.date(),
    time.hour(),
    time.minute(),
  ]).toISOString();
}

/** An outlined input for the 'date' or the 'time' part (`mode`) of the ISO timestamp `value`. */
function DateTimeBox({
  mode,
  label,
  accessibleLabel = label,
  value,
  hasError,
  onChange,
  style,
}) {
  const { DateTimeInput } = useServices();
  const { colors, dark } = useTheme();
  return (
    <View
      style={[
        styles.box,
        { borderColor: hasError ? colors.error : colors.outline },
        style,
      ]}
    >
      <DateTimeInput
        mode={mode}
        label={accessibleLabel}
        value={value ? moment(value).toDate() : null}
        valueText={describeValue(mode, value)}
        textStyle={{
          color: value ? colors.onSurface : colors.onSurfaceVariant,
          fontFamily: FONTS.regular,
          fontSize: 16,
          paddingLeft: 15,
          paddingRight: 8,
        }}
        isDark={dark}
        onChange={(date) => onChange(mergePickedDate(mode, value, date))}
      />
      <ThemedText
        aria-hidden
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        variant="labelMedium"
        weight="regular"
        color={hasError ? 'error' : 'onSurfaceVariant'}
        style={[styles.label, { backgroundColor: colors.surface }]}
      >
        {label}
      </ThemedText>
    </View>
  );
}

export default DateTimeBox;
