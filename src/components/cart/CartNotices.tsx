import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useIsScreenFocused } from '../../hooks/app/useIsScreenFocused';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectPriceUpdates } from '../../store/selectors/cartSelectors';
import { selectUnresolvedReceiptFailure } from '../../store/selectors/receiptSelectors';
import { selectFailedScans } from '../../store/selectors/scanSelectors';
import { selectCartMessages } from '../../store/slices/cartFeedbackSlice';
import { NotAddedNotice } from '../notAdded/NotAddedNotice';
import { CartChangedNotice } from './CartChangedNotice';
import { PriceUpdateNotice } from './PriceUpdateNotice';
import { ReceiptFailureNotice } from './ReceiptFailureNotice';

interface CartNoticesProps {
  /** Collapses the first strip too, for a row that the offline banner shares. */
  isCollapsed?: boolean;
}

/** What the cashier has to see about the cart, as strips in one row. A narrow row has one title. */
export function CartNotices({ isCollapsed = false }: CartNoticesProps): ReactElement | null {
  const { isLandscape, isTablet } = useLayout();
  const isScreenFocused = useIsScreenFocused();
  const failedScans = useAppSelector(selectFailedScans);
  const messages = useAppSelector(selectCartMessages);
  // Skipped while covered: a sale sends a stock event for each line, and each would check all lines.
  const priceUpdates = useAppSelector(state =>
    isScreenFocused ? selectPriceUpdates(state) : null,
  );
  const receiptFailure = useAppSelector(selectUnresolvedReceiptFailure);
  const firstNotice = [
    failedScans.length > 0 && 'scans',
    receiptFailure && 'receipt',
    messages.length > 0 && 'messages',
    priceUpdates?.length && 'prices',
  ].find(Boolean);
  const hasRoomForTitles = isTablet && !isLandscape;

  function isNoticeCollapsed(notice: string): boolean {
    return isCollapsed || (notice !== firstNotice && !hasRoomForTitles);
  }

  // A notice on a covered screen would still be announced, and so interrupt Payment.
  if (!isScreenFocused || !firstNotice) {
    return null;
  }
  return (
    <View style={styles.row}>
      <NotAddedNotice scans={failedScans} isCollapsed={isNoticeCollapsed('scans')} />
      {receiptFailure && (
        <ReceiptFailureNotice receipt={receiptFailure} isCollapsed={isNoticeCollapsed('receipt')} />
      )}
      <CartChangedNotice isStrip isCollapsed={isNoticeCollapsed('messages')} />
      {priceUpdates && priceUpdates.length > 0 && (
        <PriceUpdateNotice updates={priceUpdates} isCollapsed={isNoticeCollapsed('prices')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 1 } });
