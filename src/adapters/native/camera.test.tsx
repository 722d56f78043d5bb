import { render } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { Camera, useCameraDevices } from 'react-native-vision-camera';
import type { CameraViewProps } from '../types';
import { cameraAdapter } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: Object.assign(
    jest.fn(() => null),
    {
      getCameraPermissionStatus: jest.fn(),
      requestCameraPermission: jest.fn(),
      getAvailableCameraDevices: jest.fn(),
    },
  ),
  getCameraDevice: (devices: { position: string }[], position: string) =>
    devices.find(device => device.position === position),
  useCameraDevices: jest.fn(),
  useCodeScanner: (codeScanner: unknown) => codeScanner,
}));

const BACK_CAMERA = { position: 'back', hasTorch: true };
const FRONT_CAMERA = { position: 'front', hasTorch: false };

/** Returns the props that the library's Camera received, or undefined if it was not rendered. */
function renderCameraView(devices: object[], props: Partial<CameraViewProps> = {}) {
  jest.mocked(useCameraDevices).mockReturnValue(devices);
  render(
    <cameraAdapter.CameraView
      isActive
      isTorchOn={false}
      onCodesDetected={jest.fn()}
      onStarted={jest.fn()}
      onStopped={jest.fn()}
      onError={jest.fn()}
      {...props}
    />,
  );
  return jest.mocked(Camera).mock.lastCall?.[0];
}

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reports the permission result %s as %s', async (result, expectedResult) => {
  jest.mocked(Camera.getCameraPermissionStatus).mockReturnValue('denied');
  jest.mocked(Camera.requestCameraPermission).mockResolvedValue(result);

  expect(await cameraAdapter.requestPermission()).toBe(expectedResult);
});

test('does not request a permission that is already granted', async () => {
  jest.mocked(Camera.getCameraPermissionStatus).mockReturnValue('granted');

  const permission = await cameraAdapter.requestPermission();

  expect(permission).toBe('granted');
  expect(Camera.requestCameraPermission).not.toHaveBeenCalled();
});

test('reports the capabilities of the back camera', () => {
  jest.mocked(Camera.getAvailableCameraDevices).mockReturnValue([FRONT_CAMERA, BACK_CAMERA]);

  expect(cameraAdapter.getCapabilities()).toEqual({ hasTorch: true });
});

test('reports no capabilities without a camera', () => {
  jest.mocked(Camera.getAvailableCameraDevices).mockReturnValue([]);

  expect(cameraAdapter.getCapabilities()).toBeNull();
});

test('uses the front camera when there is no back camera', () => {
  expect(renderCameraView([FRONT_CAMERA]).device).toBe(FRONT_CAMERA);
});

test('renders nothing without a camera', () => {
  expect(renderCameraView([])).toBeUndefined();
});

test('pauses the camera while inactive', () => {
  expect(renderCameraView([BACK_CAMERA], { isActive: false }).isActive).toBe(false);
});

test('turns the torch on', () => {
  expect(renderCameraView([BACK_CAMERA], { isTorchOn: true }).torch).toBe('on');
});

test('keeps the torch off on a camera that has none', () => {
  expect(renderCameraView([FRONT_CAMERA], { isTorchOn: true }).torch).toBe('off');
});

describe('detected codes', () => {
  const SENSOR_FRAME = { width: 1280, height: 720 };

  function detectCodes(codes: object[]) {
    const onCodesDetected = jest.fn();
    const { codeScanner } = renderCameraView([BACK_CAMERA], { onCodesDetected });
    codeScanner.onCodeScanned(codes, SENSOR_FRAME);
    return onCodesDetected.mock.lastCall?.[0];
  }

  afterEach(() => jest.restoreAllMocks());

  test('reports the decoded codes of a frame', () => {
    const codes = detectCodes([
      { type: 'ean-13', value: '4006381333931' },
      { type: 'qr', value: 'https://example.com' },
      { type: 'qr', value: undefined },
    ]);

    expect(codes).toEqual([
      { value: '4006381333931', is2D: false, distanceFromCenter: 0 },
      { value: 'https://example.com', is2D: true, distanceFromCenter: 0 },
    ]);
  });

  test('ignores a frame in which no code was decoded', () => {
    expect(detectCodes([{ value: undefined }])).toBeUndefined();
  });

  test.each([
    ['ios', 'portrait', { width: 390, height: 844 }, { x: 720, y: 310 }],
    ['android', 'portrait', { width: 390, height: 844 }, { x: 440, y: 590 }],
    ['android', 'landscape', { width: 844, height: 390 }, { x: 720, y: 310 }],
  ])('measures the distance from the center on %s in %s', (os, _orientation, screen, origin) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(Dimensions, 'get').mockReturnValue(screen);

    const [code] = detectCodes([{ value: 'A', frame: { ...origin, width: 200, height: 100 } }]);

    expect(code.distanceFromCenter).toBe(0.25);
  });
});

test.each([
  ['session/recoverable-error', 'transient'],
  ['unknown/unknown', 'transient'],
  ['device/camera-already-in-use', 'busy'],
  ['device/fatal-error', 'fatal'],
])('reports the camera error %s as %s', (code, expectedKind) => {
  const onError = jest.fn();
  const cameraProps = renderCameraView([BACK_CAMERA], { onError });

  cameraProps.onError({ code });

  expect(onError).toHaveBeenCalledWith({ code }, expectedKind);
});
