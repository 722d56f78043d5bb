import { isRejection } from '../../api/apiError';
import { UNTRACKED } from '../../api/baseApi';
import { heldCartsApi } from '../../api/heldCartsApi';
import type { CartRevision, HeldCart } from '../../domain/cart/cart';
import { hasPayment, toHeldCart } from '../../domain/cart/localCart';
import { SUCCESS, type Failure, type Result } from '../../utils/result';
import { selectCashier } from '../slices/authSlice';
import {
  holdRemoved,
  pendingDeletionCleared,
  selectLocalHold,
  selectLocalHolds,
  selectPendingDeletions,
  uploadStartedChanged,
} from '../slices/cartsSlice';
import { selectIsOffline } from '../slices/connectionSlice';
import type { AppThunk } from '../types';
import { OFFLINE } from './failures';
import { storeThenSend, type WriteResult } from './storeThenSend';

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

function uploadHold(cartId: string): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const hold = selectLocalHold(getState(), cartId);
    if (!hold || hasPayment(hold.cart)) {
      return SUCCESS;
    }
    if (selectIsOffline(getState())) {
      return OFFLINE;
    }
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
    dispatch(holdRemoved(cartRevision));
    return SUCCESS;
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

/** Uploads one hold, if it is still on this device, after any upload in progress. */
export function syncHold(cartId: string): AppThunk<Promise<Result>> {
  return (dispatch, _getState, { enqueueHoldSync }) =>
    enqueueHoldSync(() => dispatch(uploadHold(cartId)));
}

/** Sends every waiting hold and deletion. It fails with a rejection only if every failure is one. */
export function syncHolds(): AppThunk<Promise<Result>> {
  return (dispatch, getState, { enqueueHoldSync }) =>
    enqueueHoldSync(async () => {
      const tasks = [
        ...selectLocalHolds(getState()).map(hold => uploadHold(hold.cart.id)),
        ...selectPendingDeletions(getState()).map(sendDeletion),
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
