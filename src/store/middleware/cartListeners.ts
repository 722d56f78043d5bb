import { isAnyOf } from '@reduxjs/toolkit';
import { UNCACHED } from '../../api/baseApi';
import { customersApi } from '../../api/customersApi';
import { selectRedeemedReward } from '../selectors/cartSelectors';
import {
  cartHeld,
  cartReplaced,
  cartStatusChanged,
  selectCart,
  selectPendingDeletions,
} from '../slices/cartsSlice';
import {
  catalogMetadataReceived,
  selectPricingRules,
  selectStoreProfile,
} from '../slices/catalogSlice';
import { syncHolds } from '../thunks/heldOrders/holdSyncThunks';
import { removeUnaffordableReward, removeWithdrawnReward } from '../thunks/customer/loyaltyThunks';
import { removeUnapprovedPrices } from '../thunks/cart/priceChangeThunks';
import { removeWithdrawnRules, reportPricingChanges } from '../thunks/cart/ruleThunks';
import type { StartAppListening } from '../types';

const { getCustomer } = customersApi.endpoints;

/** Keeps the active cart consistent with the server's rules, rewards and points, and sends holds. */
export function addCartListeners(startListening: StartAppListening): void {
  startListening({
    matcher: isAnyOf(catalogMetadataReceived, cartReplaced, cartStatusChanged),
    effect: (action, { dispatch, getState, getOriginalState }) => {
      if (selectCart(getState()).status === 'active' && selectStoreProfile(getState()) !== null) {
        dispatch(removeWithdrawnRules(selectPricingRules(getOriginalState())));
        dispatch(removeWithdrawnReward());
        dispatch(removeUnapprovedPrices());
        if (catalogMetadataReceived.match(action)) {
          dispatch(reportPricingChanges(getOriginalState()));
        }
      }
    },
  });

  // The points may have changed while the cart was held or submitting, and so may the reward's cost.
  startListening({
    predicate: (action, state, previousState) =>
      isAnyOf(cartReplaced, cartStatusChanged)(action) ||
      (catalogMetadataReceived.match(action) &&
        selectRedeemedReward(state)?.pointsCost !==
          selectRedeemedReward(previousState)?.pointsCost),
    effect: (_action, { dispatch, getState }) => {
      const { status, customerId } = selectCart(getState());
      if (status === 'active' && customerId) {
        dispatch(getCustomer.initiate(customerId, UNCACHED));
      }
    },
  });

  startListening({
    matcher: getCustomer.matchFulfilled,
    effect: (action, { dispatch }) => dispatch(removeUnaffordableReward(action.payload)),
  });

  startListening({
    predicate: (action, state) =>
      cartHeld.match(action) ||
      (cartReplaced.match(action) && selectPendingDeletions(state).length > 0),
    effect: async (_action, { dispatch }) => {
      await dispatch(syncHolds());
    },
  });
}
