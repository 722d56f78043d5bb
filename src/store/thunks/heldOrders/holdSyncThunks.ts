import { isRejection } from '../../../api/apiError';
import { UNTRACKED } from '../../../api/baseApi';
import { heldCartsApi } from '../../../api/heldCartsApi';
import type { CartRevision, HeldCart } from '../../../domain/cart/cart';
import { hasPayment, toHeldCart, type LocalHold } from '../../../domain/cart/localCart';
import { createChangedCopy } from '../../../domain/cart/localHold';
import { createId } from '../../../utils/createId';
import { SUCCESS, type Failure, type Result } from '../../../utils/result';
import { selectCashier } from '../../slices/authSlice';
import {
  holdCopied,
  holdRemoved,
  pendingDeletionCleared,
  selectLocalHold,
  selectLocalHolds,
  selectPendingClaims,
  selectPendingDeletions,
  uploadStartedChanged,
} from '../../slices/cartsSlice';
import { selectLocale } from '../../slices/catalogSlice';
import { selectIsOffline } from '../../slices/connectionSlice';
import { selectIsCloseUnconfirmed } from '../../slices/registerSlice';
import type { AppThunk } from '../../types';
import { OFFLINE } from '../failures';
import { storeThenSend, type WriteResult } from '../storeThenSend';
import { checkUploadApplied, claimAsHold } from './claimThunks';

/**
 * Replaces the row of `cartId` in the cached server list, or with null removes it. Otherwise Held
 * Orders would omit an uploaded cart, or list a deleted one, until the list is refetched.
 */
function updateCachedRow(cartId: string, heldCart: HeldCart | null): AppThunk {
  return dispatch => {
    dispatch(
      heldCartsApi.util.updateQueryData('listHeldCarts', undefined, carts =>
        carts.filter(({ id }) => id !== cartId).concat(heldCart ?? []),
      ),
    );
  };
}

function sendHold(hold: LocalHold): AppThunk<Promise<Result>> {
  return async dispatch => {
    const cartId = hold.cart.id;
    const cartRevision = { id: cartId, revision: hold.cart.revision };
    const heldCart = toHeldCart(hold);
    const result = await dispatch(
      storeThenSend({
        // After a crash, the hold must not be recalled locally while the server has it.
        pendingAction: uploadStartedChanged({ ...cartRevision, isStarted: true }),
        request: heldCartsApi.endpoints.saveHeldCart.initiate(heldCart, UNTRACKED),
        isResend: hold.uploadStarted,
        shouldRetry: false,
        rollBack: () =>
          dispatch(uploadStartedChanged({ ...cartRevision, isStarted: hold.uploadStarted })),
      }),
    );
    if (!result.ok) {
      return result;
    }
    dispatch(updateCachedRow(cartId, heldCart));
    return SUCCESS;
  };
}

/** The changes to an order that another register has claimed meanwhile become a new order. */
export function uploadHold(cartId: string): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const hold = selectLocalHold(getState(), cartId);
    if (!hold || hasPayment(hold.cart)) {
      return SUCCESS;
    }
    if (selectIsOffline(getState())) {
      return OFFLINE;
    }
    const upload = await dispatch(sendHold(hold));
    const wasApplied = upload.ok ? await dispatch(checkUploadApplied(hold)) : upload;
    if (!wasApplied.ok) {
      return wasApplied;
    }
    if (wasApplied.value) {
      dispatch(holdRemoved({ id: cartId, revision: hold.cart.revision }));
      return SUCCESS;
    }
    const copy = createChangedCopy(hold, createId(), selectLocale(getState()));
    dispatch(holdCopied({ cartId, copy }));
    return dispatch(uploadHold(copy.cart.id));
  };
}

/** Learns the outcome of an interrupted recall's claim, and returns the order to the server. */
function releaseClaim(order: CartRevision): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    // The close releases it, and could do so after the claim is granted.
    if (selectIsCloseUnconfirmed(getState())) {
      return SUCCESS;
    }
    if (selectIsOffline(getState()) || selectCashier(getState()) === null) {
      return OFFLINE;
    }
    const claim = await dispatch(claimAsHold(order));
    return claim.status === 'unknown' ? claim : dispatch(uploadHold(order.id));
  };
}

export function deleteServerCart(
  cart: CartRevision,
  isResend = false,
): AppThunk<Promise<WriteResult<unknown>>> {
  return async dispatch => {
    const request = heldCartsApi.endpoints.deleteHeldCart.initiate(cart, UNTRACKED);
    const rejectionCodes = ['revision_conflict', 'cart_already_sold'] as const;
    const result = await dispatch(storeThenSend({ request, isResend, rejectionCodes }));
    if (result.ok) {
      dispatch(updateCachedRow(cart.id, null));
    }
    return result;
  };
}

function sendDeletion(cart: CartRevision): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    if (selectIsOffline(getState()) || selectCashier(getState()) === null) {
      return OFFLINE;
    }
    const result = await dispatch(deleteServerCart(cart, true));
    if (result.status === 'not_stored' || result.status === 'unknown') {
      return result;
    }
    dispatch(pendingDeletionCleared(cart));
    return SUCCESS;
  };
}

/** Sends every waiting hold, deletion and release. It fails with a rejection only if every failure is one. */
export function syncHolds(): AppThunk<Promise<Result>> {
  return (dispatch, getState, { enqueueHoldSync }) =>
    enqueueHoldSync(async () => {
      const tasks = [
        ...selectLocalHolds(getState()).map(hold => uploadHold(hold.cart.id)),
        ...selectPendingDeletions(getState()).map(sendDeletion),
        ...selectPendingClaims(getState()).map(releaseClaim),
      ];
      const failures: Failure[] = [];
      for (const task of tasks) {
        const result = await dispatch(task);
        if (result.ok) {
          continue;
        }
        failures.push(result.error);
        // Each further upload would set `uploadStarted`, which prevents an offline recall.
        if (result.error.code === 'no_response') {
          break;
        }
      }
      const error = failures.find(failure => !isRejection(failure)) ?? failures[0];
      return error ? { ok: false, error } : SUCCESS;
    });
}
