import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCartHeading } from '../../hooks/cart/useCartHeading';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { sizes, spacing } from '../../theme';
import { NoteButton } from '../note/NoteButton';
import { Text } from '../ui/Text';
import { CartContent } from './CartContent';
import { ClearCartButton } from './ClearCartButton';

function PaneHeader(): ReactElement {
  const styles = useStyles();
  const { hasTallCartPane } = useLayout();
  const { title, subtitle } = useCartHeading();
  return (
    <View style={[styles.header, hasTallCartPane && styles.tallHeader]}>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.title}
      >
        {subtitle ? `${title} · ${subtitle}` : title}
      </Text>
      <NoteButton />
      <ClearCartButton />
    </View>
  );
}

/** The right pane of a two-pane screen. */
export const CartPane = memo((): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.pane}>
      <PaneHeader />
      <CartContent />
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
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
    minHeight: sizes.touchTarget + 1,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tallHeader: { minHeight: 58 },
  title: { flex: 1 },
}));
