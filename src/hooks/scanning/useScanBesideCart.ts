import { scanBarcode, signalScan } from '../../store/thunks/scanThunks';
import { useAppDispatch } from '../app/reduxHooks';
import { useHardwareScan } from './useHardwareScan';
import { useLayout } from '../ui/useLayout';

/** Adds scanned products while the cart is in view. In one pane a scan gets the failure sound. */
export function useScanBesideCart(): void {
  const dispatch = useAppDispatch();
  const { isTwoPane } = useLayout();
  useHardwareScan(scan => (isTwoPane ? dispatch(scanBarcode(scan)) : dispatch(signalScan(false))));
}
