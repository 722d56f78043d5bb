import { createSelector } from '@reduxjs/toolkit';
import type { StoreProfile } from '../../domain/setup/storeProfile';
import { selectStoreProfile } from '../slices/catalogSlice';
import { selectServerPairing } from '../slices/pairingSlice';
import type { RootState } from '../types';

export function selectStoreName(state: RootState): string {
  return selectStoreProfile(state)?.name ?? selectServerPairing(state)?.storeName ?? '';
}

/** The store profile, or just the store's name until the first catalog page arrives. */
export const selectReceiptProfile = createSelector(
  [selectStoreProfile, selectStoreName],
  (storeProfile, name): StoreProfile => storeProfile ?? { name },
);
