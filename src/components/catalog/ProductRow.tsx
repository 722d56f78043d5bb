import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProductItem } from '../../hooks/catalog/useProductItem';
import { spacing } from '../../theme';
import { CountBadge } from '../ui/CountBadge';
import { InitialsTile } from '../ui/InitialsTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { LowStockBadge } from './LowStockBadge';

interface ProductRowProps {
  productId: string;
  onPress: (productId: string) => void;
}

export const ProductRow = memo(({ productId, onPress }: ProductRowProps): ReactElement | null => {
  const item = useProductItem(productId);
  if (item === null) {
    return null;
  }
  const { product, tone, price, cartQty, lowStockQty, accessibleName } = item;
  return (
    <ListRow
      aria-label={accessibleName}
      title={product.name}
      subtitle={product.plu ? `PLU ${product.plu}` : product.sku && `SKU ${product.sku}`}
      leading={
        <View>
          <InitialsTile name={product.name} tone={tone} />
          {cartQty > 0 && <CountBadge size="small" count={cartQty} style={styles.count} />}
        </View>
      }
      trailing={
        <View style={styles.trailing}>
          <Text variant="subheading" weight="semibold" color="accentText">
            {price}
          </Text>
          {lowStockQty !== null && <LowStockBadge qty={lowStockQty} />}
        </View>
      }
      onPress={() => onPress(productId)}
      repeatKey={`add ${productId}`}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingHorizontal: spacing.md, paddingVertical: 6 },
  count: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
  trailing: { alignItems: 'flex-end' },
});
