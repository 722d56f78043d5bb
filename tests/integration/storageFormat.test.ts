import { createFakeAdapters } from '../../dev/adapters/fakeAdapters';
import { createMemoryStorage } from '../../dev/adapters/memoryStorage';
import { selectSettlement } from '../../src/store/selectors/cartSelectors';
import { selectHeldOrders } from '../../src/store/selectors/heldOrderSelectors';
import { selectPrinterSettings } from '../../src/store/selectors/printerSelectors';
import { selectFailedScans } from '../../src/store/selectors/scanSelectors';
import { selectCashier } from '../../src/store/slices/authSlice';
import { selectCart, selectLocalHolds } from '../../src/store/slices/cartsSlice';
import { selectPricingRules } from '../../src/store/slices/catalogSlice';
import { selectServerPairing } from '../../src/store/slices/pairingSlice';
import { selectLocalRefund } from '../../src/store/slices/refundSlice';
import {
  selectIsCloseUnconfirmed,
  selectPendingMovement,
  selectRegisterSession,
} from '../../src/store/slices/registerSlice';
import { resendMovement } from '../../src/store/thunks/register/cashMovementThunks';
import { findProductsByBarcode } from '../../src/store/thunks/catalog/catalogThunks';
import { resendSale } from '../../src/store/thunks/sale/saleThunks';
import storageFormat1 from '../fixtures/storageFormat1.json';
import storageFormat1Closing from '../fixtures/storageFormat1Closing.json';
import storageFormat1Pending from '../fixtures/storageFormat1Pending.json';
import storageFormat2 from '../fixtures/storageFormat2.json';
import { launchRegister, relaunchRegister } from '../support/headlessRegister';
import { startTestStore } from '../support/testStore';

/** Launches on `fixture`, with its ports and serverId replaced by those of a server that never answers. */
async function launchOnFixture(fixture) {
  const { server, printer } = await startTestStore();
  server.addFault({ fault: { type: 'drop_request' }, count: Infinity });
  const { serverId } = JSON.parse(JSON.parse(fixture.storage['persist:pairing']).server);
  const entries = Object.entries(fixture.storage).map(([key, value]) => [
    key,
    value
      .replaceAll(serverId, server.serverId)
      .replaceAll(':8080', `:${server.port}`)
      .replaceAll(':9100', `:${printer.port}`),
  ]);
  const storage = createMemoryStorage(entries);
  const secureStorage = createMemoryStorage(Object.entries(fixture.secureStorage));
  const adapters = createFakeAdapters({ storage, secureStorage });
  return { ...(await launchRegister({ adapters })), server };
}

describe('stored format 1', () => {
  test('opens paired and signed in', async () => {
    const state = (await launchOnFixture(storageFormat1)).getState();

    expect(selectServerPairing(state).storeName).toBe('Harbor Street Market');
    expect(selectCashier(state).name).toBe('Sam Rivera');
  });

  test('opens the register session with its unconfirmed cash movement', async () => {
    const state = (await launchOnFixture(storageFormat1)).getState();

    expect(selectRegisterSession(state).openingFloat).toBe(10_000);
    expect(selectPendingMovement(state).request).toMatchObject({ type: 'cash_in', amount: 2000 });
  });

  test('opens the completed sale', async () => {
    const state = (await launchOnFixture(storageFormat1)).getState();

    expect(selectCart(state)).toMatchObject({
      status: 'completed',
      drawerPulse: 'assumed',
      sale: { number: '1001', total: 1100, changeDue: 900 },
    });
  });

  test('opens the unsent and set-aside orders', async () => {
    const state = (await launchOnFixture(storageFormat1)).getState();

    const orders = selectHeldOrders(state).map(order => [order.cart.label, order.state]);
    expect(orders.sort()).toEqual([
      ['Not confirmed', 'unconfirmed'],
      ['Partly paid', 'partly_paid'],
      ['Table 4', 'unsent'],
    ]);
  });

  test('opens the printer settings', async () => {
    const state = (await launchOnFixture(storageFormat1)).getState();

    expect(selectPrinterSettings(state)).toMatchObject({
      paperWidthMm: 58,
      columnCount: 32,
      make: 'epson',
      receiptPrinting: 'always',
    });
  });

  test('opens the catalog', async () => {
    const { dispatch, getState } = await launchOnFixture(storageFormat1);

    expect(dispatch(findProductsByBarcode('412700113001'))[0].name).toBe('Crème Brûlée');
    expect(selectPricingRules(getState())[0].name).toBe('Member 10%');
  });
});

describe('unfinished work in stored format 1', () => {
  function readStoredField(sliceName, field) {
    return JSON.parse(JSON.parse(storageFormat1Pending.storage[`persist:${sliceName}`])[field]);
  }

  /** The app sends nothing else until a health check has returned the paired serverId. */
  function answerOnlyHealthChecks(server) {
    server.clearFaults();
    server.addFault({ path: /^(?!\/health)/, fault: { type: 'drop_request' }, count: Infinity });
  }

  function findRequestBody(server, route) {
    return server.listRequests().find(request => request.route === route)?.body;
  }

  test('opens an unconfirmed split payment with its tenders', async () => {
    const state = (await launchOnFixture(storageFormat1Pending)).getState();

    expect(selectCart(state).status).toBe('submitting');
    expect(selectSettlement(state)).toMatchObject({
      changeDue: 1020,
      tenders: [
        { method: 'card', amount: 1000, reference: '004417' },
        { method: 'cash', amount: 980 },
      ],
    });
  });

  test('resends the stored sale request unchanged', async () => {
    const { dispatch, server } = await launchOnFixture(storageFormat1Pending);
    answerOnlyHealthChecks(server);

    await dispatch(resendSale());

    expect(JSON.stringify(findRequestBody(server, '/sales'))).toBe(
      JSON.stringify(readStoredField('carts', 'current').request),
    );
  });

  test('resends the stored cash movement unchanged', async () => {
    const { dispatch, server } = await launchOnFixture(storageFormat1Pending);
    answerOnlyHealthChecks(server);

    await dispatch(resendMovement());

    expect(JSON.stringify(findRequestBody(server, '/cash-movements/:id'))).toBe(
      JSON.stringify(readStoredField('register', 'pendingMovement').request),
    );
  });

  test('gives the lines of an unsent hold ids, and keeps a declined price on its line', async () => {
    const state = (await launchOnFixture(storageFormat1Pending)).getState();

    expect(selectLocalHolds(state)[0].cart.lines).toMatchObject([
      { id: 'line-1', nameSnapshot: 'Sourdough Loaf', unitPrice: 650 },
      { id: 'line-2', unitPrice: 1000, declinedPrice: { unitPrice: 1200, taxRate: 0.1 } },
    ]);
  });

  test('opens again after it was migrated and written', async () => {
    const register = await launchOnFixture(storageFormat1Pending);
    const expectedCart = selectCart(register.getState());

    const { getState } = await relaunchRegister(register, {});

    expect(selectCart(getState())).toEqual(expectedCart);
  });

  test('opens an unconfirmed close', async () => {
    const state = (await launchOnFixture(storageFormat1Closing)).getState();

    expect(selectIsCloseUnconfirmed(state)).toBe(true);
  });
});

describe('stored format 2', () => {
  test('opens a cart with every kind of line, its note and its age check', async () => {
    const state = (await launchOnFixture(storageFormat2)).getState();

    expect(selectCart(state)).toMatchObject({ note: 'Pickup at 5', checkedAge: 21 });
    expect(
      selectCart(state)
        .lines.flatMap(line => Object.keys(line.details ?? {}))
        .sort(),
    ).toEqual([
      'depositForLineId',
      'labelCode',
      'labelCode',
      'openPrice',
      'priceChange',
      'weight',
      'weight',
    ]);
  });

  test('opens a scan that was not added', async () => {
    const state = (await launchOnFixture(storageFormat2)).getState();

    expect(selectFailedScans(state)).toMatchObject([{ barcode: '036000291452' }]);
  });

  test('opens an unconfirmed refund', async () => {
    const state = (await launchOnFixture(storageFormat2)).getState();

    expect(selectLocalRefund(state).status).toBe('submitting');
  });

  test('opens the catalog', async () => {
    const { dispatch } = await launchOnFixture(storageFormat2);

    expect(dispatch(findProductsByBarcode('412700112097'))[0].name).toBe('Canvas Tote Bag');
  });
});
