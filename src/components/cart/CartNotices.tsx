import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useIsScreenFocused } from '../../hooks/app/useIsScreenFocused';
import { selectPriceUpdates } from '../../store/selectors/cartSelectors';
import { selectUnresolvedReceiptFailure } from '../../store/selectors/receiptSelectors';
import { selectFailedScans } from '../../store/selectors/scanSelectors';
import { selectCartMessages } from '../../store/slices/cartFeedbackSlice';
import { NotAddedNotice } from '../notAdded/NotAddedNotice';
import { CartChangedNotice } from './CartChangedNotice';
import { PriceUpdateNotice } from './PriceUpdateNotice';
import { ReceiptFailureNotice } from './ReceiptFailureNotice';

/** What the cashier has to see about the cart, as strips that share one row. */
export function CartNotices(): ReactElement | null {
  const isScreenFocused = useIsScreenFocused();
  const failedScans = useAppSelector(selectFailedScans);
  const messages = useAppSelector(selectCartMessages);
  // Skipped while covered: a sale sends a stock event for each line, and each would check all lines.
  const priceUpdates = useAppSelector(state =>
    isScreenFocused ? selectPriceUpdates(state) : null,
  );
  const receiptFailure = useAppSelector(selectUnresolvedReceiptFailure);
  const hasNotice =
    failedScans.length > 0 ||
    receiptFailure ||
    messages.length > 0 ||
    Boolean(priceUpdates?.length);

  // A notice on a covered screen would still be announced, and so interrupt Payment.
  if (!isScreenFocused || !hasNotice) {
    return null;
  }
  return (
    <View style={styles.row}>
      <NotAddedNotice scans={failedScans} />
      {receiptFailure && <ReceiptFailureNotice receipt={receiptFailure} />}
      <CartChangedNotice isStrip />
      {priceUpdates && priceUpdates.length > 0 && <PriceUpdateNotice updates={priceUpdates} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
