import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

const styles = StyleSheet.create({
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
});

/** The base of everything tappable. It shrinks when pressed, or with `isRow` tints its background. */
function PressableSurface({ isRow, style, ...props }) {
  const { colors } = useTheme();

  function getStyle({ pressed, hovered }) {
    if (props.disabled) {
      return style;
    }
    if (isRow) {
      return [
        (pressed || hovered) && { backgroundColor: colors.highlight },
        style,
      ];
    }
    return [style, hovered && styles.hovered, pressed && styles.pressed];
  }

  return <Pressable role="button" style={getStyle} {...props} />;
}

export default PressableSurface;
