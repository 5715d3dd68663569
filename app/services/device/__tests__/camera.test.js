import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { cameraPermission } from '../cameraPermission';
import { QrCamera } from '../QrCamera';

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

const getCameraProps = () => screen.UNSAFE_getByType(CameraView).props;

test('QrCamera scans QR codes with the back camera and the requested torch state', () => {
  render(<QrCamera isTorchOn />);
  expect(getCameraProps()).toMatchObject({
    facing: 'back',
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

test.each([
  ['abc.def', 'abc.def'],
  [null, ''],
])('QrCamera reports scanned data %p as %p', (data, expected) => {
  const onCode = jest.fn();
  render(<QrCamera onCode={onCode} />);
  getCameraProps().onBarcodeScanned({ type: 'qr', data });
  expect(onCode).toHaveBeenCalledWith(expected);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the permission response %j has the status %s', async (response, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);
  expect([await cameraPermission.getStatus(), await cameraPermission.requestAccess()]).toEqual([expected, expected]);
});
