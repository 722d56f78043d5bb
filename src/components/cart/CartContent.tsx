import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useOpenOrderScreen } from '../../hooks/useOpenOrderScreen';
import { colors, sizes, spacing } from '../../theme';
import { Footer } from '../ui/Footer';
import { CartActions } from './CartActions';
import { CartLineList } from './CartLineList';
import { CartNotices } from './CartNotices';
import { CartSummary } from './CartSummary';
import { CustomerStrip } from './CustomerStrip';
import { PayButton } from './PayButton';

/** The cart under its title. On a phone in landscape, the totals move beside the lines. */
export function CartContent(): ReactElement {
  const { isPhoneLandscape } = useLayout();
  const openScreen = useOpenOrderScreen();

  return (
    <View style={[styles.fill, isPhoneLandscape && styles.columns]}>
      <View style={[styles.fill, !isPhoneLandscape && styles.centered]}>
        <CustomerStrip onPress={() => openScreen('Customer')} />
        <View style={styles.fill}>
          <CartLineList />
        </View>
        <CartNotices />
      </View>
      <View style={isPhoneLandscape && styles.sideColumn}>
        <Footer variant={isPhoneLandscape ? 'plain' : 'bar'}>
          <CartSummary />
          <CartActions />
          <PayButton />
        </Footer>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  centered: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth + 2 * spacing.lg,
  },
  sideColumn: {
    justifyContent: 'flex-end',
    width: 352,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
});
