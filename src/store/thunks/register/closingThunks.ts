import { isRejection } from '../../../api/apiError';
import { UNTRACKED } from '../../../api/baseApi';
import { registerSessionsApi } from '../../../api/registerSessionsApi';
import { hasContent } from '../../../domain/cart/localCart';
import type { Cents } from '../../../domain/money/money';
import type { DifferenceApproval } from '../../../domain/register/cashDifference';
import type { RegisterSession, RegisterSummary } from '../../../domain/register/registerSession';
import { createFailure, createSuccess, SUCCESS, type Result } from '../../../utils/result';
import { selectRecalledOrders } from '../../selectors/heldOrderSelectors';
import { selectCloseBlocker } from '../../selectors/registerSelectors';
import { selectCart } from '../../slices/cartsSlice';
import { closingFinished } from '../../slices/closingSlice';
import {
  closingSessionChanged,
  registerClosed,
  selectIsCloseUnconfirmed,
  selectRegisterSession,
} from '../../slices/registerSlice';
import type { AppThunk } from '../../types';
import { requestApproval } from '../auth/approvalThunks';
import { signOut } from '../auth/authThunks';
import { clearCart } from '../cart/cartThunks';
import { REGISTER_NOT_OPEN } from '../failures';
import { syncHolds } from '../heldOrders/holdSyncThunks';
import { holdCart } from '../heldOrders/holdThunks';
import { storeThenSend } from '../storeThenSend';
import { flushAuditEvents } from './auditThunks';
import { fetchClosingReport, printAfterClosing, requestClosingReport } from './closingReportThunks';
import { fetchRegisterSummary } from './summaryThunks';

const { closeRegisterSession } = registerSessionsApi.endpoints;

const ALREADY_CLOSED = createFailure(
  'register_closed',
  'The store server has closed this register. Finish closing it.',
);

/** Sends the current cart and every hold to the server, because closing releases all claims. */
function uploadAllCarts(): AppThunk<Promise<Result<unknown>>> {
  return async (dispatch, getState) => {
    const result = hasContent(selectCart(getState()))
      ? await dispatch(holdCart())
      : dispatch(clearCart());
    return result.ok ? dispatch(syncHolds()) : result;
  };
}

/** Resolves with the server's record of the register session `id`, if that is closed. */
function findClosedSession(id: string): AppThunk<Promise<Result<RegisterSession | undefined>>> {
  return async dispatch => {
    const summary = await dispatch(fetchRegisterSummary(id));
    return summary.ok
      ? createSuccess(summary.value.status === 'closed' ? summary.value : undefined)
      : summary;
  };
}

/** A close that arrives late releases claims, so it stays pending until its outcome is known. */
function sendClose(
  id: string,
  countedCash: Cents,
  approval?: DifferenceApproval,
): AppThunk<Promise<Result<RegisterSession>>> {
  return (dispatch, getState) => {
    const isResend = selectIsCloseUnconfirmed(getState());
    return dispatch(
      storeThenSend({
        pendingAction: closingSessionChanged(id),
        request: closeRegisterSession.initiate({ id, countedCash, ...approval }, UNTRACKED),
        isResend,
        findRecord: findClosedSession(id),
        rollBack: () => dispatch(closingSessionChanged(isResend ? id : null)),
      }),
    );
  };
}

/** Closes the register and signs out. A cart with content is held; the caller has asked about it. */
export function closeRegister(
  countedCash: Cents,
  approval?: DifferenceApproval,
): AppThunk<Promise<Result<RegisterSession>>> {
  return async (dispatch, getState, { persistence }) => {
    const session = selectRegisterSession(getState());
    const blocker = selectCloseBlocker(getState());
    if (session === null) {
      return REGISTER_NOT_OPEN;
    }
    if (blocker !== null) {
      return { ok: false, error: blocker };
    }
    const upload = await dispatch(uploadAllCarts());
    // A new hold that the server rejects stays on this device, and must not keep the register open.
    if (!upload.ok && (!isRejection(upload.error) || selectRecalledOrders(getState()).length > 0)) {
      return upload;
    }
    const audit = await dispatch(flushAuditEvents());
    // Rejected events stay queued, and must not keep the register open either.
    if (!audit.ok && !isRejection(audit.error)) {
      return audit;
    }
    const requested = dispatch(requestClosingReport(session));
    const closed = await dispatch(sendClose(session.id, countedCash, approval));
    if (!closed.ok) {
      return closed;
    }
    // Fetched now, because it needs the sign-in that closing ends.
    const report = requested && (await dispatch(fetchClosingReport(requested)));
    const signingOut = dispatch(signOut());
    dispatch(registerClosed({ registerSessionId: session.id }));
    dispatch(
      closingFinished({ enteredCash: countedCash, recordedCash: closed.value.countedCash ?? null }),
    );
    if (requested && report?.ok) {
      dispatch(printAfterClosing({ ...requested, report: report.value }));
    }
    await Promise.all([signingOut, persistence.save()]);
    return closed;
  };
}

/** Closes with a count that is beyond the store's limit, once a manager has approved `note`. */
export function closeWithDifference(
  summary: RegisterSummary,
  countedCash: Cents,
  note: string,
): AppThunk<Promise<Result<RegisterSession>>> {
  return async dispatch => {
    const difference = countedCash - summary.expectedCash;
    const approval = await dispatch(
      requestApproval({
        type: 'cash_difference',
        registerSessionId: summary.id,
        countedCash,
        difference,
        note,
      }),
    );
    return approval.ok
      ? dispatch(closeRegister(countedCash, { differenceNote: note, approvalId: approval.value }))
      : approval;
  };
}

/**
 * Abandons an unconfirmed close, unless the server shows that it took effect. Only the cashier decides
 * this, because a delayed request could still close the register, as a close on the server does.
 */
export function cancelClose(): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { persistence }) => {
    const session = selectRegisterSession(getState());
    if (session === null) {
      return REGISTER_NOT_OPEN;
    }
    const closed = await dispatch(findClosedSession(session.id));
    if (closed.ok && closed.value) {
      return ALREADY_CLOSED;
    }
    if (!closed.ok && !isRejection(closed.error)) {
      return closed;
    }
    dispatch(closingSessionChanged(null));
    await persistence.save();
    return SUCCESS;
  };
}
