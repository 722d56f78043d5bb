import { createFakeAdapters, type FakeAdapters } from '../../dev/adapters/fakeAdapters';
import { CASHIER, PAIRING_CODE, type Login } from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import type { AppConfig } from '../../src/config';
import { createRuntime } from '../../src/store/createRuntime';
import { selectCatalogSyncedAt } from '../../src/store/slices/catalogSlice';
import { setForeground } from '../../src/store/thunks/app/lifecycleThunks';
import { pairDevice } from '../../src/store/thunks/app/pairingThunks';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import { openRegister } from '../../src/store/thunks/register/openingThunks';
import type { AppDispatch, RootState } from '../../src/store/types';
import type { Result } from '../../src/utils/result';
import { addCleanup, TEST_CONFIG } from './testStore';
import { waitUntil } from './waitUntil';

/** The real store, thunks, client and persistence of one device, without screens. */
export interface HeadlessRegister {
  adapters: FakeAdapters;
  dispatch: AppDispatch;
  getState(): RootState;
  /** Ends the process abruptly: whatever is not in storage yet is lost. */
  kill(): void;
  /** Sends the app to the background, which writes everything, then ends the process. */
  quit(): Promise<void>;
}

export interface RegisterOptions {
  /** Pass those of a stopped register to restart it. */
  adapters?: FakeAdapters;
  config?: Partial<AppConfig>;
  /** How far to go. Defaults to `open`. */
  stage?: 'unpaired' | 'paired' | 'signed_in' | 'open';
  login?: Login;
  /** Defaults to 100.00. */
  openingFloat?: number;
}

/** Returns the value of `result`, or throws its failure. */
export function unwrapResult<Value>(result: Result<Value>): Value {
  if (!result.ok) {
    throw new Error(`expected success, received ${result.error.code}: ${result.error.message}`);
  }
  return result.value;
}

/** Makes every later printer connection fail at once, which also ends a print job's retries. */
export function disableTcp({ tcp }: FakeAdapters): void {
  tcp.connect = () => {
    throw new Error('tcp.connect was called after disableTcp');
  };
}

/** Launches a register on whatever `adapters` have stored. */
export async function launchRegister({
  adapters = createFakeAdapters(),
  config,
}: Pick<RegisterOptions, 'adapters' | 'config'> = {}): Promise<HeadlessRegister> {
  const { store, started, stopRuntime } = createRuntime(adapters, { ...TEST_CONFIG, ...config });
  addCleanup(stopRuntime);
  // A print job outlives `stopRuntime`. Its retries would keep Jest running, and aim at a released port.
  addCleanup(() => disableTcp(adapters));
  await started;
  return {
    adapters,
    dispatch: store.dispatch,
    getState: store.getState,
    kill: stopRuntime,
    async quit() {
      await store.dispatch(setForeground(false));
      stopRuntime();
    },
  };
}

/** Launches a new register and takes it to `stage`, with the catalog synced. */
export async function setUpRegister(
  server: FakeServer,
  options: RegisterOptions = {},
): Promise<HeadlessRegister> {
  const { stage = 'open', login = CASHIER, openingFloat = 10_000 } = options;
  const register = await launchRegister(options);
  const { dispatch, getState } = register;
  if (stage !== 'unpaired') {
    const address = { protocol: 'http', host: server.host, port: server.port } as const;
    unwrapResult(await dispatch(pairDevice({ address, pairingCode: PAIRING_CODE })));
    await waitUntil(() => selectCatalogSyncedAt(getState()));
  }
  if (stage === 'signed_in' || stage === 'open') {
    unwrapResult(await dispatch(signIn({ pin: login.pin })));
  }
  if (stage === 'open') {
    unwrapResult(await dispatch(openRegister(openingFloat)));
  }
  return register;
}

/** Quits `register` and launches it with `config`, whose short timeouts could break the setup. */
export async function relaunchRegister(
  register: HeadlessRegister,
  config: Partial<AppConfig>,
): Promise<HeadlessRegister> {
  await register.quit();
  return launchRegister({ adapters: register.adapters, config });
}
