import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from 'react-native-paper';

/** A decorative Material Design icon. `color` is a theme color name or a color value. */
function GlyphIcon({ name, size = 24, color = 'onSurfaceVariant', style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
      aria-hidden
    />
  );
}

export default GlyphIcon;
