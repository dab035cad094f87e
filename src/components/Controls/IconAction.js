import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getHitSlop, RADII } from '../../constants/layout';
import CountBadge, { addCountToLabel } from '../Display/CountBadge';
import GlyphIcon from '../Display/GlyphIcon';
import PressableSurface from './PressableSurface';

const styles = StyleSheet.create({
  button: {
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -1, left: '57%' },
});

/** An icon button. `label` is what screen readers announce; `color` and `fill` are theme color names. */
function IconAction({
  icon,
  label,
  color = 'onSurface',
  fill,
  size = 44,
  iconSize = 24,
  badgeCount,
  badgeTone,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <PressableSurface
      isRow={!fill}
      aria-label={addCountToLabel(label, badgeCount)}
      hitSlop={getHitSlop(size)}
      style={[
        styles.button,
        { width: size, height: size },
        fill && { backgroundColor: colors[fill] },
        props.disabled && !fill && styles.disabled,
        style,
      ]}
      {...props}
    >
      <GlyphIcon name={icon} size={iconSize} color={color} />
      <CountBadge count={badgeCount} tone={badgeTone} style={styles.badge} />
    </PressableSurface>
  );
}

export default IconAction;
