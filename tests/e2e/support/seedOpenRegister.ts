import { expect, type Page } from '@playwright/test';
import { createFakeAdapters, type FakeAdapters } from '../../../dev/adapters/fakeAdapters';
import { CASHIER, PAIRING_CODE, type Login } from '../../../dev/fixtures';
import { DATABASE_NAMES, OBJECT_STORE_NAME } from '../../../dev/preview/databases';
import type { FakeServer } from '../../../dev/server/fakeServer';
import { DEFAULT_CONFIG } from '../../../src/config';
import { createRuntime } from '../../../src/store/createRuntime';
import { selectCatalogSyncedAt } from '../../../src/store/slices/catalogSlice';
import { setForeground } from '../../../src/store/thunks/app/lifecycleThunks';
import { pairDevice } from '../../../src/store/thunks/app/pairingThunks';
import { signIn } from '../../../src/store/thunks/auth/authThunks';
import { addProduct } from '../../../src/store/thunks/cart/cartThunks';
import { syncCatalog } from '../../../src/store/thunks/catalog/catalogThunks';
import { openRegister } from '../../../src/store/thunks/register/openingThunks';

const SUCCESS = { ok: true };

export interface SeedOptions {
  login?: Login;
  /** Each id adds one unit to the cart. */
  cartProductIds?: string[];
}

/** Pairs, signs in and opens with a float of 100.00 in Node, and returns the device. */
async function setUpDevice(
  { host, port }: FakeServer,
  { login: { pin } = CASHIER, cartProductIds = [] }: SeedOptions,
): Promise<FakeAdapters> {
  const adapters = createFakeAdapters();
  const { store, started, stopRuntime } = createRuntime(adapters, DEFAULT_CONFIG);
  const { dispatch, getState } = store;
  await started;
  // The background has no event stream, which needs XMLHttpRequest.
  await dispatch(setForeground(false));

  const address = { protocol: 'http', host, port } as const;
  expect(await dispatch(pairDevice({ address, pairingCode: PAIRING_CODE }))).toMatchObject(SUCCESS);
  expect(await dispatch(signIn({ pin }))).toMatchObject(SUCCESS);
  expect(await dispatch(openRegister(10_000))).toMatchObject(SUCCESS);
  await dispatch(syncCatalog());
  await expect.poll(() => selectCatalogSyncedAt(getState()), { intervals: [5] }).not.toBeNull();
  cartProductIds.forEach(id => expect(dispatch(addProduct(id))).toMatchObject(SUCCESS));

  // Writes everything.
  await dispatch(setForeground(false));
  stopRuntime();
  return adapters;
}

/** Makes the page's first launch find the storage of an open register. A reload keeps its changes. */
export async function seedOpenRegister(
  page: Page,
  server: FakeServer,
  options: SeedOptions,
): Promise<void> {
  const adapters = await setUpDevice(server, options);
  const databases = (['storage', 'secureStorage'] as const).map(key => ({
    name: DATABASE_NAMES[key],
    entries: [...adapters[key].entries],
  }));
  await page.addInitScript(
    seed => {
      for (const { name, entries } of seed.databases) {
        const request = indexedDB.open(name);
        request.onupgradeneeded = () => {
          const objectStore = request.result.createObjectStore(seed.objectStoreName);
          entries.forEach(([key, value]) => objectStore.put(value, key));
        };
      }
    },
    { databases, objectStoreName: OBJECT_STORE_NAME },
  );
}
