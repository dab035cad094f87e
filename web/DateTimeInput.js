import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import moment from 'moment';
import GlyphIcon from '../src/components/Display/GlyphIcon';

const FORMATS_BY_MODE = {
  date: moment.HTML5_FMT.DATE,
  time: moment.HTML5_FMT.TIME,
};
const ICONS_BY_MODE = { date: 'calendar-blank-outline', time: 'clock-outline' };
// Excludes the years 0002, 0020 and 0202, which the input reports while 2027 is typed.
const DATE_RANGE = { min: '2000-01-01', max: '2100-12-31' };

const INPUT_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  border: 'none',
  background: 'none',
};

const styles = StyleSheet.create({
  field: { flex: 1, justifyContent: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', paddingRight: 11 },
  text: { flex: 1 },
});

/**
 * Shows `valueText`, and while it has focus the browser's own date or time input. It takes the props of
 * the phone's DateTimeInput.
 */
function DateTimeInput({
  mode,
  label,
  value,
  valueText,
  textStyle,
  isDark,
  onChange,
}) {
  const [isFocused, setIsFocused] = useState(false);
  // Holds incomplete text until the input loses focus.
  const [draft, setDraft] = useState(null);
  const format = FORMATS_BY_MODE[mode];

  function handleChange({ target }) {
    setDraft(target.value);
    if (target.value !== '' && target.validity.valid) {
      onChange(moment(target.value, format).toDate());
    }
  }

  function handleBlur() {
    setIsFocused(false);
    setDraft(null);
  }

  return (
    <View style={styles.field}>
      <View aria-hidden style={[styles.value, { opacity: isFocused ? 0 : 1 }]}>
        <Text numberOfLines={1} style={[textStyle, styles.text]}>
          {valueText}
        </Text>
        <GlyphIcon name={ICONS_BY_MODE[mode]} size={20} />
      </View>
      <input
        type={mode}
        aria-label={label}
        value={draft ?? (value ? moment(value).format(format) : '')}
        onChange={handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={{
          ...INPUT_STYLE,
          ...textStyle,
          opacity: isFocused ? 1 : 0,
          colorScheme: isDark ? 'dark' : 'light',
        }}
        {...(mode === 'date' && DATE_RANGE)}
      />
    </View>
  );
}

export default DateTimeInput;
