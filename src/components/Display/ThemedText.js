import { Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FONTS } from '../../constants/typography';

/** Text in a typography `variant` and a theme `color`. `weight` is a key of FONTS. */
function ThemedText({
  variant = 'bodyLarge',
  color = 'onSurface',
  weight,
  style,
  ...props
}) {
  const { colors, fonts } = useTheme();
  return (
    <Text
      style={[
        fonts[variant],
        { color: colors[color] ?? color },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
      {...props}
    />
  );
}

export default ThemedText;
