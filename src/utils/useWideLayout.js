import { useWindowDimensions } from 'react-native';
import { WIDE_LAYOUT_MIN_WIDTH } from '../constants/layout';

/** True on laptops and large tablets, which show the rail instead of the tab bar. */
export function useWideLayout() {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
