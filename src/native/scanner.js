import { Vibration } from 'react-native';
import CodeScannerView from './CodeScannerView';

const ADMITTED_PATTERN_MS = [0, 60];
const REFUSED_PATTERN_MS = [0, 200, 120, 200];

function signalResult(isAdmitted) {
  Vibration.vibrate(isAdmitted ? ADMITTED_PATTERN_MS : REFUSED_PATTERN_MS);
}

export default { View: CodeScannerView, signalResult };
