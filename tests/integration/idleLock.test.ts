import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { inputReceived } from '../../src/store/slices/appSlice';
import { selectIsLocked } from '../../src/store/slices/authSlice';
import { selectCart } from '../../src/store/slices/cartsSlice';
import { addTender } from '../../src/store/thunks/sale/tenderThunks';
import { scanBarcode } from '../../src/store/thunks/scanning/scanThunks';
import {
  launchRegister,
  setUpRegister,
  unwrapResult,
  type HeadlessRegister,
} from '../support/headlessRegister';
import { addTenDollarProduct } from '../support/registerActions';
import { startTestStore } from '../support/testStore';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** No socket follows the fake clock, so no poll, retry or network timeout may elapse on it. */
const QUIET_CONFIG = {
  healthIntervalMs: HOUR_MS,
  healthTimeoutMs: HOUR_MS,
  offlineAfterMs: HOUR_MS,
  catalogPollIntervalMs: HOUR_MS,
  eventStreamIdleTimeoutMs: HOUR_MS,
  requestTimeoutMs: HOUR_MS,
  retryInitialDelayMs: HOUR_MS,
  retryMaxDelayMs: HOUR_MS,
};

afterEach(() => jest.useRealTimers());

/** An open register on a fake clock. */
async function setUpIdleRegister(idleLockSeconds?: number): Promise<HeadlessRegister> {
  const { server } = await startTestStore();
  server.updateStoreProfile({ idleLockSeconds });
  const register = await setUpRegister(server);
  await register.quit();

  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    advanceTimers: true,
  });
  return launchRegister({
    adapters: register.adapters,
    config: QUIET_CONFIG,
  });
}

function advanceMinutes(minuteCount: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);
}

test.each([
  { idleLockSeconds: undefined, minuteCount: 9, isLocked: false },
  { idleLockSeconds: undefined, minuteCount: 10, isLocked: true },
  { idleLockSeconds: 120, minuteCount: 2, isLocked: true },
  { idleLockSeconds: 0, minuteCount: 20, isLocked: false },
])(
  'with idleLockSeconds $idleLockSeconds, isLocked is $isLocked after $minuteCount minutes',
  async ({ idleLockSeconds, minuteCount, isLocked }) => {
    const register = await setUpIdleRegister(idleLockSeconds);

    await advanceMinutes(minuteCount);

    expect(selectIsLocked(register.getState())).toBe(isLocked);
  },
);

test('a scan restarts the idle time', async () => {
  const register = await setUpIdleRegister();
  await advanceMinutes(9);

  await register.dispatch(scanBarcode(TEN_DOLLAR_PRODUCT.sku));
  await advanceMinutes(9);

  expect(selectIsLocked(register.getState())).toBe(false);
});

test('an input changes no state, and so renders nothing', async () => {
  const register = await setUpIdleRegister();
  const previousState = register.getState();

  register.dispatch(inputReceived());

  expect(register.getState()).toBe(previousState);
});

test('locks a partly paid cart that was left on Sell, and keeps its tender', async () => {
  const register = await setUpIdleRegister();
  addTenDollarProduct(register);
  unwrapResult(register.dispatch(addTender({ method: 'card', amount: 500 })));

  await advanceMinutes(10);

  expect(selectIsLocked(register.getState())).toBe(true);
  expect(selectCart(register.getState()).tenders).toMatchObject([{ amount: 500 }]);
});

test('counts the idle time of an app that was killed in the background', async () => {
  const register = await setUpIdleRegister();
  await register.quit();
  await advanceMinutes(10);

  const relaunched = await launchRegister({ adapters: register.adapters, config: QUIET_CONFIG });

  expect(selectIsLocked(relaunched.getState())).toBe(true);
});
