import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { CUSTOMER_WITH_140_POINTS, UNKNOWN_BARCODE } from '../../dev/fixtures';
import { renderSell, SEARCH_LABEL, TOTE_BARCODE } from '../support/sellSteps';
import { openMenuItem, pressControl, scanBarcode } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

async function renderScanner(options = {}) {
  const { adapters } = await renderSell(options);
  await pressControl('Scan with camera');
  await waitUntil(adapters.camera.isActive);
  return adapters;
}

async function renderScannerWithCamera(cameraFields) {
  const { adapters } = await renderSell();
  Object.assign(adapters.camera, cameraFields);
  await pressControl('Scan with camera');
  return adapters;
}

function changeAppState(appState: string): void {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  calls.filter(([type]) => type === 'change').forEach(([, listener]) => listener(appState));
}

test('a barcode that stays in view counts once', async () => {
  const { camera } = await renderScanner({ config: { cameraRepeatIntervalMs: 60_000 } });

  camera.showCodes([TOTE_BARCODE]);
  camera.showCodes([TOTE_BARCODE]);

  expect(await screen.findByLabelText('Quantity of Canvas Tote Bag, 1')).toBeOnTheScreen();
});

test('an unknown code offers a search on Sell', async () => {
  const { camera } = await renderScanner();
  camera.showCodes([UNKNOWN_BARCODE]);
  await pressControl('No product for barcode 036000291452');

  await pressControl(/^Search:/);

  expect(await screen.findByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
});

test('a card read from Customer returns there with its customer', async () => {
  const { adapters } = await renderSell();
  await pressControl('Customer');
  await pressControl('Scan with camera');
  await waitUntil(adapters.camera.isActive);

  adapters.camera.showCodes([CUSTOMER_WITH_140_POINTS.cardNumber]);

  expect(await screen.findByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
});

test('a receipt read from Recent sales opens its sale', async () => {
  const { adapters, server } = await renderSell();
  server.seedSales(3);
  await openMenuItem('Recent sales');
  await pressControl('Scan with camera');
  await waitUntil(adapters.camera.isActive);

  adapters.camera.showCodes(['1002']);

  expect(await screen.findByLabelText('Sale: #1002')).toBeOnTheScreen();
});

test('a hardware scan counts while the camera is open', async () => {
  await renderScanner();

  scanBarcode(TOTE_BARCODE);

  expect(await screen.findByLabelText('Done · 1 item $11.00')).toBeOnTheScreen();
});

test('the light button turns the torch on', async () => {
  const { camera } = await renderScanner();

  await pressControl('Turn light on');

  expect(camera.isTorchOn()).toBe(true);
});

test('the camera pauses in the background', async () => {
  const { camera } = await renderScanner();

  changeAppState('background');

  await waitFor(() => expect(camera.isActive()).toBe(false));
});

test('a denied permission leads to the system settings', async () => {
  await renderScannerWithCamera({ permission: 'denied' });

  await pressControl('Open settings');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the camera starts on return from the settings once it is allowed', async () => {
  const { camera } = await renderScannerWithCamera({ permission: 'denied' });
  await pressControl('Open settings');
  changeAppState('background');
  await screen.findByText('Camera access is off');

  camera.permission = 'granted';
  changeAppState('active');

  await waitFor(() => expect(camera.isActive()).toBe(true));
});

test('a device without a camera says so', async () => {
  await renderScannerWithCamera({ hasCamera: false });

  expect(await screen.findByText('No camera found')).toBeOnTheScreen();
});

test('only the product nearest the center is added', async () => {
  const { camera, sound } = await renderScanner();

  camera.showCodes([
    { value: '412700113001', is2D: false, distanceFromCenter: 0.3 },
    { value: TOTE_BARCODE, is2D: false, distanceFromCenter: 0.1 },
  ]);

  expect(await screen.findByLabelText('Done · 1 item $11.00')).toBeOnTheScreen();
  expect(sound.playedSounds).toEqual(['scan_success']);
});

test('the barcode and the GS1 QR code of one pack add it once', async () => {
  const { camera, sound } = await renderScanner({ config: { cameraRepeatIntervalMs: 60_000 } });
  const digitalLink = `https://id.gs1.org/01/${TOTE_BARCODE.padStart(14, '0')}`;

  camera.showCodes([TOTE_BARCODE]);
  camera.showCodes([{ value: digitalLink, is2D: true, distanceFromCenter: 0 }]);

  expect(await screen.findByLabelText('Done · 1 item $11.00')).toBeOnTheScreen();
  expect(sound.playedSounds).toEqual(['scan_success']);
});

describe('the camera stops before it unmounts', () => {
  test('on Done', async () => {
    const { camera } = await renderScanner();

    await pressControl('Done $0.00');

    await screen.findByLabelText('Scan with camera');
    expect(camera.wasUnmountedWhileActive).toBe(false);
  });

  test('after a fatal error', async () => {
    const { camera } = await renderScanner();

    camera.emitError('fatal');

    await screen.findByText('The camera stopped');
    expect(camera.wasUnmountedWhileActive).toBe(false);
  });

  test('when the sign-in expires', async () => {
    const { adapters, server } = await renderSell({ config: { catalogPollIntervalMs: 200 } });
    await pressControl('Scan with camera');
    await waitUntil(adapters.camera.isActive);

    server.addFault({
      method: 'GET',
      path: '/catalog',
      fault: { type: 'reject', status: 401, code: 'session_expired', message: 'Expired.' },
    });

    await screen.findByLabelText('Sign in');
    expect(adapters.camera.wasUnmountedWhileActive).toBe(false);
  });
});

test('scanning continues after a transient camera error', async () => {
  const { camera } = await renderScanner();
  act(() => camera.emitError('transient'));

  camera.showCodes([TOTE_BARCODE]);

  expect(await screen.findByLabelText('Done · 1 item $11.00')).toBeOnTheScreen();
});

test('the viewfinder says that another app uses the camera, until the camera starts', async () => {
  const { camera } = await renderScanner();
  camera.emitError('busy');
  await screen.findByText('Another app is using the camera');

  camera.emitStarted();

  expect(await screen.findByText('Hold a barcode inside the frame')).toBeOnTheScreen();
});

test('Try again restarts a camera that failed', async () => {
  const { camera } = await renderScanner();
  camera.emitError();

  await pressControl('Try again');

  await waitFor(() => expect(camera.isActive()).toBe(true));
});
