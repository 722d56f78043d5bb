import { MAX_LINE_COUNT, MAX_QTY } from '../../../domain/cart/cart';
import type { CartChanges } from '../../../domain/cart/localCart';
import { MAX_AMOUNT, type Cents } from '../../../domain/money/money';
import { formatInteger } from '../../../utils/formatCount';
import { createFailure, SUCCESS, type Result } from '../../../utils/result';
import {
  selectAcknowledgedTotal,
  selectCartTotals,
  selectTotalsOfCart,
} from '../../selectors/cartSelectors';
import { cartMessageAdded, cartMessagesDismissed } from '../../slices/cartFeedbackSlice';
import { cartEdited, selectCart } from '../../slices/cartsSlice';
import { selectLocale } from '../../slices/catalogSlice';
import type { AppThunk } from '../../types';
import { CART_LOCKED, createTotalTooLargeFailure } from '../failures';

const INVALID_QTY = createFailure('invalid_qty', `A line can have 1 to ${MAX_QTY} units.`);

/** Applies a cashier's change to the current cart. It enforces the status and the limits. */
export function editCart(changes: CartChanges): AppThunk<Result> {
  return (dispatch, getState) => {
    const state = getState();
    const cart = selectCart(state);
    if (cart.status !== 'active') {
      return CART_LOCKED;
    }
    const editedCart = { ...cart, ...changes };
    if (editedCart.lines.length > MAX_LINE_COUNT) {
      const limit = formatInteger(MAX_LINE_COUNT, selectLocale(state));
      return createFailure('too_many_lines', `A cart can have at most ${limit} lines.`);
    }
    if (editedCart.lines.some(({ qty }) => !Number.isInteger(qty) || qty < 1 || qty > MAX_QTY)) {
      return INVALID_QTY;
    }
    const previousTotal = selectCartTotals(state).total;
    const { total } = selectTotalsOfCart(state, editedCart);
    if (total > Math.max(MAX_AMOUNT, previousTotal)) {
      return createTotalTooLargeFailure(selectLocale(state));
    }
    // An edit that leaves the total alone, such as a tender, acknowledges nothing.
    const acknowledgedTotal = total === previousTotal ? selectAcknowledgedTotal(state) : total;
    dispatch(cartEdited({ acknowledgedTotal, ...changes, updatedAt: new Date().toISOString() }));
    return SUCCESS;
  };
}

/** The cashier has seen `total`, and the messages about what the store changed in the cart. */
export function acknowledgeCartChanges(total: Cents): AppThunk {
  return dispatch => {
    dispatch(editCart({ acknowledgedTotal: total }));
    dispatch(cartMessagesDismissed());
  };
}

/**
 * Applies a change that the store's rules require, and reports it with `message`. Unlike
 * `editCart`, it ignores the limits and leaves the new total unacknowledged.
 */
export function forceCartChange(changes: CartChanges, message: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(cartEdited({ ...changes, updatedAt: selectCart(getState()).updatedAt }));
    dispatch(cartMessageAdded(message));
  };
}
