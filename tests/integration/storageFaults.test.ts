import {
  selectAppStatus,
  selectIsWriteHealthy,
  selectLoadFailures,
} from '../../src/store/slices/appSlice';
import { selectCart } from '../../src/store/slices/cartsSlice';
import { discardUnreadableData } from '../../src/store/thunks/app/lifecycleThunks';
import { launchRegister, setUpRegister } from '../support/headlessRegister';
import { addTenDollarProduct, payExactCash } from '../support/registerActions';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

const CARTS_KEY = 'persist:carts';

async function setUpCart() {
  const testStore = await startTestStore();
  const register = await setUpRegister(testStore.server);
  addTenDollarProduct(register);
  return { ...testStore, register, storage: register.adapters.storage };
}

async function storeCartAndQuit() {
  const { register } = await setUpCart();
  await register.quit();
  return register.adapters;
}

describe.each([
  ['unreadable', 'a failed read', storage => storage.failReads(CARTS_KEY)],
  ['corrupt', 'truncated JSON', storage => storage.entries.set(CARTS_KEY, '{"current":"{')],
  ['corrupt', 'a wrong shape', storage => storage.entries.set(CARTS_KEY, '{"current":"7"}')],
  [
    'newer_version',
    'a newer format',
    storage => storage.entries.set(CARTS_KEY, '{"_persist":"{\\"version\\":99}"}'),
  ],
])('%s data, from %s', (reason, _cause, corruptStorage) => {
  test('stops the launch and names the slice', async () => {
    const adapters = await storeCartAndQuit();
    corruptStorage(adapters.storage);

    const { getState } = await launchRegister({ adapters });

    expect(selectLoadFailures(getState())).toEqual([{ name: 'carts', reason }]);
  });

  test('is never overwritten', async () => {
    const adapters = await storeCartAndQuit();
    corruptStorage(adapters.storage);
    const expectedEntries = new Map(adapters.storage.entries);

    await (await launchRegister({ adapters })).quit();

    expect(adapters.storage.entries).toEqual(expectedEntries);
  });
});

test('keeps a copy of corrupt data that the user discards', async () => {
  const adapters = await storeCartAndQuit();
  adapters.storage.entries.set(CARTS_KEY, '{"current":"{');
  const register = await launchRegister({ adapters });

  await register.dispatch(discardUnreadableData());

  expect([...adapters.storage.entries]).toContainEqual([
    expect.stringMatching(/^discarded:carts:/),
    '{"current":"{',
  ]);
});

test('stops the launch when the tokens cannot be read', async () => {
  const adapters = await storeCartAndQuit();
  adapters.secureStorage.failReads();

  const { getState } = await launchRegister({ adapters });

  expect(selectAppStatus(getState())).toBe('load_failed');
});

test('sends no sale that it could not store', async () => {
  const { server, register, storage } = await setUpCart();
  storage.failWrites(CARTS_KEY);

  const result = await payExactCash(register);

  expect(result.error.code).toBe('storage_failed');
  expect(server.listRequests().filter(({ path }) => path === '/sales')).toEqual([]);
});

test('writes what it could not write once storage recovers', async () => {
  const { register, storage } = await setUpCart();
  storage.failWrites(CARTS_KEY);
  addTenDollarProduct(register);
  await waitUntil(() => !selectIsWriteHealthy(register.getState()));

  storage.clearFaults();
  await register.quit();

  const { getState } = await launchRegister({ adapters: register.adapters });
  expect(selectCart(getState()).lines[0].qty).toBe(2);
});
