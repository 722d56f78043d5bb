import { useCallback } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { sellProduct } from '../../store/thunks/cart/cartThunks';
import { resolveSearchedScan } from '../../store/thunks/scanning/failedScanThunks';
import { showFailure } from '../ui/showFailure';

/** Returns what a tap on a tile, or on a search result with `isSearching`, does on Sell. */
export function useSellProduct(isSearching: boolean): (productId: string) => void {
  const dispatch = useAppDispatch();
  const { haptics } = useAdapters();
  return useCallback(
    (productId: string) => {
      const result = dispatch(sellProduct(productId));
      haptics.triggerHaptic(result.ok ? 'tap' : 'failure');
      showFailure(result);
      if (result.ok && isSearching) {
        dispatch(resolveSearchedScan());
      }
    },
    [dispatch, haptics, isSearching],
  );
}
