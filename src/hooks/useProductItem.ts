import type { Product } from '../domain/product';
import { getLowStockQty } from '../domain/stock';
import { selectCartLine } from '../store/selectors/cartSelectors';
import { selectProductById } from '../store/slices/productsSlice';
import { useAppSelector } from './storeHooks';
import { useMoney } from './useMoney';

interface ProductItem {
  product: Product;
  price: string;
  cartQty: number;
  lowStockQty: number | null;
  accessibleName: string;
}

/** What a tile or a search row shows. Returns null once the product has left the catalog. */
export function useProductItem(productId: string): ProductItem | null {
  const money = useMoney();
  const product = useAppSelector(state => selectProductById(state, productId));
  const cartQty = useAppSelector(state => selectCartLine(state, productId)?.qty ?? 0);
  if (!product) {
    return null;
  }
  const price = money.format(product.price);
  const lowStockQty = getLowStockQty(product);
  const accessibleName = [
    product.name,
    price,
    ...(lowStockQty === null ? [] : [`${lowStockQty} left`]),
    ...(cartQty === 0 ? [] : [`${cartQty} in cart`]),
  ].join(', ');
  return { product, price, cartQty, lowStockQty, accessibleName };
}
