import { StyleSheet, View } from 'react-native';
import { translate } from '../../utils/translation';
import { useLargeText } from '../../utils/useLargeText';
import DateTimeBox from './DateTimeBox';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16, columnGap: 8 },
  date: { flex: 6 },
  time: { flex: 5 },
  stacked: { minWidth: '100%' },
});

/** The date and the time of one ISO timestamp, side by side. Other props go to both boxes. */
function DateTimeRow({ label, accessibleLabel = label, ...props }) {
  const stackedStyle = useLargeText() && styles.stacked;
  return (
    <View style={styles.row}>
      <DateTimeBox
        mode="date"
        label={label}
        accessibleLabel={translate('dateTime.dateOf', {
          label: accessibleLabel,
        })}
        style={[styles.date, stackedStyle]}
        {...props}
      />
      <DateTimeBox
        mode="time"
        label={translate('dateTime.time')}
        accessibleLabel={translate('dateTime.timeOf', {
          label: accessibleLabel,
        })}
        style={[styles.time, stackedStyle]}
        {...props}
      />
    </View>
  );
}

export default DateTimeRow;
