import type { HeldCart } from '../cart/cart';
import { getHeldCartTitle } from '../cart/localHold';
import { getLocale, type StoreProfile } from '../setup/storeProfile';
import { buildOrderRows, type Receipt } from './receipt';
import {
  buildAmountRow,
  buildDetailRow,
  buildTextRow,
  buildValueRow,
  formatReceiptTime,
  SPACER_ROW,
} from './receiptRows';

/** A held order on paper. It has no sale number, barcode, tender or footer, so it cannot pass for a receipt. */
export function buildHeldOrderSlip(cart: HeldCart, storeProfile: StoreProfile): Receipt {
  const locale = getLocale(storeProfile);
  return {
    rows: [
      buildTextRow('HELD ORDER', 'large'),
      buildTextRow('*** NOT A RECEIPT ***', 'bold'),
      buildTextRow(storeProfile.name),
      SPACER_ROW,
      buildTextRow(getHeldCartTitle(cart, locale), 'bold'),
      buildValueRow('Held', formatReceiptTime(cart.updatedAt, locale)),
      buildValueRow('Cashier', cart.cashierName),
      ...(cart.customerName ? [buildValueRow('Customer', cart.customerName)] : []),
      ...buildOrderRows(cart, locale),
      buildAmountRow('Estimated total', cart.total, locale, 'bold'),
      buildDetailRow('With tax, discounts and fees'),
      SPACER_ROW,
      buildTextRow('NOT PAID', 'large'),
      buildTextRow('Bring this slip to a register.'),
    ],
  };
}
