import type { Product } from '../../domain/catalog/product';
import { getLowStockQty } from '../../domain/catalog/stock';
import { selectQtyByProductId } from '../../store/selectors/cartSelectors';
import { selectProductById } from '../../store/slices/productsSlice';
import type { ColorPair } from '../../theme';
import { useAppSelector } from '../app/reduxHooks';
import { useMoney } from '../app/useMoney';
import { formatProductPrice } from './formatProductPrice';
import { useCategoryTone } from './useCategoryTone';

interface ProductItem {
  product: Product;
  /** The colors of its category. */
  tone: ColorPair;
  /** "$1.59", "$0.69/lb" or "Enter price". */
  price: string;
  cartQty: number;
  lowStockQty: number | null;
  accessibleName: string;
}

/** What a tile or a search row shows. Returns null once the product has left the catalog. */
export function useProductItem(productId: string): ProductItem | null {
  const money = useMoney();
  const product = useAppSelector(state => selectProductById(state, productId));
  const cartQty = useAppSelector(state => selectQtyByProductId(state).get(productId) ?? 0);
  const tone = useCategoryTone(product?.category);
  if (!product) {
    return null;
  }
  const price = formatProductPrice(product, money.format);
  const lowStockQty = getLowStockQty(product);
  const accessibleName = [
    product.name,
    price,
    ...(lowStockQty === null ? [] : [`${lowStockQty} left`]),
    ...(cartQty === 0 ? [] : [`${cartQty} in cart`]),
  ].join(', ');
  return { product, tone, price, cartQty, lowStockQty, accessibleName };
}
