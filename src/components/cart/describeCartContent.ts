import { formatCount } from '../../utils/formatCount';
import type { Locale } from '../../utils/locale';
import { countItems } from '../../domain/cart/cart';
import { hasPayment, type LocalCart } from '../../domain/cart/localCart';

/** Completes "It has …" for a cart with content: "3 items", or "a customer". */
export function describeCartContent(cart: LocalCart, locale: Locale): string {
  if (cart.lines.length > 0) {
    return formatCount(countItems(cart.lines), 'item', locale);
  }
  if (hasPayment(cart)) {
    return 'a payment';
  }
  return [
    cart.customerId && 'a customer',
    cart.note && 'a note',
    cart.appliedRuleIds.length > 0 && 'discounts or fees',
  ]
    .filter(Boolean)
    .join(' and ');
}
