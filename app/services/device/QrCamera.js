import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/**
 * The back camera's preview. It fills its parent, and requires the camera permission.
 * @param {object} props
 * @param {boolean} props.isTorchOn
 * @param {(text: string) => void} props.onCode Called repeatedly for as long as a QR code is in view.
 * @param {() => void} props.onError Called when the camera fails to start.
 */
export function QrCamera({ isTorchOn, onCode, onError }) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onCode(data ?? '')}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
