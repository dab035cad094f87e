import { useColorScheme } from 'react-native';
import { DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from '../constants/colors';
import { TEXT_VARIANTS } from '../constants/typography';
import { useAppearanceStore } from '../stores/appearance';

/** Returns one object that serves as both the Paper theme and the navigation theme. */
function createTheme(baseTheme, colors) {
  const { surface } = colors;
  return {
    ...baseTheme,
    fonts: { ...DefaultTheme.fonts, ...baseTheme.fonts, ...TEXT_VARIANTS },
    colors: {
      ...baseTheme.colors,
      ...colors,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
      card: surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.primary,
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);

/** Follows the system unless the member chose a color scheme in Settings. */
export function useSelectedTheme() {
  const systemScheme = useColorScheme();
  const chosenScheme = useAppearanceStore((state) => state.colorScheme);
  const scheme = chosenScheme === 'system' ? systemScheme : chosenScheme;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
