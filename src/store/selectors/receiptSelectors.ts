import type { CompletedCart } from '../../domain/cart/localCart';
import { sumReceived } from '../../domain/payment/tender';
import { isDelivered, type Delivery, type FailedDelivery } from '../../domain/receipt/delivery';
import { selectReceiptFailure, type ReceiptFailure } from '../slices/cartFeedbackSlice';
import { selectReceiptDelivery } from '../slices/cartsSlice';
import { selectReceiptJob } from '../slices/printerSlice';
import type { RootState } from '../types';
import {
  selectHasPrinter,
  selectIsPrintingOnRequest,
  selectPrinterSettings,
} from './printerSelectors';

export type ReceiptStatus = Delivery | 'printing' | 'not_requested' | 'not_set_up';

/** The state of the latest attempt to print the receipt of the completed cart. */
export function selectReceiptStatus(state: RootState, saleId: string): ReceiptStatus {
  const job = selectReceiptJob(state, saleId);
  const delivery = selectReceiptDelivery(state, saleId);
  if (!selectHasPrinter(state)) {
    return 'not_set_up';
  }
  if (!job?.hasReceipt) {
    return delivery === 'not_sent' && selectIsPrintingOnRequest(state) ? 'not_requested' : delivery;
  }
  if (job.outcome === null) {
    return 'printing';
  }
  return isDelivered(delivery) ? job.outcome.document : delivery;
}

/** Whether the drawer should open for `cart`, and no pulse can have reached the printer. */
export function selectIsDrawerPulseDue(state: RootState, cart: CompletedCart): boolean {
  const isAutoOpenOn = selectPrinterSettings(state)?.autoOpenDrawer ?? false;
  return (
    isAutoOpenOn && cart.drawerPulse === 'not_sent' && sumReceived(cart.sale.tenders, 'cash') > 0
  );
}

/** How the drawer pulse of `cart` failed. Null if it did not, or while its job runs. */
export function selectFailedPulse(state: RootState, cart: CompletedCart): FailedDelivery | null {
  if (selectReceiptJob(state, cart.sale.id)?.outcome === null) {
    return null;
  }
  if (cart.drawerPulse === 'unconfirmed') {
    return 'unconfirmed';
  }
  return selectIsDrawerPulseDue(state, cart) ? 'not_sent' : null;
}

/** The failure to report on Sell, until its receipt has printed or the printer is removed. */
export function selectUnresolvedReceiptFailure(state: RootState): ReceiptFailure | null {
  const failure = selectReceiptFailure(state);
  const hasPrintedSince =
    failure?.isReceiptMissing && isDelivered(selectReceiptDelivery(state, failure.saleId));
  return hasPrintedSince || !selectHasPrinter(state) ? null : failure;
}
