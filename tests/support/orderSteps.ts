import { getProductByName } from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import { selectLocalHolds } from '../../src/store/slices/cartsSlice';
import { addProduct } from '../../src/store/thunks/cartThunks';
import { holdCart } from '../../src/store/thunks/holdThunks';
import { unwrapResult, type HeadlessRegister } from './headlessRegister';
import { waitUntil } from './waitUntil';

export const REJECTION_MESSAGE = 'The store server is in maintenance.';

/** Reaches Offline soon after the server stops. */
export const SHORT_OFFLINE_CONFIG = { offlineAfterMs: 2_000 };

/** Rejects every matching request with REJECTION_MESSAGE, until the faults are cleared. */
export function rejectRequests(server: FakeServer, method: string, path: string): void {
  const fault = { type: 'reject', status: 422, code: 'maintenance' } as const;
  server.addFault({
    method,
    path,
    count: Infinity,
    fault: { ...fault, message: REJECTION_MESSAGE },
  });
}

export function addProductsByName(register: HeadlessRegister, names: string[]): void {
  names.forEach(name => unwrapResult(register.dispatch(addProduct(getProductByName(name).id))));
}

/** Holds the current cart, and resolves once the server has acknowledged it. */
export async function holdOnServer(register: HeadlessRegister, label: string): Promise<void> {
  unwrapResult(await register.dispatch(holdCart(label)));
  await waitUntil(() => selectLocalHolds(register.getState()).length === 0);
}
