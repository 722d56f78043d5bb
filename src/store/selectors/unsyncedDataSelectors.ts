import { createSelector } from '@reduxjs/toolkit';
import { hasPayment } from '../../domain/cart/localCart';
import { formatCount } from '../../utils/formatCount';
import { selectQueuedEvents } from '../slices/auditSlice';
import { selectIsManager } from '../slices/authSlice';
import { selectCart, selectLocalHolds } from '../slices/cartsSlice';
import { selectLocale } from '../slices/catalogSlice';
import { selectLocalRefund } from '../slices/refundSlice';
import { selectPendingMovement, selectUnprintedReports } from '../slices/registerSlice';
import type { RootState } from '../types';
import { selectItemCount } from './cartSelectors';

/** The float is on the server with its register session, so that event is no loss. */
function selectUnsentEventCount(state: RootState): number {
  return selectQueuedEvents(state).filter(({ type }) => type !== 'float_counted').length;
}

/** Describes the unfinished work that clearing the store's data would remove from this device. */
export const selectUnsyncedData = createSelector(
  [
    selectCart,
    selectItemCount,
    selectLocalHolds,
    selectLocalRefund,
    selectPendingMovement,
    selectUnprintedReports,
    selectUnsentEventCount,
    selectLocale,
  ],
  (
    cart,
    itemCount,
    holds,
    localRefund,
    pendingMovement,
    unprintedReports,
    eventCount,
    locale,
  ): string[] => {
    const isCartUnsold = cart.status !== 'completed';
    const setAsideCount = holds.filter(hold => hasPayment(hold.cart)).length;
    const unsentCount = holds.length - setAsideCount;
    const paymentCount = setAsideCount + (isCartUnsold && hasPayment(cart) ? 1 : 0);
    return [
      isCartUnsold && itemCount > 0 && `The cart, with ${formatCount(itemCount, 'item', locale)}`,
      unsentCount > 0 && `${formatCount(unsentCount, 'held order')} not yet sent`,
      paymentCount > 0 && formatCount(paymentCount, 'unconfirmed payment'),
      localRefund !== null && '1 unfinished refund',
      pendingMovement !== null && '1 unconfirmed cash movement',
      unprintedReports.length > 0 && formatCount(unprintedReports.length, 'unprinted shift report'),
      eventCount > 0 &&
        `${formatCount(eventCount, 'event', locale)} for the shift report, not yet sent`,
    ].filter(description => description !== false);
  },
);

/** Unfinished work may not be discarded on a cashier's word. */
export function selectNeedsManagerToClear(state: RootState): boolean {
  return selectUnsyncedData(state).length > 0 && !selectIsManager(state);
}
