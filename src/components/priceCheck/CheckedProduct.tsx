import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectProductById } from '../../store/slices/productsSlice';
import type { PriceMatch } from '../../store/thunks/catalog/priceCheckThunks';
import { spacing } from '../../theme';
import { ScrollArea } from '../ui/ScrollArea';
import { PriceCard } from './PriceCard';
import { ProductFacts } from './ProductFacts';

interface CheckedProductProps {
  match: PriceMatch;
  /** Shown once the product has left the catalog. */
  fallback: ReactElement;
}

/** The price of a product above its stock and codes, or beside them in a low landscape window. */
export function CheckedProduct({ match, fallback }: CheckedProductProps): ReactElement {
  const { isLandscape, isShort } = useLayout();
  const isSideBySide = isLandscape && isShort;
  const product = useAppSelector(state => selectProductById(state, match.productId));
  if (!product) {
    return fallback;
  }
  return (
    <ScrollArea contentStyle={[styles.content, isSideBySide && styles.row]}>
      <PriceCard
        product={product}
        entry={match.entry}
        style={isSideBySide ? styles.column : styles.stackedPrice}
      />
      <ProductFacts product={product} style={isSideBySide && styles.column} />
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    maxWidth: '100%',
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  column: { flex: 1, justifyContent: 'center' },
  stackedPrice: { flexGrow: 1 },
});
