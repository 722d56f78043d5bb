import { normalizeScan } from '../../domain/scanning/barcode';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useCodeScan } from '../../hooks/scanning/useCodeScan';
import { findPriceMatches } from '../../store/thunks/catalog/priceCheckThunks';
import { MAX_AMBIGUOUS_LENGTH, signalScan } from '../../store/thunks/scanning/scanThunks';
import { useScanToCart } from '../scanner/useScanToCart';

/** Passes each scanned card to `onCard`. A product's barcode or label still goes to the cart. */
export function useCardScan(onCard: (cardNumber: string) => void): void {
  const dispatch = useAppDispatch();
  const scanToCart = useScanToCart({ isCartShown: false });

  // This handler is added after the one of `useScanToCart`, so it receives the hardware scans.
  useCodeScan(scan => {
    const code = normalizeScan(scan);
    if (code.length > MAX_AMBIGUOUS_LENGTH && dispatch(findPriceMatches(scan)).ok) {
      scanToCart(scan);
    } else {
      dispatch(signalScan(true));
      onCard(code);
    }
  });
}
