import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useProductItem } from '../../hooks/catalog/useProductItem';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { radii, spacing } from '../../theme';
import { CountBadge } from '../ui/CountBadge';
import { InitialsTile } from '../ui/InitialsTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LowStockBadge } from './LowStockBadge';

export const TILE_HEIGHT = 146;
export const TILE_MARGIN = spacing.md / 2;

interface ProductTileProps {
  productId: string;
  onPress: (productId: string) => void;
}

export const ProductTile = memo(({ productId, onPress }: ProductTileProps): ReactElement | null => {
  const styles = useStyles();
  const { isPhoneLandscape } = useLayout();
  const item = useProductItem(productId);
  if (item === null) {
    return null;
  }
  const { product, categoryIndex, price, cartQty, lowStockQty, accessibleName } = item;
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={() => onPress(productId)}
      repeatKey={`add ${productId}`}
      pressedStyle={styles.pressed}
      style={[styles.tile, isPhoneLandscape && styles.compact, cartQty > 0 && styles.inCart]}
    >
      <View style={styles.top}>
        <InitialsTile name={product.name} colorIndex={categoryIndex} isCompact={isPhoneLandscape} />
        {cartQty > 0 && <CountBadge count={cartQty} />}
      </View>
      <Text weight="medium" numberOfLines={2} style={styles.name}>
        {product.name}
      </Text>
      <View style={styles.bottom}>
        <Text variant="subheading" weight="semibold" color="accentText">
          {price}
        </Text>
        {lowStockQty !== null && <LowStockBadge qty={lowStockQty} />}
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook(colors => ({
  tile: {
    flexGrow: 1,
    minHeight: TILE_HEIGHT,
    margin: TILE_MARGIN,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  // A whole row fits between the categories and the last changed line.
  compact: { minHeight: 0 },
  inCart: { padding: spacing.md - 1, borderWidth: 2, borderColor: colors.accentText },
  pressed: { backgroundColor: colors.accentSurface },
  top: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  name: { marginTop: 6 },
  bottom: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 'auto',
  },
}));
