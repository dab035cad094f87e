import { useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MaxFontScaleContext } from '../../context/fontScaleContext';

// Holds a long word at the default font scale.
const MIN_WIDTH = 96;

const styles = StyleSheet.create({ column: { flex: 1 } });

/** The text that fills a row. If the row wraps, large text pushes what follows it onto the next line. */
function TextColumn({ style, ...props }) {
  const { fontScale } = useWindowDimensions();
  const minWidth =
    MIN_WIDTH * Math.min(fontScale, useContext(MaxFontScaleContext));
  return <View style={[styles.column, { minWidth }, style]} {...props} />;
}

export default TextColumn;
