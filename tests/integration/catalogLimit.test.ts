import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { selectCatalogFailureMessage } from '../../src/store/slices/catalogSyncSlice';
import { productsChanged, selectProductCount } from '../../src/store/slices/productsSlice';
import { syncCatalog } from '../../src/store/thunks/catalog/catalogThunks';
import { generateProducts, pairRegister, startCatalogServer } from '../support/catalogSteps';

test('a catalog of 200,000 products takes no other, and says so', async () => {
  const server = await startCatalogServer(0);
  const register = await pairRegister(server);
  register.dispatch(productsChanged({ products: generateProducts(200_000), removedIds: [] }));
  server.addProduct(TEN_DOLLAR_PRODUCT);

  await register.dispatch(syncCatalog());

  expect(selectProductCount(register.getState())).toBe(200_000);
  expect(selectCatalogFailureMessage(register.getState())).toBe(
    'The catalog has more than 200,000 products. This register holds only the first 200,000.',
  );
});
