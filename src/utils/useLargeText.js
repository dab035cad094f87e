import { useWindowDimensions } from 'react-native';
import { LARGE_TEXT_MAX_WIDTH } from '../constants/layout';

/** True when the system's text is so large for the window that a row must stack its parts. */
export function useLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LARGE_TEXT_MAX_WIDTH;
}
