import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { createFakeAdapters } from '../../dev/adapters/fakeAdapters';
import { useProductSearch } from '../../src/hooks/catalog/useProductSearch';
import { ProductCacheContext } from '../../src/hooks/catalog/useProductSearcher';
import { createRuntime } from '../../src/store/createRuntime';
import { productsChanged, stockChanged } from '../../src/store/slices/productsSlice';
import { scanBarcode } from '../../src/store/thunks/scanning/scanThunks';
import { generateProducts } from '../support/catalogSteps';
import { addCleanup, TEST_CONFIG } from '../support/testStore';

async function renderSearch(productCount: number) {
  const { store, productCache, started, stopRuntime } = createRuntime(
    createFakeAdapters(),
    TEST_CONFIG,
  );
  addCleanup(stopRuntime);
  await started;
  store.dispatch(productsChanged({ products: generateProducts(productCount), removedIds: [] }));
  await productCache.getSession().searchIndexer.waitUntilIdle();
  const onRender = jest.fn(useProductSearch);
  const hook = renderHook(onRender, {
    initialProps: { query: '' },
    wrapper: ({ children }: PropsWithChildren) => (
      <Provider store={store}>
        <ProductCacheContext value={productCache}>{children}</ProductCacheContext>
      </Provider>
    ),
  });
  return { ...hook, store, onRender };
}

test('returns the first 60 matches', async () => {
  const { result } = await renderSearch(61);

  expect(result.current.productIds).toHaveLength(60);
  expect(result.current.hasMore).toBe(true);
});

test('reaches the last match by loading more', async () => {
  const { result } = await renderSearch(120);

  act(() => result.current.loadMore());

  expect(result.current.productIds).toHaveLength(120);
  expect(result.current.hasMore).toBe(false);
});

test('starts again from 60 matches for a new query', async () => {
  const { result, rerender } = await renderSearch(120);
  act(() => result.current.loadMore());

  rerender({ query: 'product' });

  expect(result.current.productIds).toHaveLength(60);
});

test('refreshes when a product is removed', async () => {
  const { result, store } = await renderSearch(2);

  store.dispatch(productsChanged({ products: [], removedIds: ['p1'] }));

  await waitFor(() => expect(result.current.productIds).toEqual(['p2']));
});

test('does not re-render for a stock event or a scan', async () => {
  const { store, onRender } = await renderSearch(2);

  act(() => {
    store.dispatch(stockChanged({ productId: 'p1', stockQty: 3, revision: 2 }));
    store.dispatch(scanBarcode('B1'));
  });

  expect(onRender).toHaveBeenCalledTimes(1);
});
