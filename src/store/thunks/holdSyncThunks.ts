import { getResult, type ApiError } from '../../api/apiError';
import { UNTRACKED } from '../../api/baseApi';
import { heldCartsApi, type CartRevision } from '../../api/heldCartsApi';
import { hasPayment, toHeldCart } from '../../domain/localCart';
import { SUCCESS, type Result } from '../../utils/result';
import { selectCashier } from '../slices/authSlice';
import {
  deletionSettled,
  holdRemoved,
  selectLocalHolds,
  selectPendingDeletions,
  uploadStartedChanged,
} from '../slices/cartsSlice';
import { selectIsOffline } from '../slices/connectionSlice';
import type { AppThunk } from '../types';
import { OFFLINE, STORAGE_FAILED } from './failures';

function uploadHold(cartId: string): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { persistence }) => {
    const hold = selectLocalHolds(getState()).find(({ cart }) => cart.id === cartId);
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
    const result = await getResult(
      dispatch(heldCartsApi.endpoints.saveHeldCart.initiate(toHeldCart(hold), UNTRACKED)),
    );
    if (result.ok) {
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
  return dispatch =>
    getResult(dispatch(heldCartsApi.endpoints.deleteHeldCart.initiate(cart, UNTRACKED)));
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
    dispatch(deletionSettled(cart));
    return SUCCESS;
  };
}

/** Uploads one hold, if it is still on this device, after any upload in progress. */
export function syncHold(cartId: string): AppThunk<Promise<Result>> {
  return (dispatch, _getState, { enqueueHoldSync }) =>
    enqueueHoldSync(() => dispatch(uploadHold(cartId)));
}

/** Sends every waiting hold and deletion, and resolves with the last failure, if any. */
export function syncHolds(): AppThunk<Promise<Result>> {
  return (dispatch, getState, { enqueueHoldSync }) =>
    enqueueHoldSync(async () => {
      const tasks = [
        ...selectLocalHolds(getState()).map(hold => uploadHold(hold.cart.id)),
        ...selectPendingDeletions(getState()).map(sendDeletion),
      ];
      let syncResult: Result = SUCCESS;
      for (const task of tasks) {
        const result = await dispatch(task);
        syncResult = result.ok ? syncResult : result;
        // Going on would make the remaining holds need a server that is not answering.
        if (!result.ok && result.error.code === 'no_response') {
          break;
        }
      }
      return syncResult;
    });
}
