import { useStore } from 'react-redux';
import { shortenMessage } from '../../domain/scanning/failedScan';
import type { ScanOutcome } from '../../domain/scanning/scanOutcome';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useHardwareScan, type ScanHandler } from '../../hooks/scanning/useHardwareScan';
import { selectItemCount } from '../../store/selectors/cartSelectors';
import { scanBarcode, type ScanOptions } from '../../store/thunks/scanning/scanThunks';
import type { RootState } from '../../store/types';
import { truncateText } from '../../utils/truncateText';
import { showToast } from '../ui/showToast';

export interface ScanToCartOptions extends ScanOptions {
  /** Where the cart is not shown, a toast reports each added or failed scan. Defaults to true. */
  isCartShown?: boolean;
  /** While the cart is empty, a receipt opens its sale instead of offering to. */
  canOpenReceipt?: boolean;
  /** Each of these replaces the toast for its outcome. */
  onProduct?: () => void;
  onCustomer?: () => void;
  onReceipt?: (saleId: string) => void;
}

/** Routes hardware scans while the screen is focused. Returns the same handler, for the camera. */
export function useScanToCart({
  isCartShown = true,
  canOpenReceipt = false,
  onProduct,
  onCustomer,
  onReceipt,
  ...options
}: ScanToCartOptions = {}): ScanHandler {
  const dispatch = useAppDispatch();
  const reduxStore = useStore<RootState>();
  const navigation = useAppNavigation();

  function reportOutcome(outcome: ScanOutcome): void {
    // The server may answer after the cashier has left the screen.
    const isScreenFocused = navigation.isFocused();
    if (outcome.type === 'customer') {
      return onCustomer && isScreenFocused
        ? onCustomer()
        : showToast({ message: `Customer: ${truncateText(outcome.customerName)}` });
    }
    if (outcome.type === 'receipt') {
      const { id: saleId, number } = outcome.sale;
      const action = {
        label: 'Open',
        onPress: () => navigation.navigate('SaleDetail', { saleId }),
      };
      if (canOpenReceipt && isScreenFocused && selectItemCount(reduxStore.getState()) === 0) {
        return action.onPress();
      }
      return onReceipt && isScreenFocused
        ? onReceipt(saleId)
        : showToast({ tone: 'info', message: `Receipt of sale #${number}`, action });
    }
    if (outcome.type === 'not_added') {
      if (!isCartShown || !isScreenFocused) {
        showToast({ tone: 'error', message: shortenMessage(outcome.message) });
      }
    } else if (onProduct) {
      onProduct();
    } else if (outcome.type === 'line' && !isCartShown) {
      showToast({ message: `Added ${truncateText(outcome.productName)}` });
    }
  }

  async function handleScan(scan: string): Promise<void> {
    reportOutcome(await dispatch(scanBarcode(scan, options)));
  }

  useHardwareScan(handleScan);
  return handleScan;
}
