import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectStoreProfile } from '../slices/catalogSlice';
import { selectProductById } from '../slices/productsSlice';
import type { RootState } from '../types';

/** The favorites that are for sale, in the store's order. The array changes only when they do. */
export const selectFavoriteProductIds = createSelector(
  [selectStoreProfile, (state: RootState) => state.products],
  (storeProfile, products): string[] =>
    [...new Set(storeProfile?.favoriteProductIds)].filter(
      id => selectProductById({ products }, id)?.active,
    ),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
