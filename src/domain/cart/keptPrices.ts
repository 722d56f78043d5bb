import type { Cents } from '../money/money';
import type { Cart, CartLine, Price } from './cart';

/** A Keep on a line of a held cart, recorded because a server need not store `declinedPrice`. */
export interface KeptPrice {
  cartId: string;
  productId: string;
  unitPrice: Cents;
  declinedPrice: Price;
}

export function listKeptPrices({ id: cartId, lines }: Cart): KeptPrice[] {
  return lines.flatMap(({ productId, unitPrice, declinedPrice }) =>
    declinedPrice ? [{ cartId, productId, unitPrice, declinedPrice }] : [],
  );
}

/** Returns the lines of `cart`, with `declinedPrice` restored on those still at their kept price. */
export function restoreKeptPrices(cart: Cart, keptPrices: readonly KeptPrice[]): CartLine[] {
  const pricesOfCart = keptPrices.filter(({ cartId }) => cartId === cart.id);
  return cart.lines.map(line => {
    const kept = pricesOfCart.find(
      ({ productId, unitPrice }) => productId === line.productId && unitPrice === line.unitPrice,
    );
    return kept && !line.declinedPrice ? { ...line, declinedPrice: kept.declinedPrice } : line;
  });
}
