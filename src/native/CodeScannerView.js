import { StyleSheet } from 'react-native';
import { Camera, CameraType } from 'react-native-camera-kit';

const BARCODE_TYPES = ['qr'];
const SCAN_INTERVAL_MS = 500;

/** Fills its parent with the camera, and calls `onScan` with the text of each QR code in view. */
function CodeScannerView({ isTorchOn, onScan }) {
  return (
    <Camera
      cameraType={CameraType.Back}
      scanBarcode
      allowedBarcodeTypes={BARCODE_TYPES}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      torchMode={isTorchOn ? 'on' : 'off'}
      resizeMode="cover"
      // Android reports null for a QR code that holds binary data.
      onReadCode={(event) => onScan(event.nativeEvent.codeStringValue ?? '')}
      style={StyleSheet.absoluteFill}
    />
  );
}

export default CodeScannerView;
