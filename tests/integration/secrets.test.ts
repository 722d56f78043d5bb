import { createFakeAdapters } from '../../dev/adapters/fakeAdapters';
import {
  CASHIER,
  MANAGER,
  MANAGER_ONLY_RULE,
  PAIRING_CODE,
  TEN_DOLLAR_PRODUCT,
} from '../../dev/fixtures';
import { unpairDevice } from '../../src/store/thunks/app/pairingThunks';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import { applyRule } from '../../src/store/thunks/cart/ruleThunks';
import { launchRegister, setUpRegister, unwrapResult } from '../support/headlessRegister';
import {
  addTenDollarProduct,
  approveAsManager,
  pairWithServer,
  payExactCash,
} from '../support/registerActions';
import { startTestStore } from '../support/testStore';

function readTokens(adapters) {
  return JSON.parse(adapters.secureStorage.entries.get('tokens'));
}

/** Uses every kind of secret, through a failed request too, and returns a pattern for them all. */
async function runShiftWithSecrets(adapters) {
  // Another fixture product has a PLU that equals a test PIN.
  const { server } = await startTestStore({ products: [TEN_DOLLAR_PRODUCT] });
  const register = await setUpRegister(server, { adapters });
  const firstSessionToken = readTokens(adapters).sessionToken;
  const { username, password } = CASHIER;
  server.addFault({ path: '/sign-in', fault: { type: 'drop_request' } });
  await register.dispatch(signIn({ username, password }));
  unwrapResult(await register.dispatch(signIn({ username, password })));
  addTenDollarProduct(register);
  unwrapResult(await register.dispatch(approveAsManager(applyRule(MANAGER_ONLY_RULE))));
  unwrapResult(await payExactCash(register));
  const state = register.getState();
  await register.quit();

  const { deviceToken, sessionToken } = readTokens(adapters);
  const tokens = [deviceToken, firstSessionToken, sessionToken];
  // Quoted, because a few digits also occur inside barcodes and ids.
  const pins = [CASHIER.pin, MANAGER.pin, PAIRING_CODE].map(digits => `"${digits}"`);
  return { state, tokens, credentials: [...pins, password] };
}

function findSecrets(texts, secrets) {
  const text = texts.join('\n').replaceAll('\\', '');
  return secrets.filter(secret => text.includes(secret));
}

function recordWrites(storage) {
  const values = [];
  storage.onWrite((_key, value) => values.push(value));
  return values;
}

afterEach(() => jest.restoreAllMocks());

test('no token, PIN or password is ever written to key-value storage', async () => {
  const adapters = createFakeAdapters();
  const writtenValues = recordWrites(adapters.storage);

  const { tokens, credentials } = await runShiftWithSecrets(adapters);

  expect(findSecrets(writtenValues, [...tokens, ...credentials])).toEqual([]);
});

test('no PIN or password is ever written to secure storage', async () => {
  const adapters = createFakeAdapters();
  const writtenValues = recordWrites(adapters.secureStorage);

  const { credentials } = await runShiftWithSecrets(adapters);

  expect(findSecrets(writtenValues, credentials)).toEqual([]);
});

test('no token, PIN or password stays in the Redux state', async () => {
  const { state, tokens, credentials } = await runShiftWithSecrets(createFakeAdapters());

  expect(findSecrets([JSON.stringify(state)], [...tokens, ...credentials])).toEqual([]);
});

test('a shift logs nothing', async () => {
  const spies = ['debug', 'log', 'info', 'warn', 'error'].map(level => jest.spyOn(console, level));

  await runShiftWithSecrets(createFakeAdapters());

  expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
});

test("pairing with another server does not send it the first server's tokens", async () => {
  const register = await setUpRegister((await startTestStore()).server);
  const { server: otherServer } = await startTestStore();
  const { deviceToken, sessionToken } = readTokens(register.adapters);

  await pairWithServer(register, otherServer, { canClearData: true });

  const requests = JSON.stringify(otherServer.listRequests());
  expect(findSecrets([requests], [deviceToken, sessionToken])).toEqual([]);
});

test('unpairing removes the tokens from secure storage', async () => {
  const register = await setUpRegister((await startTestStore()).server);

  await register.dispatch(unpairDevice());

  expect(readTokens(register.adapters)).toMatchObject({ deviceToken: null, sessionToken: null });
});

test('discards tokens that outlived a reinstall', async () => {
  const register = await setUpRegister((await startTestStore()).server);
  await register.quit();
  const { secureStorage } = register.adapters;

  const { adapters } = await launchRegister({ adapters: createFakeAdapters({ secureStorage }) });

  expect(readTokens(adapters)).toMatchObject({ deviceToken: null, sessionToken: null });
});
