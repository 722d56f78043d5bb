import { scanBarcode } from '../../store/thunks/scanThunks';
import { useAppDispatch } from '../app/reduxHooks';
import { useHardwareScan } from './useHardwareScan';

/** Adds hardware scans to the cart while the screen is focused. */
export function useScanToCart(): void {
  const dispatch = useAppDispatch();
  useHardwareScan(scan => dispatch(scanBarcode(scan)));
}
