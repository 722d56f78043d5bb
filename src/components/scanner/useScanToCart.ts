import { showToast } from '../ui/showToast';
import { shortenMessage } from '../../domain/scanning/failedScan';
import type { ScanOutcome } from '../../domain/scanning/scanOutcome';
import { scanBarcode, type ScanOptions } from '../../store/thunks/scanning/scanThunks';
import { truncateText } from '../../utils/truncateText';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useHardwareScan, type ScanHandler } from '../../hooks/scanning/useHardwareScan';

export interface ScanToCartOptions extends ScanOptions {
  /** Where the cart is not shown, a toast reports each added or failed scan. Defaults to true. */
  isCartShown?: boolean;
  /** Each of these replaces the toast for its outcome. */
  onProduct?: () => void;
  onCustomer?: () => void;
  onReceipt?: (saleId: string) => void;
}

/** Routes hardware scans while the screen is focused. Returns the same handler, for the camera. */
export function useScanToCart({
  isCartShown = true,
  onProduct,
  onCustomer,
  onReceipt,
  ...options
}: ScanToCartOptions = {}): ScanHandler {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  function reportOutcome(outcome: ScanOutcome): void {
    // The server may answer after the cashier has left the screen.
    const isFocused = navigation.isFocused();
    if (outcome.type === 'customer') {
      return onCustomer && isFocused
        ? onCustomer()
        : showToast({ message: `Customer: ${truncateText(outcome.customerName)}` });
    }
    if (outcome.type === 'receipt') {
      const { id: saleId, number } = outcome.sale;
      const action = {
        label: 'Open',
        onPress: () => navigation.navigate('SaleDetail', { saleId }),
      };
      return onReceipt && isFocused
        ? onReceipt(saleId)
        : showToast({ tone: 'info', message: `Receipt of sale #${number}`, action });
    }
    if (outcome.type === 'not_added') {
      if (!isCartShown || !isFocused) {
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
