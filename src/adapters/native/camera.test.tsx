import { render } from '@testing-library/react-native';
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
  jest.mocked(Camera).mockClear();
  jest.mocked(useCameraDevices).mockReturnValue(devices);
  render(
    <cameraAdapter.CameraView
      isActive
      isTorchOn={false}
      onCodesDetected={jest.fn()}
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
  jest.mocked(Camera.requestCameraPermission).mockClear();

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

test('reports the values of the decoded codes in a frame', () => {
  const onCodesDetected = jest.fn();
  const { codeScanner } = renderCameraView([BACK_CAMERA], { onCodesDetected });

  codeScanner.onCodeScanned([{ value: '4006381333931' }, { value: undefined }]);

  expect(onCodesDetected).toHaveBeenCalledWith(['4006381333931']);
});

test('ignores a frame in which no code was decoded', () => {
  const onCodesDetected = jest.fn();
  const { codeScanner } = renderCameraView([BACK_CAMERA], { onCodesDetected });

  codeScanner.onCodeScanned([{ value: undefined }]);

  expect(onCodesDetected).not.toHaveBeenCalled();
});

test('reports a camera error', () => {
  const onError = jest.fn();
  const cameraProps = renderCameraView([BACK_CAMERA], { onError });

  cameraProps.onError(new Error('Camera is in use'));

  expect(onError).toHaveBeenCalledTimes(1);
});
