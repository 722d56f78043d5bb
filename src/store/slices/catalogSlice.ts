import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { LoyaltyReward } from '../../domain/customer/customer';
import type { PricingRule } from '../../domain/pricing/pricingRule';
import {
  getLocale,
  hasFeature,
  type Feature,
  type StoreProfile,
} from '../../domain/setup/storeProfile';
import { storeDataCleared } from '../actions';

/** Everything in the catalog but its products. */
interface CatalogState {
  pricingRules: PricingRule[];
  loyaltyRewards: LoyaltyReward[];
  /** Null until the first catalog page arrives. */
  storeProfile: StoreProfile | null;
  /** When a sync last completed, by the device clock. Null until the products of one are stored. */
  syncedAt: string | null;
}

type CatalogMetadata = Omit<CatalogState, 'syncedAt'>;

const initialState: CatalogState = {
  pricingRules: [],
  loyaltyRewards: [],
  storeProfile: null,
  syncedAt: null,
};

const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    catalogMetadataReceived(state, { payload }: PayloadAction<CatalogMetadata>): CatalogState {
      const { pricingRules, loyaltyRewards, storeProfile } = payload;
      // Every page repeats this data. Unchanged parts keep their identity, so nothing re-renders.
      return copyWithStructuralSharing(original(state), {
        pricingRules,
        loyaltyRewards,
        storeProfile,
        syncedAt: state.syncedAt,
      });
    },
    syncTimeRecorded(state, { payload }: PayloadAction<string>) {
      state.syncedAt = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(storeDataCleared, () => initialState);
  },
  selectors: {
    selectPricingRules: state => state.pricingRules,
    selectLoyaltyRewards: state => state.loyaltyRewards,
    selectStoreProfile: state => state.storeProfile,
    selectCatalogSyncedAt: state => state.syncedAt,
    selectLocale: createSelector([(state: CatalogState) => state.storeProfile], getLocale),
    selectHasFeature: (state, feature: Feature) => hasFeature(state.storeProfile, feature),
  },
});

export const catalogReducer = catalogSlice.reducer;
export const { catalogMetadataReceived, syncTimeRecorded } = catalogSlice.actions;
export const {
  selectPricingRules,
  selectLoyaltyRewards,
  selectStoreProfile,
  selectCatalogSyncedAt,
  selectLocale,
  selectHasFeature,
} = catalogSlice.selectors;
