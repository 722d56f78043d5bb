import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { LineEntry } from '../../domain/cart/lineDetails';
import { formatWeight } from '../../domain/cart/weight';
import type { Product } from '../../domain/catalog/product';
import { formatRate } from '../../domain/money/money';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { formatProductPrice } from '../../hooks/catalog/formatProductPrice';
import { useCategoryTone } from '../../hooks/catalog/useCategoryTone';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useLayout } from '../../hooks/ui/useLayout';
import { useColors } from '../../hooks/ui/useTheme';
import { selectStoreProfile } from '../../store/slices/catalogSlice';
import { radii, spacing } from '../../theme';
import { AmountDisplay } from '../ui/AmountDisplay';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface PriceCardProps {
  product: Product;
  /** What a scale label states. */
  entry?: LineEntry;
  style?: StyleProp<ViewStyle>;
}

function CategoryBadge({ category }: { category: string }): ReactElement {
  const colors = useColors();
  const tone = useCategoryTone(category);
  return (
    <View style={[styles.badge, { backgroundColor: colors[tone.background] }]}>
      <Text variant="caption" weight="medium" color={tone.foreground} numberOfLines={1}>
        {category}
      </Text>
    </View>
  );
}

export function PriceCard({ product, entry, style }: PriceCardProps): ReactElement {
  const money = useMoney();
  const locale = useLocale();
  const { isPhoneLandscape, isShort } = useLayout();
  const pricesIncludeTax = useAppSelector(state => selectStoreProfile(state)?.pricesIncludeTax);
  const price = entry ? money.format(entry.unitPrice) : formatProductPrice(product, money.format);
  const weight = entry?.details.weight;
  const notes = [
    entry && 'Scale label',
    weight && formatWeight(weight, locale),
    product.taxRate === 0
      ? 'No tax'
      : `${pricesIncludeTax ? 'Includes' : 'Plus'} ${formatRate(product.taxRate, locale)} tax`,
  ];
  useAnnouncement(`${product.name}, ${product.active ? price : 'not for sale'}`);

  return (
    <Card style={[styles.card, isPhoneLandscape && styles.compact, style]}>
      {product.category && !isShort ? <CategoryBadge category={product.category} /> : null}
      <Text role="heading" variant="heading" align="center">
        {product.name}
      </Text>
      {product.active ? (
        <>
          <AmountDisplay
            aria-label="Price"
            amount={price}
            size={isShort ? 'display' : 'displayLarge'}
            color="accentText"
          />
          <Text color="textSecondary" align="center">
            {notes.filter(Boolean).join(' · ')}
          </Text>
        </>
      ) : (
        <Text variant="title" color="warning" align="center">
          Not for sale
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  compact: { gap: 0, paddingVertical: spacing.sm },
  badge: {
    marginBottom: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
});
