import { useContext } from 'react';
import { PixelRatio, StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FONTS, MAX_FONT_SCALES_BY_VARIANT } from '../../constants/typography';
import { MaxFontScaleContext } from '../../context/fontScaleContext';

const weightStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(FONTS).map(([weight, fontFamily]) => [
      weight,
      { fontFamily },
    ])
  )
);

function scaleLineCount(lineCount, maxFontScale) {
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale);
  return Math.round(lineCount * Math.max(1, fontScale));
}

/**
 * Text in a typography `variant` and a theme `color`. `weight` is a key of FONTS. `numberOfLines` grows
 * with the font scale, so that large text loses no more words than normal text.
 */
function ThemedText({
  variant = 'bodyLarge',
  color = 'onSurface',
  weight,
  numberOfLines,
  maxFontSizeMultiplier = MAX_FONT_SCALES_BY_VARIANT[variant] ?? Infinity,
  style,
  ...props
}) {
  const { colors, fonts } = useTheme();
  const maxFontScale = Math.min(
    maxFontSizeMultiplier,
    useContext(MaxFontScaleContext)
  );
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      numberOfLines={
        numberOfLines && scaleLineCount(numberOfLines, maxFontScale)
      }
      style={[
        fonts[variant],
        { color: colors[color] ?? color },
        weightStyles[weight],
        style,
      ]}
      {...props}
    />
  );
}

export default ThemedText;
