import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { StoreProfile } from '../../domain/setup/storeProfile';
import { selectStoreProfile } from '../slices/catalogSlice';
import { selectCatalogFailureMessage, selectIsCatalogLoaded } from '../slices/catalogSyncSlice';
import { selectServerPairing } from '../slices/pairingSlice';
import { selectProductById } from '../slices/productsSlice';
import type { RootState } from '../types';

export function selectStoreName(state: RootState): string {
  return selectStoreProfile(state)?.name ?? selectServerPairing(state)?.storeName ?? '';
}

/** The store profile, or just the store's name until the first catalog page arrives. */
export const selectReceiptProfile = createSelector(
  [selectStoreProfile, selectStoreName],
  (storeProfile, name): StoreProfile => storeProfile ?? { name },
);

/** The favorites that are for sale, in the store's order. The array changes only when they do. */
export const selectFavoriteProductIds = createSelector(
  [selectStoreProfile, (state: RootState) => state.products],
  (storeProfile, products): string[] =>
    [...new Set(storeProfile?.favoriteProductIds)].filter(
      id => selectProductById({ products }, id)?.active,
    ),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export function selectIsFirstSyncRunning(state: RootState): boolean {
  return !selectIsCatalogLoaded(state) && selectCatalogFailureMessage(state) === null;
}
