import { getDeletionEventId } from '../../../domain/audit/auditEvent';
import type { Cashier } from '../../../domain/auth/cashier';
import type { CartLine, CartRevision, HeldCart } from '../../../domain/cart/cart';
import {
  createClaimedCart,
  hasContent,
  hasPayment,
  type LocalCart,
} from '../../../domain/cart/localCart';
import {
  exceedsHoldLimit,
  getHeldCartTitle,
  getHoldRevision,
  MAX_LOCAL_HOLD_COUNT,
} from '../../../domain/cart/localHold';
import { MAX_AMOUNT } from '../../../domain/money/money';
import { createFailure, createSuccess, SUCCESS, type Result } from '../../../utils/result';
import { heldOrderDeleted } from '../../actions';
import { selectCartTotals } from '../../selectors/cartSelectors';
import { provisionalEventWithdrawn } from '../../slices/auditSlice';
import { selectCashier } from '../../slices/authSlice';
import {
  cartHeld,
  cartReplaced,
  createNewCart,
  holdRemoved,
  selectCart,
  selectLocalHold,
  selectLocalHolds,
} from '../../slices/cartsSlice';
import { selectLocale } from '../../slices/catalogSlice';
import { selectIsOffline } from '../../slices/connectionSlice';
import { selectIsCloseUnconfirmed, selectRegisterSession } from '../../slices/registerSlice';
import { selectSubmission } from '../../slices/submissionSlice';
import type { AppThunk } from '../../types';
import { CART_LOCKED, createTotalTooLargeFailure, OFFLINE } from '../failures';
import { claimAsHold } from './claimThunks';
import { deleteServerCart, syncHolds, uploadHold } from './holdSyncThunks';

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
const TOO_MANY_HOLDS = createFailure(
  'too_many_holds',
  `This register is full: it keeps ${MAX_LOCAL_HOLD_COUNT} unsent orders, or fewer large ones. Finish or delete one in Held Orders first.`,
);
const CLOSE_UNCONFIRMED = createFailure(
  'unconfirmed_close',
  'Closing this register was not confirmed. Finish closing it, then recall the order.',
);

interface HoldOptions {
  /** Replaces the cart's label. An empty one removes it. */
  typedLabel?: string;
  /** The hold that is about to be recalled, which does not count toward the limit. */
  recalledId?: string;
}

/** Moves the current cart to this device's holds, and returns its title. */
function moveCartToHolds({ typedLabel, recalledId }: HoldOptions): AppThunk<Result<string>> {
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
      return createTotalTooLargeFailure(selectLocale(state));
    }
    const updatedAt = new Date().toISOString();
    const label = (typedLabel ?? cart.label)?.trim() || null;
    const hold = {
      cart: { ...cart, label, updatedAt, revision: getHoldRevision(cart) },
      cashierName: selectCashier(state)?.name ?? '',
      total,
      uploadStarted: false,
    };
    const otherHolds = selectLocalHolds(state).filter(other => other.cart.id !== recalledId);
    if (exceedsHoldLimit([...otherHolds, hold])) {
      return TOO_MANY_HOLDS;
    }
    dispatch(cartHeld({ hold, nextCart: createNewCart() }));
    return createSuccess(getHeldCartTitle(hold.cart, selectLocale(state)));
  };
}

/**
 * Holds the current cart and resolves with its title once it is stored; a listener uploads it.
 * A cart with a payment is set aside instead: it stays on this device.
 */
export function holdCart(typedLabel?: string): AppThunk<Promise<Result<string>>> {
  return async (dispatch, _getState, { persistence }) => {
    const result = dispatch(moveCartToHolds({ typedLabel }));
    return !result.ok || (await persistence.save()) ? result : HOLD_NOT_STORED;
  };
}

/** Makes `cart` current. A current cart with content is held, so that nothing is lost. */
export function switchToCart(cart: LocalCart): AppThunk<Result> {
  return (dispatch, getState) => {
    if (hasContent(selectCart(getState()))) {
      const result = dispatch(moveCartToHolds({ recalledId: cart.id }));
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
  return async (dispatch, getState) =>
    selectIsOffline(getState()) ? OFFLINE : dispatch(uploadHold(cartId));
}

/** Call it in the hold queue, so that no upload releases the claim before the cart is current. */
function claimAndRecall(
  order: CartRevision,
  linesAtRequest: CartLine[],
): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const serverCopy = await dispatch(requireServerCopy(order.id));
    const claim = serverCopy.ok ? await dispatch(claimAsHold(order)) : serverCopy;
    if (!claim.ok) {
      return claim;
    }
    const cart = selectCart(getState());
    if (cart.id === order.id) {
      return SUCCESS;
    }
    // A slow claim must not swap out a sale that has been rung up since.
    return cart.lines === linesAtRequest
      ? dispatch(
          switchToCart(createClaimedCart(claim.value, selectRegisterSession(getState())?.id)),
        )
      : CART_CHANGED_DURING_RECALL;
  };
}

/** Recalls the listed order. If the current cart has content, the caller has asked to hold it. */
export function recallHeldOrder({ id, revision }: CartRevision): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { enqueueHoldSync }) => {
    const hold = selectLocalHold(getState(), id);
    if (hold && !hold.uploadStarted) {
      return dispatch(switchToCart(hold.cart));
    }
    if (selectIsCloseUnconfirmed(getState())) {
      return CLOSE_UNCONFIRMED;
    }
    const { lines } = selectCart(getState());
    const result = await enqueueHoldSync(() => dispatch(claimAndRecall({ id, revision }, lines)));
    if (!result.ok) {
      // Not awaited: it releases the claim, if there is one, while the cashier goes on.
      dispatch(syncHolds());
    }
    return result;
  };
}

/** A provisional audit event is stored first, so that a kill during the request cannot lose it. */
function sendAuditedDeletion(cart: HeldCart, cashier: Cashier | null): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { auditStorage }) => {
    dispatch(heldOrderDeleted({ cart, cashier, status: 'sending' }));
    await auditStorage.sync();
    const result = await dispatch(deleteServerCart({ id: cart.id, revision: cart.revision }));
    dispatch(provisionalEventWithdrawn(getDeletionEventId(cart)));
    if (result.status === 'accepted' || result.status === 'unknown') {
      dispatch(heldOrderDeleted({ cart, cashier, status: result.status }));
    }
    return result.ok ? SUCCESS : result;
  };
}

/** Deletes the listed order. The caller has asked for confirmation. */
export function deleteHeldOrder(cart: HeldCart): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { enqueueHoldSync, persistence }) => {
    const { id, revision } = cart;
    const cashier = selectCashier(getState());
    const hold = selectLocalHold(getState(), id);
    if (hold && hasPayment(hold.cart)) {
      return createFailure(
        'has_payment',
        'This order has a payment. Recall it to finish or cancel it.',
      );
    }
    if (hold && !hold.uploadStarted && hold.cart.claimedRevision === null) {
      dispatch(holdRemoved({ id, revision }));
      dispatch(heldOrderDeleted({ cart, cashier, status: 'accepted' }));
      return (await persistence.save()) ? SUCCESS : DELETION_NOT_STORED;
    }
    const serverCopy = await enqueueHoldSync(() => dispatch(requireServerCopy(id)));
    return serverCopy.ok ? dispatch(sendAuditedDeletion(cart, cashier)) : serverCopy;
  };
}
