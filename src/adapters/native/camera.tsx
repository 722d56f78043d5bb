import type { ReactElement } from 'react';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import {
  Camera,
  getCameraDevice,
  useCameraDevices,
  useCodeScanner,
  type CameraDevice,
  type Code,
  type CodeScannerFrame,
  type CodeType,
} from 'react-native-vision-camera';
import type { DetectedCode } from '../../domain/scanning/cameraFilter';
import type { CameraAdapter, CameraErrorKind, CameraViewProps } from '../types';

const CODE_TYPES_2D: CodeType[] = ['qr', 'data-matrix', 'pdf-417', 'aztec'];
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
  ...CODE_TYPES_2D,
];

/** Keyed by string, because the library's types omit some codes that its native side sends. */
const ERROR_KINDS: Record<string, CameraErrorKind> = {
  // CameraX reopens the camera after these three.
  'device/camera-already-in-use': 'busy',
  'system/max-cameras-in-use': 'busy',
  'session/recoverable-error': 'transient',
  // One frame that ML Kit failed to analyse, or an iOS runtime error, which restarts the session.
  'unknown/unknown': 'transient',
  // The torch failed, on Android and on iOS.
  'device/flash-not-available': 'transient',
  'device/flash-unavailable': 'transient',
};

/**
 * Returns the size of the image in which code frames are measured. iOS scales them to `frame`.
 * Android measures them in the upright image, but reports the size of the unrotated buffer.
 */
function getImageSize(frame: CodeScannerFrame): CodeScannerFrame {
  const screen = Dimensions.get('screen');
  const isRotated = screen.height > screen.width !== frame.height > frame.width;
  return Platform.OS === 'android' && isRotated
    ? { width: frame.height, height: frame.width }
    : frame;
}

/** A code without a frame counts as centered, so that it can still be scanned. */
function getDistanceFromCenter({ frame }: Code, image: CodeScannerFrame): number {
  if (!frame) {
    return 0;
  }
  const offsetX = frame.x + (frame.width - image.width) / 2;
  const offsetY = frame.y + (frame.height - image.height) / 2;
  return Math.hypot(offsetX, offsetY) / Math.min(image.width, image.height);
}

function toDetectedCodes(codes: Code[], frame: CodeScannerFrame): DetectedCode[] {
  const image = getImageSize(frame);
  return codes
    .map(code => ({
      value: code.value ?? '',
      is2D: CODE_TYPES_2D.some(type => type === code.type),
      distanceFromCenter: getDistanceFromCenter(code, image),
    }))
    .filter(code => code.value !== '');
}

/** Prefers the back camera. Some countertop tablets have only a front or an external one. */
function findCameraDevice(devices: CameraDevice[]): CameraDevice | undefined {
  return getCameraDevice(devices, 'back') ?? devices[0];
}

function CameraView({
  isActive,
  isTorchOn,
  onCodesDetected,
  onStarted,
  onStopped,
  onError,
}: CameraViewProps): ReactElement | null {
  const device = findCameraDevice(useCameraDevices());
  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES,
    onCodeScanned(codes, frame) {
      const detectedCodes = toDetectedCodes(codes, frame);
      if (detectedCodes.length > 0) {
        onCodesDetected(detectedCodes);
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
      onStarted={onStarted}
      onStopped={onStopped}
      onError={error => onError(error, ERROR_KINDS[error.code] ?? 'fatal')}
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
