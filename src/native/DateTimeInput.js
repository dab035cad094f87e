import { useState } from 'react';
import { Keyboard, Pressable, StyleSheet, Text } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { translate } from '../utils/translation';

const styles = StyleSheet.create({
  trigger: { flex: 1, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});

/** Shows `valueText` and opens the platform's picker. `mode` is 'date' or 'time'; `value` is a Date or null. */
function DateTimeInput({
  mode,
  label,
  value,
  valueText,
  textStyle,
  isDark,
  onChange,
}) {
  // Fixed while the picker is open, because a new Date would reset the user's selection.
  const [initialDate, setInitialDate] = useState(null);

  function openPicker() {
    Keyboard.dismiss();
    setInitialDate(value ?? new Date());
  }

  function confirmDate(date) {
    setInitialDate(null);
    onChange(date);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={({ pressed }) => [styles.trigger, pressed && styles.pressed]}
      >
        <Text style={textStyle}>{valueText}</Text>
      </Pressable>
      <DateTimePickerModal
        isVisible={initialDate !== null}
        date={initialDate ?? undefined}
        mode={mode}
        isDarkModeEnabled={isDark}
        themeVariant={isDark ? 'dark' : 'light'}
        confirmTextIOS={translate('common.done')}
        cancelTextIOS={translate('common.cancel')}
        onConfirm={confirmDate}
        onCancel={() => setInitialDate(null)}
      />
    </>
  );
}

export default DateTimeInput;
