import { getResult } from '../../../api/apiError';
import { UNTRACKED } from '../../../api/baseApi';
import { catalogApi } from '../../../api/catalogApi';
import {
  MAX_PRODUCT_COUNT,
  preferActiveProducts,
  type Product,
} from '../../../domain/catalog/product';
import type { SearchOptions } from '../../../domain/search/SearchIndex';
import { createFailure, SUCCESS, type Result } from '../../../utils/result';
import { applyCatalogPage } from '../../products/applyCatalogPage';
import type { CatalogSession } from '../../products/productCache';
import { createSyncState } from '../../products/syncState';
import {
  catalogSynced,
  catalogSyncFailed,
  catalogSyncStarted,
} from '../../slices/catalogSyncSlice';
import { selectProductById, selectProductCount } from '../../slices/productsSlice';
import type { AppThunk } from '../../types';

/** Ten times the pages of the largest catalog. The next sync continues from the last cursor. */
const MAX_PAGES_PER_SYNC = 2_000;

const SYNC_STALLED = createFailure(
  'sync_stalled',
  'The store server did not finish sending the catalog. The register will try again.',
);

function syncPages(session: CatalogSession): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { productCache }) => {
    const requestedCursors = new Set<string | undefined>();
    let hasRestarted = false;
    while (!session.signal.aborted) {
      const { cursor } = session.syncState;
      if (requestedCursors.has(cursor) || requestedCursors.size >= MAX_PAGES_PER_SYNC) {
        return SYNC_STALLED;
      }
      requestedCursors.add(cursor);
      session.recentStockChanges.clear();
      const request = catalogApi.endpoints.fetchCatalogPage.initiate({ cursor }, UNTRACKED);
      const result = await getResult(dispatch(request));
      if (result.ok) {
        if (result.value.hasMore) {
          // A page can fill the journal, so writing between pages would rewrite every shard many times.
          productCache.pauseWrites();
        }
        await dispatch(applyCatalogPage(session, result.value));
        if (!result.value.hasMore) {
          break;
        }
      } else if (result.error.code === 'cursor_expired' && !hasRestarted) {
        hasRestarted = true;
        requestedCursors.clear();
        session.syncState = createSyncState();
      } else {
        return result;
      }
    }
    return SUCCESS;
  };
}

function runSync(session: CatalogSession): AppThunk<Promise<void>> {
  return async (dispatch, getState, { productCache }) => {
    await productCache.load();
    if (session.signal.aborted) {
      return;
    }
    // Only a full sync returns the products omitted at `MAX_PRODUCT_COUNT`.
    const hasNewCapacity =
      session.syncState.isOverLimit && selectProductCount(getState()) < MAX_PRODUCT_COUNT;
    if (session.isFullSyncDue || hasNewCapacity) {
      session.isFullSyncDue = false;
      session.syncState = createSyncState();
      // Drops the stored cursor, so that a relaunch starts the full sync again.
      await productCache.flush();
    }
    dispatch(catalogSyncStarted());
    const result = await dispatch(syncPages(session));
    productCache.resumeWrites();
    await session.searchIndexer.waitUntilIdle();
    if (!session.signal.aborted) {
      dispatch(result.ok ? catalogSynced() : catalogSyncFailed(result.error.message));
    }
  };
}

/**
 * Fetches the changes since the last sync, or everything without a cursor. Syncs run one at a time,
 * with at most one waiting. A failure is reported through the `catalogSync` state.
 */
export function syncCatalog(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { productCache }) => {
    const session = productCache.getSession();
    return session.enqueueSync(() => dispatch(runSync(session)));
  };
}

/** Fetches every product again, which repairs a difference that no cursor shows. Selling continues. */
export function syncFullCatalog(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { productCache }) => {
    productCache.getSession().isFullSyncDue = true;
    return dispatch(syncCatalog());
  };
}

/** Returns every product, active or not, that a scanned code identifies. */
export function findProductsByBarcode(code: string): AppThunk<Product[]> {
  return (_dispatch, getState, { productCache }) =>
    productCache
      .getSession()
      .barcodeIndex.findProductIds(code)
      .flatMap(id => selectProductById(getState(), id) ?? []);
}

/** Returns the products for sale that have `plu`, or else one that is not for sale. */
export function findProductsByPlu(plu: string): AppThunk<Product[]> {
  return (_dispatch, getState, { productCache }) => {
    const ids = productCache.getSession().barcodeIndex.findProductIdsByPlu(plu);
    return preferActiveProducts(ids.flatMap(id => selectProductById(getState(), id) ?? []));
  };
}

/** Returns ranked product ids. */
export function searchProducts(options: SearchOptions): AppThunk<string[]> {
  return (_dispatch, _getState, { productCache }) => productCache.getSearcher().search(options);
}
