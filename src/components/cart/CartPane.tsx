import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCartHeading } from '../../hooks/cart/useCartHeading';
import { colors, sizes, spacing } from '../../theme';
import { Text } from '../ui/Text';
import { CartContent } from './CartContent';
import { ClearCartButton } from './ClearCartButton';

function PaneHeader(): ReactElement {
  const { title, subtitle } = useCartHeading();
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.title}
      >
        {subtitle ? `${title} · ${subtitle}` : title}
      </Text>
      <ClearCartButton />
    </View>
  );
}

/** The right pane of a two-pane screen. */
export const CartPane = memo((): ReactElement => (
  <View style={styles.pane}>
    <PaneHeader />
    <CartContent />
  </View>
));

const styles = StyleSheet.create({
  pane: {
    width: sizes.sidePaneWidth,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
});
