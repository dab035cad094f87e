import { Appearance } from 'react-native';
import appearance from '../../src/native/appearance';

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('the color scheme %s is passed on as %s', (colorScheme, expected) => {
  const setColorScheme = jest
    .spyOn(Appearance, 'setColorScheme')
    .mockImplementation(() => {});

  appearance.applyColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
