import { Appearance } from 'react-native';

/** Makes the keyboard, pickers and share sheet follow `colorScheme`: 'system', 'light' or 'dark'. */
function applyColorScheme(colorScheme) {
  Appearance.setColorScheme(
    colorScheme === 'system' ? 'unspecified' : colorScheme
  );
}

export default { applyColorScheme };
