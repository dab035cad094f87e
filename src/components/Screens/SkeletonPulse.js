import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { translate } from '../../utils/translation';
import { useReducedMotion } from '../../utils/useReducedMotion';

const HALF_PERIOD_MS = 600;

/** Pulses the SkeletonBlocks inside it, and announces them as loading. */
function SkeletonPulse({ children, style }) {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const steps = [0.5, 1].map((toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: HALF_PERIOD_MS,
        useNativeDriver: true,
      })
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={[{ opacity }, style]}
    >
      {children}
    </Animated.View>
  );
}

export default SkeletonPulse;
