import { createSelector } from '@reduxjs/toolkit';
import { heldCartsApi } from '../../api/heldCartsApi';
import type { HeldCart } from '../../domain/cart/cart';
import { hasPayment, toHeldCart, type LocalHold } from '../../domain/cart/localCart';
import { getHoldRevision } from '../../domain/cart/localHold';
import type { Cents } from '../../domain/money/money';
import { settleTenders } from '../../domain/payment/tender';
import { selectCashier } from '../slices/authSlice';
import { selectCart, selectLocalHolds, selectPendingDeletions } from '../slices/cartsSlice';
import { selectStoreProfile } from '../slices/catalogSlice';
import type { RootState } from '../types';
import { selectCartTotals } from './cartSelectors';

/** A row of Held Orders. */
export interface HeldOrder {
  cart: HeldCart;
  /**
   * `on_server`: any register can recall it. `unsent`: waiting for upload. `partly_paid`, `paid`
   * and `unconfirmed` are set aside: they stay on this device and cannot be deleted.
   */
  state: 'on_server' | 'unsent' | 'partly_paid' | 'paid' | 'unconfirmed';
  /** Whether recalling it needs the server. */
  needsServer: boolean;
}

function getHoldState(
  { cart, total }: LocalHold,
  cashRoundingIncrement?: Cents | null,
): HeldOrder['state'] {
  if (cart.status === 'submitting') {
    return 'unconfirmed';
  }
  if (!hasPayment(cart)) {
    return 'unsent';
  }
  return settleTenders(total, cart.tenders, cashRoundingIncrement).remaining > 0
    ? 'partly_paid'
    : 'paid';
}

const selectHeldCartList = heldCartsApi.endpoints.listHeldCarts.select();

/** The local holds and the last list from the server, newest first. */
export const selectHeldOrders = createSelector(
  [
    selectLocalHolds,
    selectPendingDeletions,
    (state: RootState) => selectCart(state).id,
    (state: RootState) => selectHeldCartList(state).data,
    (state: RootState) => selectStoreProfile(state)?.cashRoundingIncrement,
  ],
  (holds, pendingDeletions, currentCartId, serverList, cashRoundingIncrement): HeldOrder[] => {
    const localCarts = [...holds.map(hold => hold.cart), ...pendingDeletions];
    const localIds = new Set([currentCartId, ...localCarts.map(({ id }) => id)]);
    const localOrders = holds.map(hold => ({
      cart: toHeldCart(hold),
      state: getHoldState(hold, cashRoundingIncrement),
      needsServer: hold.uploadStarted,
    }));
    const serverOrders = (serverList ?? [])
      .filter(cart => !localIds.has(cart.id))
      .map((cart): HeldOrder => ({ cart, state: 'on_server', needsServer: true }));
    return [...localOrders, ...serverOrders].sort(
      (a, b) => Date.parse(b.cart.updatedAt) - Date.parse(a.cart.updatedAt),
    );
  },
);

/** The orders that this device has claimed, as their upload would return them to the server. */
export function selectRecalledOrders(state: RootState): HeldCart[] {
  const cart = selectCart(state);
  const heldCarts = selectLocalHolds(state)
    .filter(hold => hold.cart.claimedRevision !== null)
    .map(toHeldCart);
  if (
    cart.claimedRevision === null ||
    cart.status === 'completed' ||
    cart.status === 'already_sold'
  ) {
    return heldCarts;
  }
  const cashierName = selectCashier(state)?.name ?? '';
  const { total } = selectCartTotals(state);
  return [...heldCarts, { ...cart, revision: getHoldRevision(cart), cashierName, total }];
}
