import { act, fireEvent, render, screen } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import DateTimeInput from '../../src/native/DateTimeInput';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

const VALUE = new Date(2027, 3, 10, 19, 0);

function getPickerProps() {
  return DateTimePickerModal.mock.lastCall[0];
}

function openPicker() {
  const onChange = jest.fn();
  render(
    <DateTimeInput
      mode="time"
      label="Starts"
      value={VALUE}
      valueText="7:00 PM"
      onChange={onChange}
    />
  );
  fireEvent.press(screen.getByRole('button', { name: 'Starts' }));
  return onChange;
}

test('the picker opens at the current value', () => {
  openPicker();

  expect(getPickerProps()).toMatchObject({
    isVisible: true,
    mode: 'time',
    date: VALUE,
  });
});

test('confirming passes the picked date on and closes the picker', () => {
  const onChange = openPicker();
  const pickedDate = new Date(2027, 3, 10, 20, 30);

  act(() => getPickerProps().onConfirm(pickedDate));

  expect(onChange).toHaveBeenCalledWith(pickedDate);
  expect(getPickerProps().isVisible).toBe(false);
});

test('cancelling changes nothing', () => {
  const onChange = openPicker();

  act(() => getPickerProps().onCancel());

  expect(onChange).not.toHaveBeenCalled();
});
