import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import GlyphIcon from './GlyphIcon';

const styles = StyleSheet.create({
  tile: {
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/** An icon on a tinted rounded square. */
function IconTile({ icon, tone = 'tonal', size = 40, style }) {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors[fill] },
        style,
      ]}
    >
      <GlyphIcon name={icon} size={Math.round(size * 0.52)} color={text} />
    </View>
  );
}

export default IconTile;
