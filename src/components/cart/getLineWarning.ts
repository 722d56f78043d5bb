import type { CartLine } from '../../domain/cart/cart';
import type { Product } from '../../domain/catalog/product';
import { selectIsForSale } from '../../store/selectors/lineSelectors';
import { selectProductById } from '../../store/slices/productsSlice';
import type { RootState } from '../../store/types';

/** Returns what the cashier should know about `line`. `product` is undefined if it is not cached. */
export function getLineWarning(
  line: CartLine,
  product: Product | undefined,
  isForSale: boolean,
): string | null {
  if (!isForSale) {
    return 'No longer for sale';
  }
  if (!product?.trackStock || product.unit || line.qty <= product.stockQty) {
    return null;
  }
  return product.stockQty > 0 ? `Only ${product.stockQty} in stock` : 'Out of stock';
}

export function selectLineWarning(state: RootState, line: CartLine): string | null {
  const product = selectProductById(state, line.productId);
  return getLineWarning(line, product, selectIsForSale(state, line.productId));
}
