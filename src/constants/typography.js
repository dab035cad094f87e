import { StyleSheet } from 'react-native';

export const FONTS = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  display: 'BricolageGrotesque-Bold',
};

export const MAX_FONT_SCALE = 2;
// For app bars and other text that stays on screen while the content scrolls.
export const MAX_BAR_FONT_SCALE = 1.3;
// Headings start large, so they grow less, as the systems' own do.
export const MAX_FONT_SCALES_BY_VARIANT = {
  displaySmall: 1.2,
  headlineMedium: 1.3,
  headlineSmall: 1.4,
  titleLarge: 1.8,
};

// Each weight is its own family, so fontWeight stays normal.
function createVariant(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing, fontWeight: '400' };
}

// A browser compiles a style sheet once, but a plain style object on every render.
export const TEXT_VARIANTS = StyleSheet.create({
  default: { fontFamily: FONTS.regular, fontWeight: '400', letterSpacing: 0 },
  displaySmall: createVariant(FONTS.display, 36, 40, -0.8),
  headlineMedium: createVariant(FONTS.display, 28, 32, -0.5),
  headlineSmall: createVariant(FONTS.display, 24, 28, -0.4),
  titleLarge: createVariant(FONTS.display, 18, 24, -0.2),
  titleMedium: createVariant(FONTS.semiBold, 16, 22),
  titleSmall: createVariant(FONTS.semiBold, 15, 20),
  bodyLarge: createVariant(FONTS.regular, 15, 21),
  bodyMedium: createVariant(FONTS.regular, 14, 20),
  bodySmall: createVariant(FONTS.regular, 13, 18),
  labelLarge: createVariant(FONTS.semiBold, 14, 20),
  labelMedium: createVariant(FONTS.semiBold, 12, 16),
  labelSmall: {
    ...createVariant(FONTS.bold, 11, 14, 0.7),
    textTransform: 'uppercase',
  },
});
