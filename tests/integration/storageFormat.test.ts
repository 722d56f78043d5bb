import { createFakeAdapters } from '../../dev/adapters/fakeAdapters';
import { createMemoryStorage } from '../../dev/adapters/memoryStorage';
import { selectHeldOrders } from '../../src/store/selectors/heldOrderSelectors';
import { selectPrinterConfig } from '../../src/store/selectors/printerSelectors';
import { selectCashier } from '../../src/store/slices/authSlice';
import { selectCart } from '../../src/store/slices/cartsSlice';
import { selectPricingRules } from '../../src/store/slices/catalogSlice';
import { selectServerPairing } from '../../src/store/slices/pairingSlice';
import { selectPendingMovement, selectRegisterSession } from '../../src/store/slices/registerSlice';
import { findProductsByBarcode } from '../../src/store/thunks/catalogThunks';
import storageFormat1 from '../fixtures/storageFormat1.json';
import { launchRegister } from '../support/headlessRegister';
import { startTestStore } from '../support/testStore';

/** Launches on `fixture`, with its ports replaced by those of a server that never answers. */
async function launchOnFixture(fixture) {
  const { server, printer } = await startTestStore();
  server.addFault({ fault: { type: 'drop_request' }, count: Infinity });
  const entries = Object.entries(fixture.storage).map(([key, value]) => [
    key,
    value.replaceAll(':8080', `:${server.port}`).replaceAll(':9100', `:${printer.port}`),
  ]);
  const storage = createMemoryStorage(entries);
  const secureStorage = createMemoryStorage(Object.entries(fixture.secureStorage));
  return launchRegister({ adapters: createFakeAdapters({ storage, secureStorage }) });
}

describe.each([[1, storageFormat1]])('stored format %d', (_version, fixture) => {
  test('opens paired and signed in', async () => {
    const state = (await launchOnFixture(fixture)).getState();

    expect(selectServerPairing(state).storeName).toBe('Harbor Street Market');
    expect(selectCashier(state).name).toBe('Sam Rivera');
  });

  test('opens the register session with its unconfirmed cash movement', async () => {
    const state = (await launchOnFixture(fixture)).getState();

    expect(selectRegisterSession(state).openingFloat).toBe(10_000);
    expect(selectPendingMovement(state).request).toMatchObject({ type: 'cash_in', amount: 2000 });
  });

  test('opens the completed sale', async () => {
    const state = (await launchOnFixture(fixture)).getState();

    expect(selectCart(state)).toMatchObject({
      status: 'completed',
      isDrawerPulseSent: true,
      sale: { number: '1001', total: 1100, changeDue: 900 },
    });
  });

  test('opens the unsent and set-aside orders', async () => {
    const state = (await launchOnFixture(fixture)).getState();

    const orders = selectHeldOrders(state).map(order => [order.cart.label, order.state]);
    expect(orders.sort()).toEqual([
      ['Not confirmed', 'unconfirmed'],
      ['Partly paid', 'partly_paid'],
      ['Table 4', 'unsent'],
    ]);
  });

  test('opens the printer settings', async () => {
    const state = (await launchOnFixture(fixture)).getState();

    expect(selectPrinterConfig(state).paperWidthMm).toBe(58);
  });

  test('opens the catalog', async () => {
    const { dispatch, getState } = await launchOnFixture(fixture);

    expect(dispatch(findProductsByBarcode('412700113001'))[0].name).toBe('Crème Brûlée');
    expect(selectPricingRules(getState())[0].name).toBe('Member 10%');
  });
});
