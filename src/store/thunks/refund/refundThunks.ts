import { UNTRACKED } from '../../../api/baseApi';
import { refundsApi } from '../../../api/refundsApi';
import type { RefundRequest } from '../../../api/schemas/refunds';
import type { Line } from '../../../domain/cart/cart';
import type { Cents } from '../../../domain/money/money';
import { getPaidOutAmount } from '../../../domain/refund/calculateRefund';
import type { SubmittingRefund } from '../../../domain/refund/localRefund';
import type { Refund } from '../../../domain/refund/refund';
import type { RefundDraft } from '../../../domain/refund/refundDraft';
import { createId } from '../../../utils/createId';
import { createFailure, createSuccess, type Result } from '../../../utils/result';
import { selectCartLines } from '../../selectors/cartSelectors';
import { selectWriteOrigin } from '../../selectors/registerSelectors';
import { selectIsOffline } from '../../slices/connectionSlice';
import { refundActivityChanged, selectRefundActivity } from '../../slices/refundActivitySlice';
import { refundChanged, selectLocalRefund } from '../../slices/refundSlice';
import { registerClosed } from '../../slices/registerSlice';
import type { AppThunk, RootState } from '../../types';
import { requestApproval } from '../auth/approvalThunks';
import { clearCart } from '../cart/cartThunks';
import { OFFLINE, PAYOUT_DECLINED, REGISTER_NOT_OPEN } from '../failures';
import { sendWrite, storeThenSend, type Write, type WriteResult } from '../storeThenSend';
import { printRecordedRefund } from './recordedRefundThunks';

const REFUND_IN_PROGRESS = createFailure('unfinished_refund', 'Finish the last refund first.');
const NO_PENDING_REFUND = createFailure('no_pending_refund', 'That refund is already decided.');
const NOTHING_SELECTED = createFailure('not_refundable', 'Choose what to refund.');

export interface RefundInput extends Pick<RefundRequest, 'reason' | 'isRestocked'> {
  draft: RefundDraft;
  /** Asked after the approval of a refund that pays out cash. False cancels the refund. */
  confirmPayout?: (amount: Cents) => Promise<boolean>;
}

/** Empties the cart that a return without a receipt was made from, unless it has changed since. */
function clearReturnedCart({ source }: RefundRequest): AppThunk {
  return (dispatch, getState) => {
    const formatLines = (lines: readonly Line[]) =>
      lines.map(({ id, qty }) => `${id} ${qty}`).join();
    const cartLines = selectCartLines(getState());
    if (source.type === 'no_receipt' && formatLines(source.lines) === formatLines(cartLines)) {
      dispatch(clearCart());
    }
  };
}

/** Ends `pending` as `refund`, or as not recorded when that is null. Unpair may have removed it. */
function endRefundAttempt(pending: SubmittingRefund, refund: Refund | null): AppThunk {
  return (dispatch, getState) => {
    if (selectLocalRefund(getState()) !== pending) {
      return;
    }
    if (refund === null) {
      dispatch(refundChanged(null));
      return;
    }
    const deliveries = { slip: 'not_sent', drawerPulse: 'not_sent' } as const;

    dispatch(
      refundChanged({ status: 'recorded', refund, ruleIds: pending.ruleIds, ...deliveries }),
    );
    dispatch(clearReturnedCart(pending.request));
    // Not awaited: the screen shows what to pay out while the slip prints.
    dispatch(printRecordedRefund());
  };
}

function sendRefund(
  pending: SubmittingRefund,
  activity: 'sending' | 'resending',
): AppThunk<Promise<WriteResult<Refund>>> {
  return async dispatch => {
    const { attemptId, registerSessionId } = pending.request;
    const write: Write<Refund> = {
      request: refundsApi.endpoints.createRefund.initiate(pending, UNTRACKED),
      attemptId,
      rollBack: () => dispatch(endRefundAttempt(pending, null)),
    };
    dispatch(refundActivityChanged(activity));
    const result = await dispatch(
      activity === 'resending'
        ? sendWrite(write)
        : storeThenSend({ ...write, pendingAction: refundChanged(pending) }),
    );
    if (result.ok) {
      dispatch(endRefundAttempt(pending, result.value));
    } else if (result.status === 'rejected' && result.error.code === 'register_closed') {
      dispatch(registerClosed({ registerSessionId }));
    }
    dispatch(refundActivityChanged('idle'));
    return result;
  };
}

/** Records the refund of `input.draft`, once a manager has approved its amount. */
export function submitRefund(
  input: RefundInput,
): AppThunk<Promise<Result<never> | WriteResult<Refund>>> {
  return async (dispatch, getState) => {
    const { reason, isRestocked, confirmPayout } = input;
    const { source, ...draft } = input.draft;
    const { total, taxTotal, card, cash, lines, fees } = draft.content;
    const origin = selectWriteOrigin(getState());
    if (origin === null) {
      return REGISTER_NOT_OPEN;
    }
    if (selectIsOffline(getState())) {
      return OFFLINE;
    }
    if (lines.length + fees.length === 0) {
      return NOTHING_SELECTED;
    }

    const attemptId = createId();
    const amounts = { total, taxTotal, card, cash };
    const approval = await dispatch(
      requestApproval({ type: 'refund', attemptId, amount: getPaidOutAmount(amounts) }),
    );
    if (!approval.ok) {
      return approval;
    }
    if (cash > 0 && confirmPayout && !(await confirmPayout(cash))) {
      return PAYOUT_DECLINED;
    }
    const ids = { attemptId, ...origin, approvalId: approval.value };
    const request = { ...ids, reason, isRestocked, source, amounts };
    return selectLocalRefund(getState()) === null
      ? dispatch(sendRefund({ status: 'submitting', request, ...draft }, 'sending'))
      : REFUND_IN_PROGRESS;
  };
}

/** The refund whose outcome is unknown, if it can be resent or cancelled now. */
function selectResolvableRefund(state: RootState): Result<SubmittingRefund> {
  const pending = selectLocalRefund(state);
  if (pending?.status !== 'submitting' || selectRefundActivity(state) !== 'idle') {
    return NO_PENDING_REFUND;
  }
  return selectIsOffline(state) ? OFFLINE : createSuccess(pending);
}

/** Try again: sends the stored request unchanged. */
export function resendRefund(): AppThunk<Promise<Result<never> | WriteResult<Refund>>> {
  return async (dispatch, getState) => {
    const pending = selectResolvableRefund(getState());
    return pending.ok ? dispatch(sendRefund(pending.value, 'resending')) : pending;
  };
}

/** Ends the attempt. Resolves with its refund if the server had recorded it, and else with null. */
export function cancelRefund(): AppThunk<Promise<Result<Refund | null>>> {
  return async (dispatch, getState) => {
    const pending = selectResolvableRefund(getState());
    if (!pending.ok) {
      return pending;
    }
    dispatch(refundActivityChanged('cancelling'));
    const request = refundsApi.endpoints.cancelRefundAttempt.initiate(pending.value, UNTRACKED);
    const result = await dispatch(sendWrite({ request }));
    if (result.ok) {
      dispatch(endRefundAttempt(pending.value, result.value.refund));
    }
    dispatch(refundActivityChanged('idle'));
    return result.ok ? createSuccess(result.value.refund) : result;
  };
}
