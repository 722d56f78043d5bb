import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_PRODUCT_COUNT } from '../../domain/catalog/product';
import { formatInteger } from '../../utils/formatCount';
import type { Locale } from '../../utils/locale';
import { storeDataCleared } from '../actions';
import type { RootState } from '../types';
import { selectCatalogSyncedAt, selectLocale } from './catalogSlice';
import { selectIsOffline } from './connectionSlice';

const WRITE_FAILURE_MESSAGE =
  'The catalog could not be saved on this device, so it may be incomplete offline. Free some storage space.';

const OFFLINE_MESSAGE = 'The register is offline. Products load when the store server is back.';

type CatalogSyncStatus = 'idle' | 'syncing' | 'synced' | 'failed';

interface SyncProgress {
  /** Products received since the last full sync started, not counting later changes. */
  receivedCount: number;
  /** Malformed products that the server still lists. */
  skippedCount: number;
  isOverLimit: boolean;
}

interface CatalogSyncState extends SyncProgress {
  status: CatalogSyncStatus;
  /** Whether a sync has completed since the launch. */
  hasSynced: boolean;
  /** Why the last sync failed. Kept during the next one, so that a message does not flicker. */
  syncFailureMessage: string | null;
  hasWriteFailed: boolean;

  /** True while search results may be incomplete. */
  isIndexing: boolean;
}

const initialState: CatalogSyncState = {
  status: 'idle',
  hasSynced: false,
  receivedCount: 0,
  skippedCount: 0,
  isOverLimit: false,
  syncFailureMessage: null,
  hasWriteFailed: false,

  isIndexing: false,
};

function describeProductLimit(locale: Locale): string {
  const limit = formatInteger(MAX_PRODUCT_COUNT, locale);
  return `The catalog has more than ${limit} products. This register holds only the first ${limit}.`;
}

const catalogSyncSlice = createSlice({
  name: 'catalogSync',
  initialState,
  reducers: {
    catalogSyncStarted(state) {
      state.status = 'syncing';
    },
    catalogSyncProgressed(state, { payload }: PayloadAction<SyncProgress>) {
      Object.assign(state, payload);
    },
    catalogSynced(state) {
      state.status = 'synced';
      state.hasSynced = true;
      state.syncFailureMessage = null;
    },
    catalogSyncFailed(state, { payload }: PayloadAction<string>) {
      state.status = 'failed';
      state.syncFailureMessage = payload;
    },
    catalogWriteHealthChanged(state, { payload: isHealthy }: PayloadAction<boolean>) {
      state.hasWriteFailed = !isHealthy;
    },
    searchIndexUpdated(state, { payload }: PayloadAction<{ isComplete: boolean }>) {
      state.isIndexing = !payload.isComplete;
    },
  },
  extraReducers: builder => {
    builder.addCase(storeDataCleared, () => initialState);
  },
  selectors: {
    selectCatalogSyncStatus: state => state.status,
    selectReceivedProductCount: state => state.receivedCount,
    selectSkippedProductCount: state => state.skippedCount,
    selectSyncProblem: (state, locale: Locale) =>
      state.syncFailureMessage ??
      (state.isOverLimit ? describeProductLimit(locale) : null) ??
      (state.hasWriteFailed ? WRITE_FAILURE_MESSAGE : null),

    selectHasCatalogWriteFailed: state => state.hasWriteFailed,
    selectIsIndexing: state => state.isIndexing,
  },
});

export const catalogSyncReducer = catalogSyncSlice.reducer;
export const {
  catalogSyncStarted,
  catalogSyncProgressed,
  catalogSynced,
  catalogSyncFailed,
  catalogWriteHealthChanged,
  searchIndexUpdated,
} = catalogSyncSlice.actions;
export const {
  selectCatalogSyncStatus,
  selectReceivedProductCount,
  selectSkippedProductCount,

  selectHasCatalogWriteFailed,
  selectIsIndexing,
} = catalogSyncSlice.selectors;

/** Whether every product is in memory. Until then, a missing product may still arrive. */
export function selectIsCatalogLoaded(state: RootState): boolean {
  return state.catalogSync.hasSynced || selectCatalogSyncedAt(state) !== null;
}

export function selectCatalogFailureMessage(state: RootState): string | null {
  // No sync starts while offline, so none fails either.
  const isFirstSyncBlocked = selectIsOffline(state) && !selectIsCatalogLoaded(state);
  return (
    catalogSyncSlice.selectors.selectSyncProblem(state, selectLocale(state)) ??
    (isFirstSyncBlocked ? OFFLINE_MESSAGE : null)
  );
}
