import type { CartLine } from '../../../domain/cart/cart';
import type { PriceChange } from '../../../domain/cart/lineDetails';
import { PRICE_LIMIT_MESSAGE } from '../../../domain/cart/lineEntries';
import {
  getListPrice,
  insertChangedLine,
  isPriceUnapproved,
  needsPriceApproval,
  removePriceChange,
  setPriceChange,
} from '../../../domain/cart/priceChange';
import { MAX_AMOUNT, type Cents } from '../../../domain/money/money';
import { createId } from '../../../utils/createId';
import { createFailure, SUCCESS, type Result } from '../../../utils/result';
import { selectCartLine, selectCartLines } from '../../selectors/cartSelectors';
import { selectCanChangePrice } from '../../selectors/lineSelectors';
import { lineChanged } from '../../slices/cartFeedbackSlice';
import { selectCart } from '../../slices/cartsSlice';
import { selectStoreProfile } from '../../slices/catalogSlice';
import { selectIsOffline } from '../../slices/connectionSlice';
import type { AppThunk, RootState } from '../../types';
import { requestApproval } from '../auth/approvalThunks';
import { OFFLINE } from '../failures';
import { LINE_NOT_FOUND, saveLines } from './cartThunks';
import { editCart, forceCartChange } from './editCart';

const LINE_CHANGED = createFailure('cart_changed', 'This item changed. Check it, then try again.');

export interface PriceChangeInput {
  lineId: string;
  unitPrice: Cents;
  reason: string;
  /** `one` moves one unit to a line of its own. */
  scope: 'one' | 'all';
}

function validatePrice(state: RootState, line: CartLine, unitPrice: Cents): Result {
  if (!selectCanChangePrice(state, line)) {
    return createFailure('invalid_price', 'The price of this item cannot be changed.');
  }
  if (!Number.isInteger(unitPrice) || unitPrice < 0 || unitPrice > MAX_AMOUNT) {
    return createFailure('invalid_price', PRICE_LIMIT_MESSAGE);
  }
  return unitPrice === getListPrice(line)
    ? createFailure('invalid_price', 'That is the regular price.')
    : SUCCESS;
}

/** Changes a line's price. A reduction beyond the store's limit waits for a manager's approval. */
export function changeLinePrice({
  lineId,
  unitPrice,
  reason,
  scope,
}: PriceChangeInput): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const cartId = selectCart(getState()).id;
    const line = selectCartLine(getState(), lineId);
    if (!line) {
      return LINE_NOT_FOUND;
    }
    const validation = validatePrice(getState(), line, unitPrice);
    if (!validation.ok) {
      return validation;
    }
    const listPrice = getListPrice(line);
    const isSplit = scope === 'one' && line.qty > 1;
    const repricedLine = { ...line, unitPrice, ...(isSplit && { id: createId(), qty: 1 }) };
    const priceChange: PriceChange = { listPrice, reason };

    if (needsPriceApproval(listPrice, unitPrice, selectStoreProfile(getState()))) {
      if (selectIsOffline(getState())) {
        return OFFLINE;
      }
      const approval = await dispatch(
        requestApproval({ type: 'price_change', cartId, line: repricedLine, listPrice }),
      );
      if (!approval.ok) {
        return approval;
      }
      // Scans go on while the manager is asked.
      if (selectCartLine(getState(), lineId) !== line) {
        return LINE_CHANGED;
      }
      priceChange.approvalId = approval.value;
      priceChange.approvedQty = repricedLine.qty;
    }

    const changedLine = setPriceChange(repricedLine, priceChange);
    const lines = insertChangedLine(selectCartLines(getState()), line, changedLine, createId());
    const result = dispatch(editCart({ lines }));
    if (result.ok) {
      dispatch(lineChanged({ lineId: changedLine.id }));
    }
    return result;
  };
}

export function undoPriceChange(lineId: string): AppThunk<Result> {
  return (dispatch, getState) => {
    const line = selectCartLine(getState(), lineId);
    return line
      ? dispatch(saveLines(removePriceChange(selectCartLines(getState()), line)))
      : LINE_NOT_FOUND;
  };
}

/** Undoes the price changes of the active cart that a server would reject for lack of an approval. */
export function removeUnapprovedPrices(): AppThunk {
  return (dispatch, getState) => {
    const storeProfile = selectStoreProfile(getState());
    const lines = selectCartLines(getState());
    for (const line of lines.filter(candidate => isPriceUnapproved(candidate, storeProfile))) {
      const changes = { lines: removePriceChange(selectCartLines(getState()), line) };
      const message = `The price change of ${line.nameSnapshot} needs a manager and was undone.`;
      dispatch(forceCartChange(changes, message));
    }
  };
}
