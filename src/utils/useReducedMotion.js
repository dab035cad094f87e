import { useAccessibilityStore } from '../stores/accessibility';

/** True when the system asks for reduced motion. */
export function useReducedMotion() {
  return useAccessibilityStore((state) => state.isMotionReduced);
}
