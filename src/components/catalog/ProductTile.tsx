import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProductItem } from '../../hooks/catalog/useProductItem';
import { useLayout } from '../../hooks/ui/useLayout';
import { useColors } from '../../hooks/ui/useTheme';
import { radii, spacing } from '../../theme';
import { CountBadge } from '../ui/CountBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TILE_MARGIN } from './useTileLayout';

const BORDER_WIDTH = 2;
/** Beside a longer price the status wraps, and takes the third line of the name. */
const MAX_INLINE_PRICE_LENGTH = 8;

interface ProductTileProps {
  productId: string;
  height: number;
  onPress: (productId: string) => void;
}

export const ProductTile = memo(
  ({ productId, height, onPress }: ProductTileProps): ReactElement | null => {
    const colors = useColors();
    const { isShortPhone, isTablet, isVeryShort } = useLayout();
    const item = useProductItem(productId);
    if (item === null) {
      return null;
    }
    const { product, tone, price, cartQty, lowStockQty, accessibleName } = item;
    // A tile has room for one status beside the price.
    const isLowStockShown = lowStockQty !== null && cartQty === 0;
    const isStatusWrapped =
      (isLowStockShown || cartQty > 0) && price.length > MAX_INLINE_PRICE_LENGTH;
    const colorStyle = {
      backgroundColor: colors[tone.background],
      borderColor: cartQty > 0 ? colors.accentText : colors.transparent,
    };
    return (
      <Touchable
        aria-label={accessibleName}
        onPress={() => onPress(productId)}
        repeatKey={`add ${productId}`}
        style={[
          styles.tile,
          isShortPhone && styles.shortTile,
          isTablet && styles.tabletTile,
          colorStyle,
          { height },
        ]}
      >
        <Text
          weight="medium"
          numberOfLines={isStatusWrapped || isVeryShort ? 2 : 3}
          style={!isTablet && styles.phoneName}
        >
          {product.name}
        </Text>
        <View style={styles.bottom}>
          <Text
            variant={isTablet ? 'subheading' : 'body'}
            weight="semibold"
            color={tone.foreground}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.price}
          >
            {price}
          </Text>
          <View style={styles.status}>
            {isLowStockShown && (
              <Text
                variant="small"
                color={lowStockQty === 0 ? 'error' : 'warning'}
              >{`${lowStockQty} left`}</Text>
            )}
            {cartQty > 0 && <CountBadge count={cartQty} />}
          </View>
        </View>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  tile: {
    margin: TILE_MARGIN,
    padding: 7,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.tile,
  },
  shortTile: { paddingVertical: spacing.xs },
  tabletTile: { padding: spacing.md - BORDER_WIDTH },
  phoneName: { fontSize: 13, lineHeight: 17 },
  // The status wraps above a long price. The height is fixed, so that adding a product moves no tile.
  bottom: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    alignItems: 'center',
  },
  price: { flexShrink: 1 },
  status: { marginLeft: 'auto' },
});
