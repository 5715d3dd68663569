import { QrCamera as DeviceQrCamera } from '@pinfolk/app/services/device/QrCamera';
import { prepareZXingModule } from 'barcode-detector';
import { useEffect, useRef } from 'react';
import { devUrl } from '../addresses';

// By default the decoder downloads its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: (fileName) => `${devUrl}/dev/qr-reader/${fileName}` } });

/** The device's QrCamera on a webcam. expo-camera's web scanner keeps its first callback, so `onCode` goes by ref. */
export function QrCamera({ onCode, ...cameraProps }) {
  const onCodeRef = useRef(onCode);
  useEffect(() => {
    onCodeRef.current = onCode;
  });
  return <DeviceQrCamera {...cameraProps} onCode={(text) => onCodeRef.current(text)} />;
}
