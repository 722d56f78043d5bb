import type { FakeServer } from '../../dev/server/fakeServer';
import type { Product } from '../../src/domain/catalog/product';
import { findProductsByBarcode, syncCatalog } from '../../src/store/thunks/catalog/catalogThunks';
import { buildProduct } from './builders';
import { launchRegister, setUpRegister, type HeadlessRegister } from './headlessRegister';
import { startTestStore } from './testStore';

/** Product `n` has the id `p<n>` and the barcode `B<n>`, counting from 1. */
export function generateProducts(productCount: number): Product[] {
  return Array.from({ length: productCount }, (_, index) => index + 1).map(number =>
    buildProduct({
      id: `p${number}`,
      sku: `SKU-${number}`,
      barcode: [`B${number}`],
      name: `Product ${number}`,
    }),
  );
}

export async function startCatalogServer(productCount: number): Promise<FakeServer> {
  const { server } = await startTestStore({ products: generateProducts(productCount) });
  return server;
}

/** Pairs a register, and waits until no sync that pairing started is left. */
export async function pairRegister(server: FakeServer): Promise<HeadlessRegister> {
  const register = await setUpRegister(server, { stage: 'paired' });
  await register.dispatch(syncCatalog());
  return register;
}

/** Launches a register again on the storage of one that has quit, and waits for its full sync. */
export async function relaunchAndSync({ adapters }: HeadlessRegister): Promise<HeadlessRegister> {
  const register = await launchRegister({ adapters });
  await register.dispatch(syncCatalog());
  return register;
}

export function findProductIds(register: HeadlessRegister, code: string): string[] {
  return register.dispatch(findProductsByBarcode(code)).map(product => product.id);
}
