import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenOrderScreen } from '../../hooks/cart/useOpenOrderScreen';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { centeredColumn, radii, spacing } from '../../theme';
import { CatalogNote } from '../catalog/CatalogNote';
import { NoteStrip } from '../note/NoteStrip';
import { StatusBanner } from '../status/StatusBanner';
import { Footer } from '../ui/Footer';
import { ToastAnchor } from '../ui/ToastAnchor';
import { CartActions } from './CartActions';
import { CartLineList } from './CartLineList';
import { CartNotices } from './CartNotices';
import { CartSummary } from './CartSummary';
import { CustomerStrip } from './CustomerStrip';
import { PayButton } from './PayButton';

const SIDE_COLUMN_WIDTH = 368;
/** The two rows of the summary above the total. */
const TOAST_SLOT = { height: 62 };
const SIDE_TOAST_SLOT = {
  ...TOAST_SLOT,
  pane: { side: 'right', width: SIDE_COLUMN_WIDTH },
} as const;

/** The cart under its title. On a phone in landscape, the totals move beside the lines. */
export function CartContent(): ReactElement {
  const styles = useStyles();
  const { hasTallCartPane, isPhoneLandscape, isTablet, isTwoPane } = useLayout();
  const hasStatus = !isTwoPane || hasTallCartPane;
  const insets = useSafeAreaInsets();
  const openScreen = useOpenOrderScreen();

  return (
    <View style={[styles.fill, isPhoneLandscape && styles.columns]}>
      <View
        style={[
          styles.fill,
          isPhoneLandscape ? [styles.lineColumn, { paddingBottom: insets.bottom }] : centeredColumn,
          isTablet && !isTwoPane && styles.card,
        ]}
      >
        <View style={styles.fill}>
          <CartLineList />
        </View>
        {/* Every strip is under the lines, which it would otherwise push down. */}
        <NoteStrip />
        <CustomerStrip onPress={() => openScreen('Customer')} />
        {hasStatus && !isPhoneLandscape && <CatalogNote />}
        {hasStatus && <StatusBanner />}
        <CartNotices />
      </View>
      <View style={isPhoneLandscape && styles.sideColumn}>
        <ToastAnchor toastSlot={isPhoneLandscape ? SIDE_TOAST_SLOT : TOAST_SLOT}>
          <Footer variant={isPhoneLandscape ? 'plain' : 'bar'}>
            <CartSummary />
            <CartActions />
            <PayButton />
          </Footer>
        </ToastAnchor>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  // Clips the banner, which extends under the window's side insets.
  lineColumn: { overflow: 'hidden' },
  card: {
    marginVertical: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  sideColumn: {
    justifyContent: 'flex-end',
    width: SIDE_COLUMN_WIDTH,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
