import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useHardwareScan } from '../../hooks/scanning/useHardwareScan';
import { findSaleByNumber, PARTIAL_NUMBER_CODE } from '../../store/thunks/saleLookupThunks';
import { signalScan } from '../../store/thunks/scanThunks';
import { showFailure } from '../ui/showFailure';

/**
 * Calls `onFound` when a hardware scanner reads a receipt. Returns the handler for Enter in the
 * search field, where part of a number is a search and not a failed scan.
 */
export function useReceiptLookup(onFound: (saleId: string) => void): (text: string) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  async function lookUpSale(text: string, source: 'scanner' | 'search_field'): Promise<void> {
    const result = await dispatch(findSaleByNumber(text));
    const isSearch =
      source === 'search_field' && !result.ok && result.error.code === PARTIAL_NUMBER_CODE;
    if (isSearch || !navigation.isFocused()) {
      return;
    }
    dispatch(signalScan(result.ok));
    showFailure(result);
    if (result.ok) {
      onFound(result.value.id);
    }
  }

  useHardwareScan(scan => lookUpSale(scan, 'scanner'));

  return text => {
    if (text.trim() !== '') {
      lookUpSale(text, 'search_field');
    }
  };
}
