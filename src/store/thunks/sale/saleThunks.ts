import type { ApiError } from '../../../api/apiError';
import { UNTRACKED } from '../../../api/baseApi';
import { salesApi } from '../../../api/salesApi';
import type { LocalCart, SubmittingCart } from '../../../domain/cart/localCart';
import type { Cents } from '../../../domain/money/money';
import type { Tender } from '../../../domain/payment/tender';
import type { Sale } from '../../../domain/sale/sale';
import { createSuccess, SUCCESS, type Failure, type Result } from '../../../utils/result';
import {
  cartReplaced,
  cartStatusChanged,
  createNewCart,
  selectCart,
} from '../../slices/cartsSlice';
import { selectIsOffline } from '../../slices/connectionSlice';
import { registerClosed } from '../../slices/registerSlice';
import { selectSubmission, submissionChanged } from '../../slices/submissionSlice';
import type { AppThunk } from '../../types';
import { buildSaleRequest } from './buildSaleRequest';
import { CART_LOCKED, OFFLINE } from '../failures';
import { startSaleJob } from './saleReceiptThunks';
import { sendWrite, storeThenSend, type Write, type WriteResult } from '../storeThenSend';

/*
 * active ──submitSale──▶ submitting ──sale──────────────▶ completed ─────▶ new cart
 *    ▲                       │ ├──────cart_already_sold─▶ already_sold ──▶ new cart
 *    └──rejected, cancelled──┘ └──────no outcome────────▶ submitting, until resendSale or cancelSale
 */

const CANCELLED: Failure = { code: 'attempt_cancelled', message: 'The sale was cancelled.' };
const NOT_STORED_MESSAGE =
  'This device could not save the payment, so it was not sent. Free up some storage space.';

/** Gives the submitting cart the status of `cart`, unless Unpair has removed that cart in the meantime. */
function endSubmission(cart: LocalCart): AppThunk {
  return (dispatch, getState) => {
    if (selectCart(getState()).id === cart.id) {
      dispatch(cartStatusChanged(cart));
    }
    dispatch(submissionChanged({ activity: 'idle', failure: null }));
  };
}

function completeSale({ request, ...cart }: SubmittingCart, recordedSale: Sale): AppThunk {
  return dispatch => {
    // A server need not state the points spent. The balance is not derived: only the server knows it.
    const sale = {
      ...recordedSale,
      pointsSpent: recordedSale.pointsSpent ?? request.reward?.pointsCost,
    };
    dispatch(endSubmission({ ...cart, status: 'completed', sale, drawerPulse: 'not_sent' }));
    // Not awaited: Receipt Done shows the change while the receipt prints.
    dispatch(startSaleJob());
  };
}

function rejectSale(
  { request, ...cart }: SubmittingCart,
  error: Failure & Partial<ApiError>,
): AppThunk {
  return dispatch => {
    const { code, saleNumber = null } = error;
    const message = code === 'storage_failed' ? NOT_STORED_MESSAGE : error.message;
    dispatch(
      endSubmission(
        code === 'cart_already_sold'
          ? { ...cart, status: 'already_sold', saleNumber }
          : { ...cart, status: 'active', rejection: { code, message } },
      ),
    );
    if (code === 'register_closed') {
      dispatch(registerClosed({ registerSessionId: request.registerSessionId }));
    }
  };
}

function sendSale(cart: SubmittingCart, isResend: boolean): AppThunk<Promise<WriteResult<Sale>>> {
  return async dispatch => {
    const { id: cartId, request } = cart;
    const write: Write<Sale> = {
      request: salesApi.endpoints.createSale.initiate({ cartId, request }, UNTRACKED),
      attemptId: request.attemptId,
      rollBack: error => dispatch(rejectSale(cart, error)),
    };
    const result = await dispatch(
      isResend
        ? sendWrite(write)
        : storeThenSend({ ...write, pendingAction: cartStatusChanged(cart) }),
    );
    if (result.status === 'accepted') {
      dispatch(completeSale(cart, result.value));
    } else if (result.status === 'unknown') {
      dispatch(submissionChanged({ activity: 'idle', failure: result.error }));
    }
    return result;
  };
}

/**
 * Confirm payment. `confirmedTotal` is the total on screen, and `finalTender` pays what the
 * recorded tenders leave. A `WriteResult` is also shown by the cart's status.
 */
export function submitSale(
  confirmedTotal: Cents,
  finalTender: Tender | null,
): AppThunk<Promise<Result<never> | WriteResult<Sale>>> {
  return async (dispatch, getState) => {
    const activeCart = selectCart(getState());
    if (activeCart.status !== 'active') {
      return CART_LOCKED;
    }
    if (selectIsOffline(getState())) {
      return OFFLINE;
    }
    const request = buildSaleRequest(getState(), confirmedTotal, finalTender);
    if (!request.ok) {
      return request;
    }
    const { rejection, ...fields } = activeCart;
    const cart: SubmittingCart = {
      ...fields,
      status: 'submitting',
      tenders: request.value.tenders,
      request: request.value,
    };
    dispatch(submissionChanged({ activity: 'sending' }));
    return dispatch(sendSale(cart, false));
  };
}

/** Returns the cart whose outcome is unknown, and marks `activity` as in flight for it. */
function beginResolution(activity: 'resending' | 'cancelling'): AppThunk<Result<SubmittingCart>> {
  return (dispatch, getState) => {
    const cart = selectCart(getState());
    if (cart.status !== 'submitting' || selectSubmission(getState()).activity !== 'idle') {
      return CART_LOCKED;
    }
    if (selectIsOffline(getState())) {
      return OFFLINE;
    }
    dispatch(submissionChanged({ activity }));
    return createSuccess(cart);
  };
}

/** Try again: sends the stored request with the same key and attemptId. */
export function resendSale(): AppThunk<Promise<Result<Sale>>> {
  return async dispatch => {
    const cart = dispatch(beginResolution('resending'));
    return cart.ok ? dispatch(sendSale(cart.value, true)) : cart;
  };
}

/** Cancel sale. The cart ends `completed` if the server had recorded the attempt, else `active`. */
export function cancelSale(): AppThunk<Promise<Result>> {
  return async dispatch => {
    const cart = dispatch(beginResolution('cancelling'));
    if (!cart.ok) {
      return cart;
    }
    const attempt = { cartId: cart.value.id, request: cart.value.request };
    const request = salesApi.endpoints.cancelSaleAttempt.initiate(attempt, UNTRACKED);
    const result = await dispatch(sendWrite({ request }));
    if (!result.ok) {
      dispatch(submissionChanged({ activity: 'idle', failure: result.error }));
      return result;
    }
    const { sale } = result.value;
    dispatch(sale ? completeSale(cart.value, sale) : rejectSale(cart.value, CANCELLED));
    return SUCCESS;
  };
}

/** Replaces a completed or already sold cart with an empty one. */
export function startNewSale(): AppThunk {
  return (dispatch, getState) => {
    const { status } = selectCart(getState());
    if (status === 'completed' || status === 'already_sold') {
      dispatch(cartReplaced(createNewCart()));
    }
  };
}
