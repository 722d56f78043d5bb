import type { LineEntry, Weight } from '../../../domain/cart/lineDetails';
import { createWeightEntry } from '../../../domain/cart/lineEntries';
import type { Result } from '../../../utils/result';
import { selectCartLines } from '../../selectors/cartSelectors';
import { lineEntryClosed, type LineEntryRequest } from '../../slices/cartFeedbackSlice';
import type { AppThunk } from '../../types';
import { addProduct, saveLines } from './cartThunks';
import { resolveFailedScan } from '../scanning/failedScanThunks';

/** Adds the line that `request` waits for. A failure leaves the request open. */
export function completeLineEntry(
  request: LineEntryRequest,
  entry: Result<LineEntry>,
): AppThunk<Result> {
  return dispatch => {
    const result = entry.ok ? dispatch(addProduct(request.productId, entry.value)) : entry;
    if (result.ok) {
      dispatch(lineEntryClosed(request.id));
    }
    if (result.ok && request.scan) {
      dispatch(resolveFailedScan(request.scan.barcode));
    }
    return result;
  };
}

/** Replaces the weight of a line. A price change is dropped, because it was for the old weight. */
export function changeLineWeight(lineId: string, weight: Weight): AppThunk<Result> {
  return (dispatch, getState) => {
    const entry = createWeightEntry(weight);
    if (!entry.ok) {
      return entry;
    }
    const lines = selectCartLines(getState());
    return dispatch(
      saveLines(lines.map(line => (line.id === lineId ? { ...line, ...entry.value } : line))),
    );
  };
}
