import { Platform, Vibration } from 'react-native';
import CodeScannerView from './CodeScannerView';

// Android alternates delays and durations. An iOS vibration lasts 400 ms, so each element is a delay.
const PATTERNS_MS = Platform.select({
  android: { admitted: [0, 60], refused: [0, 200, 120, 200] },
  ios: { admitted: [0], refused: [0, 600] },
});

/** Vibrates once for an admission and twice for a refusal. */
function signalResult(isAdmitted) {
  Vibration.vibrate(isAdmitted ? PATTERNS_MS.admitted : PATTERNS_MS.refused);
}

export default { View: CodeScannerView, signalResult };
