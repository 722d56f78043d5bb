import { getLineTitle } from '../../../domain/cart/describeLine';
import type { FailedScan, ScanFailure } from '../../../domain/scanning/failedScan';
import type { ScanOutcome } from '../../../domain/scanning/scanOutcome';
import { createId } from '../../../utils/createId';
import { selectLastChangedLine } from '../../selectors/cartSelectors';
import { selectFailedScans } from '../../selectors/scanSelectors';
import {
  scanSearchEnded,
  selectSearchedScanId,
  selectSearchQuery,
} from '../../slices/cartFeedbackSlice';
import { failedScansRemoved, scanFailed, selectCart } from '../../slices/cartsSlice';
import type { AppThunk } from '../../types';

/** Lists `barcode` in the current cart's Not added. */
export function recordFailedScan(barcode: string, failure: ScanFailure): AppThunk {
  return (dispatch, getState) => {
    const { id: cartId, status, lines } = selectCart(getState());
    const previousLine = selectLastChangedLine(getState()) ?? lines.at(-1);
    const previousItemName =
      previousLine && status !== 'completed' ? getLineTitle(previousLine) : null;
    dispatch(
      scanFailed({ ...failure, id: createId(), cartId, barcode, previousItemName, scanCount: 1 }),
    );
  };
}

/** Removes the oldest entry of `barcode`, because a scan of it has succeeded. */
export function resolveFailedScan(barcode: string): AppThunk {
  return (dispatch, getState) => {
    const scan = selectFailedScans(getState()).find(entry => entry.barcode === barcode);
    if (scan) {
      dispatch(failedScansRemoved([scan.id]));
    }
  };
}

/** Removes the entry whose Search is in progress, because a result was added. */
export function resolveSearchedScan(): AppThunk {
  return (dispatch, getState) => {
    const scanId = selectSearchedScanId(getState());
    if (scanId !== null) {
      dispatch(failedScansRemoved([scanId]));
      dispatch(scanSearchEnded());
    }
  };
}

/** Ends the Search of an entry, and returns that entry, which stays listed until a dialog adds its line. */
export function takeSearchedScan(): AppThunk<FailedScan | undefined> {
  return (dispatch, getState) => {
    const scanId = selectSearchQuery(getState()) === '' ? null : selectSearchedScanId(getState());
    dispatch(scanSearchEnded());
    return selectFailedScans(getState()).find(scan => scan.id === scanId);
  };
}

export function rejectScan(barcode: string, failure: ScanFailure): AppThunk<ScanOutcome> {
  return dispatch => {
    dispatch(recordFailedScan(barcode, failure));
    return { type: 'not_added', message: failure.message };
  };
}
