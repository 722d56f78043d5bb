import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { UNKNOWN_BARCODE } from '../../dev/fixtures';
import { goOffline } from '../support/goOffline';
import { renderSell, TOTE_BARCODE } from '../support/sellSteps';
import { scanBarcode } from '../support/userActions';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

test('announces the product and quantity of a scan', async () => {
  await renderSell({ cart: ['Canvas Tote Bag'] });

  scanBarcode(TOTE_BARCODE);

  expect(announce).toHaveBeenLastCalledWith('Canvas Tote Bag, quantity 2');
});

test('announces a scan that matches no product', async () => {
  await renderSell();

  scanBarcode(UNKNOWN_BARCODE);

  await waitFor(() => expect(announce).toHaveBeenCalledWith('No product for barcode 036000291452'));
});

test('announces that the register is offline', async () => {
  const { server } = await renderSell();

  await goOffline(server);

  await waitFor(() => expect(announce).toHaveBeenCalledWith('Offline'));
});

test('announces that the connection is back', async () => {
  const { server } = await renderSell();
  await screen.findByLabelText('Connection: Online');
  await server.stop();
  await screen.findByLabelText('Connection: Reconnecting');
  announce.mockClear();

  await server.start();

  await waitFor(() => expect(announce).toHaveBeenCalledWith('Online'));
});

test('announces that the device cannot save', async () => {
  const { adapters } = await renderSell();
  adapters.storage.failWrites();

  scanBarcode(TOTE_BARCODE);

  await waitFor(() => expect(announce).toHaveBeenCalledWith('This device cannot save'));
});
