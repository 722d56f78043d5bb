import { getResult } from '../../../api/apiError';
import { UNTRACKED } from '../../../api/baseApi';
import { heldCartsApi } from '../../../api/heldCartsApi';
import type { CartRevision, HeldCart } from '../../../domain/cart/cart';
import { createReleasingHold } from '../../../domain/cart/localHold';
import { createFailure, createSuccess, SUCCESS, type Result } from '../../../utils/result';
import { selectRecalledOrders } from '../../selectors/heldOrderSelectors';
import {
  claimEnded,
  claimStarted,
  selectIsClaimPending,
  selectPendingClaims,
} from '../../slices/cartsSlice';
import { selectIsOffline } from '../../slices/connectionSlice';
import type { AppThunk } from '../../types';
import { sendWrite, storeThenSend, type Write, type WriteResult } from '../storeThenSend';

const { claimHeldCart, listHeldRevisions, saveHeldCart } = heldCartsApi.endpoints;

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
      dispatch(claimEnded({ ...order, hold: createReleasingHold(result.value) }));
    }
    return result;
  };
}

/**
 * Resolves with whether the server still has `cartId` as this device recalled it. Closing the
 * register on the server releases a claim, and the response to an upload does not reveal that.
 */
export function checkClaim(
  cartId: string,
  claimedRevision: number,
): AppThunk<Promise<Result<boolean>>> {
  return async dispatch => {
    const list = await getResult(dispatch(listHeldRevisions.initiate(undefined, UNTRACKED)));
    return list.ok
      ? createSuccess(
          list.value.some(({ id, revision }) => id === cartId && revision === claimedRevision),
        )
      : list;
  };
}

function isUnanswered(result: WriteResult<unknown>): boolean {
  return result.status === 'unknown' && result.error.outcome === 'unknown';
}

/** Returns every recalled order to the server, before this device forgets them. */
export function releaseAllClaims(): AppThunk<Promise<Result>> {
  return (dispatch, getState, { enqueueHoldSync }) =>
    enqueueHoldSync(async () => {
      if (selectIsOffline(getState())) {
        return SUCCESS;
      }
      for (const order of selectPendingClaims(getState())) {
        if (isUnanswered(await dispatch(claimAsHold(order)))) {
          return CLAIM_NOT_RELEASED;
        }
      }
      for (const heldCart of selectRecalledOrders(getState())) {
        const request = saveHeldCart.initiate(heldCart, UNTRACKED);
        if (isUnanswered(await dispatch(sendWrite({ request })))) {
          return CLAIM_NOT_RELEASED;
        }
      }
      return SUCCESS;
    });
}
