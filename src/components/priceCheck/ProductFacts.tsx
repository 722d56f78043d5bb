import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Product } from '../../domain/catalog/product';
import { getLowStockQty } from '../../domain/catalog/stock';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { selectProductById } from '../../store/slices/productsSlice';
import type { ColorName } from '../../theme';
import { formatInteger } from '../../utils/formatCount';
import { Card } from '../ui/Card';
import { SummaryRow } from '../ui/SummaryRow';

interface ProductFactsProps {
  product: Product;
  style?: StyleProp<ViewStyle>;
}

/** The deposit, age limit, stock and codes that `product` has. */
export function ProductFacts({ product, style }: ProductFactsProps): ReactElement | null {
  const money = useMoney();
  const locale = useLocale();
  const { depositProductId, minimumAge, trackStock, stockQty, unit, sku, plu, barcode } = product;
  const deposit = useAppSelector(state =>
    depositProductId ? selectProductById(state, depositProductId) : undefined,
  );
  const stockColor: ColorName = getLowStockQty(product) === null ? 'text' : 'warning';
  const facts = [
    { label: 'Deposit', value: deposit && `+ ${money.format(deposit.price)}` },
    { label: 'Check ID', value: minimumAge && `${minimumAge} or older` },
    // Stock counts units, which says nothing about a weighed product.
    {
      label: 'In stock',
      value: trackStock && !unit && formatInteger(Math.max(stockQty, 0), locale),
      valueColor: stockColor,
    },
    { label: 'PLU', value: plu },
    { label: 'SKU', value: sku },
    { label: 'Barcode', value: barcode.join(', ') },
  ];
  const rows = facts.flatMap(({ value, ...fact }) =>
    value ? <SummaryRow key={fact.label} value={value} {...fact} /> : [],
  );
  return rows.length > 0 ? <Card style={style}>{rows}</Card> : null;
}
