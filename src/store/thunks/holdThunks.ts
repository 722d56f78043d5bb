import { UNTRACKED } from '../../api/baseApi';
import { heldCartsApi } from '../../api/heldCartsApi';
import type { CartRevision } from '../../domain/cart/cart';
import {
  createClaimedCart,
  hasContent,
  hasPayment,
  type LocalCart,
} from '../../domain/cart/localCart';
import { MAX_AMOUNT } from '../../domain/money/money';
import { formatTime } from '../../utils/formatTime';
import { createFailure, createSuccess, SUCCESS, type Result } from '../../utils/result';
import { selectCartTotals } from '../selectors/cartSelectors';
import { selectCashier } from '../slices/authSlice';
import {
  cartHeld,
  cartReplaced,
  createNewCart,
  holdRemoved,
  selectCart,
  selectLocalHold,
} from '../slices/cartsSlice';
import { selectIsOffline } from '../slices/connectionSlice';
import { selectIsCloseUnconfirmed } from '../slices/registerSlice';
import { selectSubmission } from '../slices/submissionSlice';
import type { AppThunk } from '../types';
import { CART_LOCKED, OFFLINE, TOTAL_TOO_LARGE } from './failures';
import { deleteServerCart, syncHold } from './holdSyncThunks';
import { storeThenSend } from './storeThenSend';

const HOLD_NOT_STORED = createFailure(
  'storage_failed',
  'The order is held, but this device could not save it. Keep the app open and free up some storage space.',
);
const DELETION_NOT_STORED = createFailure(
  'storage_failed',
  'The order is deleted, but this device could not save that. Keep the app open and free up some storage space.',
);
const CART_CHANGED_DURING_RECALL = createFailure(
  'cart_changed',
  'The cart changed, so the order was not recalled. It is still in Held Orders.',
);
const CLOSE_UNCONFIRMED = createFailure(
  'unconfirmed_close',
  'Closing this register was not confirmed. Finish closing it, then recall the order.',
);

/** Moves the current cart to this device's holds, and returns its label. */
function moveCartToHolds(typedLabel: string): AppThunk<Result<string>> {
  return (dispatch, getState) => {
    const state = getState();
    const cart = selectCart(state);
    const isHoldable = cart.status === 'active' || cart.status === 'submitting';
    if (!isHoldable || selectSubmission(state).activity !== 'idle') {
      return CART_LOCKED;
    }
    if (!hasContent(cart)) {
      return createFailure('empty_cart', 'Add an item before holding the order.');
    }
    const { total } = selectCartTotals(state);
    if (total > MAX_AMOUNT) {
      return TOTAL_TOO_LARGE;
    }
    const updatedAt = new Date().toISOString();
    const label = typedLabel.trim() || cart.label || cart.customerName || formatTime(updatedAt);
    const hold = {
      cart: { ...cart, label, updatedAt, revision: cart.revision + 1 },
      cashierName: selectCashier(state)?.name ?? '',
      total,
      uploadStarted: false,
    };
    dispatch(cartHeld({ hold, nextCart: createNewCart() }));
    return createSuccess(label);
  };
}

/**
 * Holds the current cart and resolves with its label once it is stored; a listener uploads it.
 * A cart with a payment is set aside instead: it stays on this device.
 */
export function holdCart(typedLabel = ''): AppThunk<Promise<Result<string>>> {
  return async (dispatch, _getState, { persistence }) => {
    const result = dispatch(moveCartToHolds(typedLabel));
    return !result.ok || (await persistence.save()) ? result : HOLD_NOT_STORED;
  };
}

/** Makes `cart` current. A current cart with content is held, so that nothing is lost. */
function switchToCart(cart: LocalCart): AppThunk<Result> {
  return (dispatch, getState) => {
    if (hasContent(selectCart(getState()))) {
      const result = dispatch(moveCartToHolds(''));
      if (!result.ok) {
        return result;
      }
    }
    dispatch(cartReplaced(cart));
    return SUCCESS;
  };
}

/** Ensures that the server has `cartId`, by uploading it if it is still a local hold. */
function requireServerCopy(cartId: string): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    if (selectIsOffline(getState())) {
      return OFFLINE;
    }
    return selectLocalHold(getState(), cartId) ? dispatch(syncHold(cartId)) : SUCCESS;
  };
}

/** Recalls the listed order. If the current cart has content, the caller has asked to hold it. */
export function recallHeldOrder({ id, revision }: CartRevision): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const hold = selectLocalHold(getState(), id);
    if (hold && !hold.uploadStarted) {
      return dispatch(switchToCart(hold.cart));
    }
    if (selectIsCloseUnconfirmed(getState())) {
      return CLOSE_UNCONFIRMED;
    }
    const linesBeforeClaim = selectCart(getState()).lines;
    const serverCopy = await dispatch(requireServerCopy(id));
    if (!serverCopy.ok) {
      return serverCopy;
    }
    const request = heldCartsApi.endpoints.claimHeldCart.initiate({ id, revision }, UNTRACKED);
    // The local copy must be gone from storage, or a crash would list its old revision again.
    const claim = await dispatch(storeThenSend({ request }));
    if (!claim.ok) {
      return claim;
    }
    // A repeated claim must not create a second copy on this device.
    if (selectCart(getState()).id === id || selectLocalHold(getState(), id)) {
      return SUCCESS;
    }
    // A slow claim must not swap out a sale that has been rung up since. The order stays listed.
    return selectCart(getState()).lines === linesBeforeClaim
      ? dispatch(switchToCart(createClaimedCart(claim.value)))
      : CART_CHANGED_DURING_RECALL;
  };
}

/** Deletes the listed order. The caller has asked for confirmation. */
export function deleteHeldOrder({ id, revision }: CartRevision): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { persistence }) => {
    const hold = selectLocalHold(getState(), id);
    if (hold && hasPayment(hold.cart)) {
      return createFailure(
        'has_payment',
        'This order has a payment. Recall it to finish or cancel it.',
      );
    }
    if (hold && !hold.uploadStarted && hold.cart.claimedRevision === null) {
      dispatch(holdRemoved({ id, revision }));
      return (await persistence.save()) ? SUCCESS : DELETION_NOT_STORED;
    }
    const serverCopy = await dispatch(requireServerCopy(id));
    if (!serverCopy.ok) {
      return serverCopy;
    }
    const result = await dispatch(deleteServerCart({ id, revision }));
    return result.ok ? SUCCESS : result;
  };
}
