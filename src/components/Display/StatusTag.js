import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import GlyphIcon from './GlyphIcon';
import ThemedText from './ThemedText';

const styles = StyleSheet.create({
  tag: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    borderRadius: RADII.tag,
  },
  label: { flexShrink: 1 },
});

/** A small label. `tone` is a key of TONES. */
function StatusTag({ label, tone = 'tonal', icon, style }) {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }, style]}>
      {icon && <GlyphIcon name={icon} size={13} color={text} />}
      <ThemedText
        variant="labelMedium"
        color={text}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </View>
  );
}

export default StatusTag;
