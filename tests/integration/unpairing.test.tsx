import { screen, waitFor } from '@testing-library/react-native';
import { MANAGER, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { addProduct } from '../../src/store/thunks/cart/cartThunks';
import { holdCart } from '../../src/store/thunks/heldOrders/holdThunks';
import { addTender } from '../../src/store/thunks/sale/tenderThunks';
import { renderApp } from '../support/renderApp';
import { openMenuItem, pressControl } from '../support/userActions';

describe('Unpair, with unfinished work', () => {
  async function renderUnpairDialog() {
    const app = await renderApp({
      login: MANAGER,
      async arrange({ dispatch }, { server }) {
        const fault = { type: 'drop_request' };
        server.addFault({ method: 'PUT', path: '/held-carts/:id', fault, count: Infinity });
        dispatch(addProduct(TEN_DOLLAR_PRODUCT.id));
        await dispatch(holdCart('Table 4'));
        dispatch(addProduct(TEN_DOLLAR_PRODUCT.id));
        dispatch(addTender({ method: 'card', amount: 500 }));
      },
    });
    await openMenuItem('Settings');
    await pressControl('Unpair this device');
    return app;
  }

  test('lists what would be lost', async () => {
    await renderUnpairDialog();

    expect(await screen.findByText('The cart, with 1 item')).toBeOnTheScreen();
    expect(screen.getByText('1 held order not yet sent')).toBeOnTheScreen();
    expect(screen.getByText('1 unconfirmed payment')).toBeOnTheScreen();
  });

  test('says that the open register stays open', async () => {
    await renderUnpairDialog();

    expect(
      await screen.findByText(/The register stays open until you pair again/),
    ).toBeOnTheScreen();
  });

  test('removes the token, the catalog and unsent holds from the device', async () => {
    const { adapters, server } = await renderUnpairDialog();
    const [{ token }] = server.listDevices();
    const storedValuesPattern = new RegExp(`${token}|Table 4|${TEN_DOLLAR_PRODUCT.name}`);
    const readStoredText = () =>
      [...adapters.storage.entries.values(), ...adapters.secureStorage.entries.values()].join();
    expect(readStoredText()).toMatch(storedValuesPattern);

    await pressControl('Unpair');

    await screen.findByText('Pair with your store');
    await waitFor(() => expect(readStoredText()).not.toMatch(storedValuesPattern));
  });

  test('keeps the cart when it is cancelled', async () => {
    await renderUnpairDialog();

    await pressControl('Cancel');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Pay $6.00, $5.00 paid' })).toBeOnTheScreen();
  });
});
