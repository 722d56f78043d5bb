import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEdgeToEdgeStyle } from '../../hooks/ui/useEdgeToEdgeStyle';
import { useIsSoftKeyboardOpen } from '../../hooks/ui/useIsSoftKeyboardOpen';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing } from '../../theme';
import { Footer } from '../ui/Footer';
import { ToastAnchor } from '../ui/ToastAnchor';
import { CartActions } from './CartActions';
import { CartButton } from './CartButton';
import { CartNotices } from './CartNotices';
import { LastChangedLine } from './LastChangedLine';
import { PayButton } from './PayButton';

/** The cart as one-pane Sell shows it. Over a phone's soft keyboard it leaves room for results. */
export const SellFooter = memo((): ReactElement | null => {
  const { isPhoneLandscape, isTablet } = useLayout();
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  const isCompact = useIsSoftKeyboardOpen() && !isTablet;
  if (isCompact && isPhoneLandscape) {
    return null;
  }
  return (
    <ToastAnchor style={styles.container}>
      <CartNotices />
      {!isCompact && <LastChangedLine isHighlighted />}
      <Footer isFullWidth={isPhoneLandscape} style={edgeToEdgeStyle}>
        {!isPhoneLandscape && !isCompact && <CartActions />}
        <View style={styles.row}>
          {isPhoneLandscape && <CartActions />}
          <CartButton />
          <PayButton style={isPhoneLandscape ? styles.inlinePay : styles.pay} />
        </View>
      </Footer>
    </ToastAnchor>
  );
});

const styles = StyleSheet.create({
  // On a low window the notices scroll, so that Pay stays on screen.
  container: { flexShrink: 1 },
  row: { flexDirection: 'row', gap: spacing.sm },
  pay: { flex: 1 },
  inlinePay: { minWidth: '35%' },
});
