import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { useReducedMotion } from '../../utils/useReducedMotion';

const THUMB_TRAVEL = 18;
const DURATION_MS = 180;

const styles = StyleSheet.create({
  track: { width: 46, padding: 2, borderWidth: 2, borderRadius: RADII.pill },
  thumb: { width: 20, height: 20, borderRadius: RADII.pill },
});

/** The track and thumb of a switch. The pressable around it carries the role and state. */
function SwitchIcon({ isOn }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const targetOffset = isOn ? THUMB_TRAVEL : 0;
  const [offset] = useState(() => new Animated.Value(targetOffset));

  useEffect(() => {
    const animation = Animated.timing(offset, {
      toValue: targetOffset,
      duration: isMotionReduced ? 0 : DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [offset, targetOffset, isMotionReduced]);

  return (
    <View
      style={[
        styles.track,
        {
          backgroundColor: isOn ? colors.primary : colors.surfaceVariant,
          borderColor: isOn ? colors.primary : colors.outline,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.onPrimary : colors.outline,
            transform: [{ translateX: offset }],
          },
        ]}
      />
    </View>
  );
}

export default SwitchIcon;
