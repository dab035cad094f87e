import { useState } from 'react';
import moment from 'moment';

const FORMATS_BY_MODE = {
  date: moment.HTML5_FMT.DATE,
  time: moment.HTML5_FMT.TIME,
};
// Excludes the years 0002, 0020 and 0202, which the input reports while 2027 is typed.
const DATE_RANGE = { min: '2000-01-01', max: '2100-12-31' };

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  width: '100%',
  boxSizing: 'border-box',
  border: 'none',
  background: 'none',
};

/** The browser's own date or time input, with the props of the phone's DateTimeInput. */
function DateTimeInput({ mode, label, value, textStyle, isDark, onChange }) {
  // Holds incomplete text until the input loses focus.
  const [draft, setDraft] = useState(null);
  const format = FORMATS_BY_MODE[mode];

  function handleChange({ target }) {
    setDraft(target.value);
    if (target.value !== '' && target.validity.valid) {
      onChange(moment(target.value, format).toDate());
    }
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={draft ?? (value ? moment(value).format(format) : '')}
      onChange={handleChange}
      onBlur={() => setDraft(null)}
      style={{
        ...INPUT_STYLE,
        ...textStyle,
        colorScheme: isDark ? 'dark' : 'light',
      }}
      {...(mode === 'date' && DATE_RANGE)}
    />
  );
}

export default DateTimeInput;
