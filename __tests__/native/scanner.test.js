import { Platform, Vibration } from 'react-native';
import scanner from '../../src/native/scanner';

jest.mock('react-native-camera-kit', () => ({}));

/** An Android pattern has a delay and a duration per vibration, and an iOS pattern only the delay. */
function countVibrations(pattern) {
  return Platform.OS === 'android' ? pattern.length / 2 : pattern.length;
}

test.each([
  ['an admission', 1, true],
  ['a refusal', 2, false],
])('%s has %i vibrations', (_result, expectedCount, isAdmitted) => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});

  scanner.signalResult(isAdmitted);

  expect(countVibrations(vibrate.mock.lastCall[0])).toBe(expectedCount);
});
