import { fireEvent, render, screen } from '@testing-library/react-native';
import CodeScannerView from '../../src/native/CodeScannerView';

jest.mock('react-native-camera-kit', () => ({
  Camera: 'Camera',
  CameraType: { Back: 'back' },
}));

test('passes on the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<CodeScannerView onScan={onScan} />);

  fireEvent(screen.root, 'readCode', {
    nativeEvent: { codeStringValue: 'ticket', codeFormat: 'qr' },
  });

  expect(onScan).toHaveBeenCalledWith('ticket');
});

test('passes on empty text for a code that has none', () => {
  const onScan = jest.fn();
  render(<CodeScannerView onScan={onScan} />);

  fireEvent(screen.root, 'readCode', {
    nativeEvent: { codeStringValue: null, codeFormat: 'qr' },
  });

  expect(onScan).toHaveBeenCalledWith('');
});
