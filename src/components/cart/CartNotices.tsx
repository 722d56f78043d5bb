import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useIsScreenFocused } from '../../hooks/app/useIsScreenFocused';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectPriceChanges } from '../../store/selectors/cartSelectors';
import {
  selectCartMessages,
  selectReceiptFailure,
  selectScanFailure,
} from '../../store/slices/cartFeedbackSlice';
import { centeredColumn, spacing } from '../../theme';
import { Scroller } from '../ui/Scroller';
import { CartChangedNotice } from './CartChangedNotice';
import { PriceChangeNotice } from './PriceChangeNotice';
import { ReceiptFailureNotice } from './ReceiptFailureNotice';
import { ScanFailureNotice } from './ScanFailureNotice';

/** The share of the window that the notices may take before they scroll. */
const MAX_HEIGHT_RATIO = 0.4;

/** What the cashier has to see about the cart: a failed scan, removed rules and changed prices. */
export function CartNotices(): ReactElement | null {
  const { height } = useLayout();
  const isScreenFocused = useIsScreenFocused();
  const scanFailure = useAppSelector(selectScanFailure);
  const messages = useAppSelector(selectCartMessages);
  // Skipped while covered: a sale sends a stock event for each line, and each would check all lines.
  const priceChanges = useAppSelector(state =>
    isScreenFocused ? selectPriceChanges(state) : null,
  );
  const receiptFailure = useAppSelector(selectReceiptFailure);
  const hasNotice =
    scanFailure || receiptFailure || messages.length > 0 || Boolean(priceChanges?.length);

  // A notice on a covered screen would still be announced, and so interrupt Payment.
  if (!isScreenFocused || !hasNotice) {
    return null;
  }
  return (
    <Scroller
      style={[styles.scroll, { maxHeight: height * MAX_HEIGHT_RATIO }]}
      contentContainerStyle={styles.content}
    >
      {scanFailure && <ScanFailureNotice failure={scanFailure} />}
      {receiptFailure && <ReceiptFailureNotice receipt={receiptFailure} />}
      <CartChangedNotice />
      {priceChanges && priceChanges.length > 0 && <PriceChangeNotice changes={priceChanges} />}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  scroll: { ...centeredColumn, flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
