import { View } from 'react-native';

/** A test scans with `fireEvent(screen.getByTestId('scanner'), 'scan', code)`. */
function FakeScannerView({ onScan }) {
  return <View testID="scanner" onScan={onScan} />;
}

export function createFakeConventionServices() {
  return { scanner: { View: FakeScannerView, signalResult: jest.fn() } };
}
