import { selectLoadFailures } from '../../src/store/slices/appSlice';
import { selectIsSaleUnprinted, selectLocalHolds } from '../../src/store/slices/cartsSlice';
import { offlineTimerElapsed } from '../../src/store/slices/connectionSlice';
import { holdCart } from '../../src/store/thunks/heldOrders/holdThunks';
import { startNewSale } from '../../src/store/thunks/sale/saleThunks';
import {
  launchRegister,
  relaunchRegister,
  setUpRegister,
  unwrapResult,
  type HeadlessRegister,
} from '../support/headlessRegister';
import { addTenDollarProduct, sellForCash } from '../support/registerActions';
import { startTestStore } from '../support/testStore';

function saveSlices({ dispatch }: HeadlessRegister): Promise<boolean> {
  return dispatch((_dispatch, _getState, { persistence }) => persistence.save());
}

/** Adds a line, and returns all that this writes for the `carts` slice. */
async function recordLineWrites(register: HeadlessRegister): Promise<string> {
  await saveSlices(register);
  let writtenText = '';
  register.adapters.storage.onWrite((key, value) => {
    writtenText += key.startsWith('persist:carts') ? (value ?? '') : '';
  });
  addTenDollarProduct(register);
  await saveSlices(register);
  return writtenText;
}

describe('with 5 unprinted sales', () => {
  async function sellWithoutPrinter() {
    const { server } = await startTestStore();
    server.updateStoreProfile({ defaultPrinter: null });
    const register = await setUpRegister(server);
    for (let saleCount = 0; saleCount < 5; saleCount++) {
      await sellForCash(register);
      register.dispatch(startNewSale());
    }
    return { register, firstSaleId: server.listSales()[0].id };
  }

  test('adding a line does not write them again', async () => {
    const { register, firstSaleId } = await sellWithoutPrinter();

    expect(await recordLineWrites(register)).not.toContain(firstSaleId);
  });

  test('a relaunch still knows that they are unprinted', async () => {
    const { register, firstSaleId } = await sellWithoutPrinter();

    const { getState } = await relaunchRegister(register, {});

    expect(selectIsSaleUnprinted(getState(), firstSaleId)).toBe(true);
  });
});

describe('with an unsent hold', () => {
  async function holdOffline(): Promise<HeadlessRegister> {
    const { server } = await startTestStore();
    const register = await setUpRegister(server, { config: { healthIntervalMs: 60_000 } });
    await server.stop();
    register.dispatch(offlineTimerElapsed());
    addTenDollarProduct(register);
    unwrapResult(await register.dispatch(holdCart()));
    return register;
  }

  test('adding a line does not write it again', async () => {
    const register = await holdOffline();
    const [{ cart }] = selectLocalHolds(register.getState());

    expect(await recordLineWrites(register)).not.toContain(cart.id);
  });

  test('the loss of its key stops the launch', async () => {
    const { adapters, quit } = await holdOffline();
    await quit();
    adapters.storage.entries.delete('persist:carts:holds:0');

    const { getState } = await launchRegister({ adapters });

    expect(selectLoadFailures(getState())).toEqual([{ name: 'carts', reason: 'corrupt' }]);
  });
});
