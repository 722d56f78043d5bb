import { getResult, isRejection, type ApiError } from '../../api/apiError';
import { UNTRACKED } from '../../api/baseApi';
import { heldCartsApi, type CartRevision } from '../../api/heldCartsApi';
import type { HeldCart } from '../../domain/cart/cart';
import { hasPayment, toHeldCart } from '../../domain/cart/localCart';
import { SUCCESS, type Failure, type Result } from '../../utils/result';
import { selectCashier } from '../slices/authSlice';
import {
  pendingDeletionCleared,
  holdRemoved,
  selectLocalHold,
  selectLocalHolds,
  selectPendingDeletions,
  uploadStartedChanged,
} from '../slices/cartsSlice';
import { selectIsOffline } from '../slices/connectionSlice';
import type { AppThunk } from '../types';
import { OFFLINE, STORAGE_FAILED } from './failures';

/**
 * Replaces the row of `cartId` in the cached server list, or with null removes it. Otherwise Held
 * Orders would omit an uploaded cart, or list a deleted one, until the list is refetched.
 */
function updateCachedRow(cartId: string, heldCart: HeldCart | null): AppThunk {
  return dispatch => {
    dispatch(
      heldCartsApi.util.updateQueryData('listHeldCarts', undefined, list => {
        list.carts = list.carts.filter(({ id }) => id !== cartId).concat(heldCart ?? []);
      }),
    );
  };
}

function uploadHold(cartId: string): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { persistence }) => {
    const hold = selectLocalHold(getState(), cartId);
    if (!hold || hasPayment(hold.cart)) {
      return SUCCESS;
    }
    if (selectIsOffline(getState())) {
      return OFFLINE;
    }
    const cartRevision = { id: cartId, revision: hold.cart.revision };
    const restoreUploadStarted = uploadStartedChanged({
      ...cartRevision,
      isStarted: hold.uploadStarted,
    });

    // Stored first: after a crash, the hold must not be recalled locally while the server has it.
    dispatch(uploadStartedChanged({ ...cartRevision, isStarted: true }));
    if (!(await persistence.save())) {
      dispatch(restoreUploadStarted);
      return STORAGE_FAILED;
    }
    const heldCart = toHeldCart(hold);
    const result = await getResult(
      dispatch(heldCartsApi.endpoints.saveHeldCart.initiate(heldCart, UNTRACKED)),
    );
    if (result.ok) {
      dispatch(updateCachedRow(cartId, heldCart));
      dispatch(holdRemoved(cartRevision));
      return SUCCESS;
    }
    if (result.error.outcome !== 'unknown') {
      // This request stored nothing, so a first upload leaves the hold recallable here.
      dispatch(restoreUploadStarted);
    }
    return result;
  };
}

export function deleteServerCart(cart: CartRevision): AppThunk<Promise<Result<unknown, ApiError>>> {
  return async dispatch => {
    const result = await getResult(
      dispatch(heldCartsApi.endpoints.deleteHeldCart.initiate(cart, UNTRACKED)),
    );
    if (result.ok) {
      dispatch(updateCachedRow(cart.id, null));
    }
    return result;
  };
}

function sendDeletion(cart: CartRevision): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { persistence }) => {
    if (selectIsOffline(getState()) || selectCashier(getState()) === null) {
      return OFFLINE;
    }
    // Stored first: after a crash, the cart must not return while the server has deleted it.
    if (!(await persistence.save())) {
      return STORAGE_FAILED;
    }
    const result = await dispatch(deleteServerCart(cart));
    if (!result.ok && result.error.outcome !== 'rejected') {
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
