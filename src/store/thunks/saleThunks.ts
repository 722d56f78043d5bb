import { getResult, type ApiError } from '../../api/apiError';
import { UNTRACKED } from '../../api/baseApi';
import { salesApi } from '../../api/salesApi';
import { getCartFields, type LocalCart, type SubmittingCart } from '../../domain/cart/localCart';
import type { Cents } from '../../domain/money/money';
import type { Sale } from '../../domain/sale/sale';
import type { Tender } from '../../domain/payment/tender';
import { createSuccess, SUCCESS, type Failure, type Result } from '../../utils/result';
import { cartReplaced, cartStatusChanged, createNewCart, selectCart } from '../slices/cartsSlice';
import { selectIsOffline } from '../slices/connectionSlice';
import { registerClosed } from '../slices/registerSlice';
import { selectSubmission, submissionChanged } from '../slices/submissionSlice';
import type { AppThunk } from '../types';
import { buildSaleRequest } from './buildSaleRequest';
import { CART_LOCKED, OFFLINE } from './failures';
import { printSaleReceipt } from './printThunks';

/*
 * active ──submitSale──▶ submitting ──sale──────────────▶ completed ─────▶ new cart
 *    ▲                       │ ├──────cart_already_sold─▶ already_sold ──▶ new cart
 *    └──rejected, cancelled──┘ └──────no outcome────────▶ submitting, until resendSale or cancelSale
 */

const CANCELLED: Failure = { code: 'attempt_cancelled', message: 'The sale was cancelled.' };
const NOT_STORED: Failure = {
  code: 'storage_failed',
  message:
    'This device could not save the payment, so it was not sent. Free up some storage space.',
};

/** Ends the submission of `cart`, unless Unpair has removed that cart in the meantime. */
function endSubmission(cart: SubmittingCart, nextCart: LocalCart): AppThunk {
  return (dispatch, getState) => {
    if (selectCart(getState()).id === cart.id) {
      dispatch(cartStatusChanged(nextCart));
    }
    dispatch(submissionChanged({ activity: 'idle', failure: null }));
  };
}

function completeSale(cart: SubmittingCart, sale: Sale): AppThunk<Result> {
  return dispatch => {
    const fields = getCartFields(cart);
    dispatch(
      endSubmission(cart, { ...fields, status: 'completed', sale, isDrawerPulseSent: false }),
    );
    // Not awaited: Receipt Done shows the change while the receipt prints.
    dispatch(printSaleReceipt());
    return SUCCESS;
  };
}

function reopenCart(cart: SubmittingCart, { code, message }: Failure): AppThunk<Result> {
  return dispatch => {
    const rejection = { code, message };
    dispatch(endSubmission(cart, { ...getCartFields(cart), status: 'active', rejection }));
    if (code === 'register_closed') {
      dispatch(registerClosed({ registerSessionId: cart.request.registerSessionId }));
    }
    return { ok: false, error: rejection };
  };
}

/** Only a rejection that echoes the attemptId is an outcome. Anything else leaves it unknown. */
function handleSaleError(cart: SubmittingCart, error: ApiError): AppThunk<Result> {
  return dispatch => {
    if (error.outcome !== 'rejected' || error.attemptId !== cart.request.attemptId) {
      dispatch(submissionChanged({ activity: 'idle', failure: error }));
    } else if (error.code === 'cart_already_sold') {
      const saleNumber = error.saleNumber ?? null;
      dispatch(endSubmission(cart, { ...getCartFields(cart), status: 'already_sold', saleNumber }));
    } else {
      dispatch(reopenCart(cart, error));
    }
    return { ok: false, error };
  };
}

function sendSale(cart: SubmittingCart): AppThunk<Promise<Result>> {
  return async dispatch => {
    const sale = { cartId: cart.id, request: cart.request };
    const result = await getResult(
      dispatch(salesApi.endpoints.createSale.initiate(sale, UNTRACKED)),
    );
    return dispatch(
      result.ok ? completeSale(cart, result.value) : handleSaleError(cart, result.error),
    );
  };
}

/**
 * Confirm payment. `confirmedTotal` is the total on screen, and `finalTender` pays what the
 * recorded tenders leave. Once the cart is `submitting`, its status holds the outcome.
 */
export function submitSale(
  confirmedTotal: Cents,
  finalTender: Tender | null,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { persistence }) => {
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
    const cart: SubmittingCart = {
      ...getCartFields(activeCart),
      status: 'submitting',
      tenders: request.value.tenders,
      request: request.value,
    };
    dispatch(submissionChanged({ activity: 'sending' }));
    dispatch(cartStatusChanged(cart));

    // Stored before it is sent: after a crash, the device must know that this attempt exists.
    if (!(await persistence.save())) {
      return dispatch(reopenCart(cart, NOT_STORED));
    }
    return dispatch(sendSale(cart));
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
export function resendSale(): AppThunk<Promise<Result>> {
  return async dispatch => {
    const cart = dispatch(beginResolution('resending'));
    return cart.ok ? dispatch(sendSale(cart.value)) : cart;
  };
}

/** Cancel sale. The cart ends `completed` if the server had recorded the attempt, else `active`. */
export function cancelSale(): AppThunk<Promise<Result>> {
  return async dispatch => {
    const cart = dispatch(beginResolution('cancelling'));
    if (!cart.ok) {
      return cart;
    }
    const { attemptId } = cart.value.request;
    const result = await getResult(
      dispatch(salesApi.endpoints.cancelSaleAttempt.initiate(attemptId, UNTRACKED)),
    );
    if (!result.ok) {
      dispatch(submissionChanged({ activity: 'idle', failure: result.error }));
      return result;
    }
    const { sale } = result.value;
    dispatch(sale ? completeSale(cart.value, sale) : reopenCart(cart.value, CANCELLED));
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
