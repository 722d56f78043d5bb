import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getCameraDevice,
  useCameraDevices,
  useCodeScanner,
  type CameraDevice,
  type CodeType,
} from 'react-native-vision-camera';
import type { CameraAdapter, CameraViewProps } from '../types';

/** Omits itf-14 and gs1-data-bar, which throw on Android, and codabar, which needs iOS 15.4. */
const CODE_TYPES: CodeType[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'code-93',
  'itf',
  'qr',
  'data-matrix',
  'pdf-417',
  'aztec',
];

/** Prefers the back camera. Some countertop tablets have only a front or an external one. */
function findCameraDevice(devices: CameraDevice[]): CameraDevice | undefined {
  return getCameraDevice(devices, 'back') ?? devices[0];
}

function CameraView({
  isActive,
  isTorchOn,
  onCodesDetected,
  onError,
}: CameraViewProps): ReactElement | null {
  const device = findCameraDevice(useCameraDevices());
  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES,
    onCodeScanned(codes) {
      const values = codes.flatMap(code => (code.value ? [code.value] : []));
      if (values.length > 0) {
        onCodesDetected(values);
      }
    },
  });

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      torch={isTorchOn && device.hasTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      onError={onError}
    />
  );
}

export const cameraAdapter: CameraAdapter = {
  async requestPermission() {
    // On Android even a redundant request can pause the activity, which ends the event stream.
    // Only "granted" is conclusive: Android reports "denied" before the first request.
    if (Camera.getCameraPermissionStatus() === 'granted') {
      return 'granted';
    }
    const result = await Camera.requestCameraPermission();
    // iOS can also return "restricted".
    return result === 'granted' ? 'granted' : 'denied';
  },
  getCapabilities() {
    const device = findCameraDevice(Camera.getAvailableCameraDevices());
    return device ? { hasTorch: device.hasTorch } : null;
  },
  CameraView,
};
