import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useScanToCart } from '../scanner/useScanToCart';
import { findSaleByNumber } from '../../store/thunks/sale/saleLookupThunks';

/**
 * Calls `onFound` when a hardware scanner reads a receipt. Returns the handler for Enter in the
 * search field, where the list explains a number that is partial or unknown.
 */
export function useReceiptLookup(onFound: (saleId: string) => void): (text: string) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  useScanToCart({ expected: 'receipt', isCartShown: false, onReceipt: onFound });

  return async text => {
    const result = await dispatch(findSaleByNumber(text));
    if (result.ok && navigation.isFocused()) {
      onFound(result.value.id);
    }
  };
}
