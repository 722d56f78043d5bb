import { getResult } from '../../../api/apiError';
import { UNTRACKED } from '../../../api/baseApi';
import { heldCartsApi, type CartVersion } from '../../../api/heldCartsApi';
import type { CartRevision, HeldCart } from '../../../domain/cart/cart';
import type { LocalHold } from '../../../domain/cart/localCart';
import { createReleasingHold } from '../../../domain/cart/localHold';
import { createFailure, createSuccess, SUCCESS, type Result } from '../../../utils/result';
import { selectRecalledOrders } from '../../selectors/heldOrderSelectors';
import {
  claimEnded,
  claimsReleased,
  claimStarted,
  selectIsClaimPending,
  selectPendingClaims,
} from '../../slices/cartsSlice';
import { selectIsOffline } from '../../slices/connectionSlice';
import { selectRegisterSession } from '../../slices/registerSlice';
import type { AppThunk } from '../../types';
import { fetchRegisterSummary } from '../register/summaryThunks';
import { sendWrite, storeThenSend, type Write, type WriteResult } from '../storeThenSend';

const { claimHeldCart, listHeldVersions, saveHeldCart } = heldCartsApi.endpoints;

const CLAIM_NOT_RELEASED = createFailure(
  'no_response',
  'A recalled order could not be returned to Held Orders. Check the Wi-Fi, then try again.',
);

/** Claims `order` and adds it to the local holds. The claim is pending while its outcome is unknown. */
export function claimAsHold(order: CartRevision): AppThunk<Promise<WriteResult<HeldCart>>> {
  return async (dispatch, getState) => {
    const write: Write<HeldCart> = {
      request: claimHeldCart.initiate(order, UNTRACKED),
      rejectionCodes: ['revision_conflict', 'cart_already_sold'],
      rollBack: () => dispatch(claimEnded(order)),
    };
    const result = await dispatch(
      selectIsClaimPending(getState(), order)
        ? sendWrite({ ...write, isResend: true, shouldRetry: false })
        : storeThenSend({ ...write, pendingAction: claimStarted(order) }),
    );
    if (result.ok) {
      const hold = createReleasingHold(result.value, selectRegisterSession(getState())?.id);
      dispatch(claimEnded({ ...order, hold }));
    }
    return result;
  };
}

/** Another register's claim has the same revision, so the time decides. A server may round it to seconds. */
function isSameVersion(a: CartVersion, b: CartVersion): boolean {
  const differenceMs = Math.abs(Date.parse(a.updatedAt) - Date.parse(b.updatedAt));
  return a.id === b.id && a.revision === b.revision && differenceMs < 1_000;
}

/** Resolves with whether `id` is this device's register session, and the server still has it open. */
function checkSessionOpen(id: string | undefined): AppThunk<Promise<Result<boolean>>> {
  return async (dispatch, getState) => {
    if (id === undefined || id !== selectRegisterSession(getState())?.id) {
      return createSuccess(false);
    }
    const summary = await dispatch(fetchRegisterSummary(id));
    if (summary.ok) {
      return createSuccess(summary.value.status === 'open');
    }
    return summary.error.code === 'not_found' ? createSuccess(false) : summary;
  };
}

/**
 * Resolves with whether the acknowledged upload of `hold` is known to have taken effect. A server
 * also acknowledges one that it ignores, because another register took the order after a lost claim.
 */
export function checkUploadApplied({
  cart,
  isUnchanged,
}: LocalHold): AppThunk<Promise<Result<boolean>>> {
  return async dispatch => {
    if (cart.claimedRevision === null || isUnchanged) {
      return createSuccess(true);
    }
    const wasClaimKept = await dispatch(checkSessionOpen(cart.claimSessionId));
    if (!wasClaimKept.ok || wasClaimKept.value) {
      return wasClaimKept;
    }
    const list = await getResult(dispatch(listHeldVersions.initiate(undefined, UNTRACKED)));
    return list.ok ? createSuccess(list.value.some(listed => isSameVersion(listed, cart))) : list;
  };
}

function isUnanswered(result: WriteResult<unknown>): boolean {
  return result.status === 'unknown' && result.error.outcome === 'unknown';
}

/** Returns every recalled order to the server, before this device forgets them. */
export function releaseAllClaims(): AppThunk<Promise<Result>> {
  return (dispatch, getState, { enqueueHoldSync, persistence }) =>
    enqueueHoldSync(async () => {
      if (selectIsOffline(getState())) {
        return SUCCESS;
      }
      for (const order of selectPendingClaims(getState())) {
        if (isUnanswered(await dispatch(claimAsHold(order)))) {
          return CLAIM_NOT_RELEASED;
        }
      }
      // Stored first, because the device keeps these orders if a release or Unpair fails.
      dispatch(claimsReleased());
      await persistence.save();
      for (const heldCart of selectRecalledOrders(getState())) {
        const request = saveHeldCart.initiate(heldCart, UNTRACKED);
        if (isUnanswered(await dispatch(sendWrite({ request })))) {
          return CLAIM_NOT_RELEASED;
        }
      }
      return SUCCESS;
    });
}
