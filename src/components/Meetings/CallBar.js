import { useMeetingStore } from '../../stores/meeting';
import ActiveCallBar from './ActiveCallBar';

/** The minimized meeting, absent outside one. ScreenFrame gives it its own space on every screen. */
function CallBar({ isAboveTabBar }) {
  const isInCall = useMeetingStore((state) => state.call !== null);
  return isInCall ? <ActiveCallBar isAboveTabBar={isAboveTabBar} /> : null;
}

export default CallBar;
