import { createSelector } from '@reduxjs/toolkit';
import type { CartLine } from '../../domain/cart/cart';
import { acceptPrice } from '../../domain/cart/cartLines';
import { restoreListPrice } from '../../domain/cart/priceChange';
import { needsEntry } from '../../domain/catalog/product';
import type { FailedDelivery } from '../../domain/receipt/delivery';
import type { RecordedRefund } from '../../domain/refund/localRefund';
import { selectProductById } from '../slices/productsSlice';
import { selectSlipJob } from '../slices/refundActivitySlice';
import type { RootState } from '../types';
import { selectCartLines } from './cartSelectors';
import { selectHasPrinter, selectPrinterSettings } from './printerSelectors';
import type { ReceiptStatus } from './receiptSelectors';

/** The cart as a return without a receipt: no line keeps an earlier or a changed price. */
export const selectReturnLines = createSelector(
  [selectCartLines, (state: RootState) => state.products],
  (cartLines, products): CartLine[] =>
    cartLines.map(restoreListPrice).map(line => {
      const product = selectProductById({ products }, line.productId);
      return product && !line.details && !needsEntry(product) ? acceptPrice(line, product) : line;
    }),
);

/** Whether the drawer should open for `recorded`, and no pulse can have reached the printer. */
export function selectIsRefundPulseDue(state: RootState, recorded: RecordedRefund): boolean {
  const isAutoOpenOn = selectPrinterSettings(state)?.autoOpenDrawer ?? false;
  return isAutoOpenOn && recorded.drawerPulse === 'not_sent' && recorded.refund.cash > 0;
}

/** How the drawer pulse of `recorded` failed, or null if it did not. */
export function selectFailedRefundPulse(
  state: RootState,
  recorded: RecordedRefund,
): FailedDelivery | null {
  if (recorded.drawerPulse === 'unconfirmed') {
    return 'unconfirmed';
  }
  return selectIsRefundPulseDue(state, recorded) ? 'not_sent' : null;
}

export function selectSlipStatus(
  state: RootState,
  { refund, slip }: RecordedRefund,
): ReceiptStatus {
  if (!selectHasPrinter(state)) {
    return 'not_set_up';
  }
  return selectSlipJob(state, refund.id)?.outcome === null ? 'printing' : slip;
}
