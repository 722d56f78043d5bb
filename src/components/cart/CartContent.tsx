import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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

/** The share of the window that the totals may take before they scroll. */
const MAX_SUMMARY_HEIGHT_RATIO = 0.42;

/** The cart under its title. On a phone in landscape, the totals move beside the lines. */
export function CartContent(): ReactElement {
  const { isPhoneLandscape, height } = useLayout();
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
          <ScrollView
            keyboardShouldPersistTaps="always"
            alwaysBounceVertical={false}
            style={{ maxHeight: height * MAX_SUMMARY_HEIGHT_RATIO }}
          >
            <CartSummary />
          </ScrollView>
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
