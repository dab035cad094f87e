import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { HOME_BUTTON_RISE, RADII } from '../../constants/layout';
import { translate } from '../../utils/translation';
import { useReducedMotion } from '../../utils/useReducedMotion';
import LogoMark from '../Brand/LogoMark';
import PressableSurface from '../Controls/PressableSurface';
import TabLabel from './TabLabel';

const RING_WIDTH = 5;
const CIRCLE_SIZE = 56;
const RING_SIZE = CIRCLE_SIZE + 2 * RING_WIDTH;

const styles = StyleSheet.create({
  button: { alignItems: 'center', paddingBottom: 4 },
  raised: { marginTop: -HOME_BUTTON_RISE - RING_WIDTH },
  ring: { padding: RING_WIDTH, borderRadius: RADII.pill, marginBottom: -3 },
  // Continues the bar's top border around the part of the ring above it.
  outlineClip: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: HOME_BUTTON_RISE + RING_WIDTH,
    overflow: 'hidden',
  },
  outline: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  railRing: { paddingBottom: 6 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/** The logo button, raised above the tab bar or at the top of the rail. */
function HomeTabButton({ isSelected, isOnRail, onPress }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const label = translate('tabs.Home');

  useEffect(() => () => scale.stopAnimation(), [scale]);

  function handlePress() {
    if (!isSelected && !isMotionReduced) {
      scale.setValue(1.08);
      Animated.spring(scale, {
        toValue: 1,
        damping: 14,
        stiffness: 220,
        useNativeDriver: true,
      }).start();
    }
    onPress();
  }

  return (
    <PressableSurface
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={handlePress}
      style={[styles.button, !isOnRail && styles.raised]}
    >
      <View
        style={
          isOnRail
            ? styles.railRing
            : [styles.ring, { backgroundColor: colors.surface }]
        }
      >
        {!isOnRail && (
          <View style={styles.outlineClip}>
            <View
              style={[styles.outline, { borderColor: colors.outlineVariant }]}
            />
          </View>
        )}
        <Animated.View
          style={[
            styles.circle,
            { backgroundColor: colors.homeButton, transform: [{ scale }] },
          ]}
        >
          <LogoMark size={34} />
        </Animated.View>
      </View>
      <TabLabel label={label} isSelected={isSelected} isOnRail={isOnRail} />
    </PressableSurface>
  );
}

export default HomeTabButton;
