import { getResult, isRejection } from '../../api/apiError';
import { UNCACHED, UNTRACKED } from '../../api/baseApi';
import { registerSessionsApi } from '../../api/registerSessionsApi';
import { hasContent } from '../../domain/cart/localCart';
import type { Cents } from '../../domain/money/money';
import type { RegisterSession } from '../../domain/register/registerSession';
import type { ShiftReport } from '../../domain/register/shiftReport';
import { createId } from '../../utils/createId';
import { createSuccess, type Result } from '../../utils/result';
import { selectCloseBlocker } from '../selectors/registerSelectors';
import { selectCart } from '../slices/cartsSlice';
import { selectHasFeature } from '../slices/catalogSlice';
import { selectIsOffline } from '../slices/connectionSlice';
import {
  closingSessionChanged,
  pendingSessionChanged,
  registerClosed,
  registerSessionReceived,
  selectIsCloseUnconfirmed,
  selectPendingSessionId,
  selectRegisterSession,
} from '../slices/registerSlice';
import type { AppThunk } from '../types';
import { signOut } from './authThunks';
import { clearCart } from './cartThunks';
import { OFFLINE, REGISTER_NOT_OPEN } from './failures';
import { syncHolds } from './holdSyncThunks';
import { holdCart } from './holdThunks';
import { storeThenSend } from './storeThenSend';

const { openRegisterSession, closeRegisterSession, getShiftReport } = registerSessionsApi.endpoints;

export interface ClosedRegister {
  session: RegisterSession;
  /** Null when the server has no shift report, or did not deliver it. */
  report: ShiftReport | null;
}

/** Opens the register. If an earlier request had opened it, the result has that request's float. */
export function openRegister(openingFloat: Cents): AppThunk<Promise<Result<RegisterSession>>> {
  return async (dispatch, getState) => {
    if (selectIsOffline(getState())) {
      return OFFLINE;
    }
    const pendingId = selectPendingSessionId(getState());
    const id = pendingId ?? createId();
    const result = await dispatch(
      storeThenSend({
        pendingAction: pendingSessionChanged(id),
        request: openRegisterSession.initiate({ id, openingFloat }, UNTRACKED),
        isResend: pendingId !== null,
        rollBack: () => dispatch(pendingSessionChanged(pendingId)),
      }),
    );
    if (!result.ok) {
      return result;
    }
    dispatch(registerSessionReceived(result.value));
    // The reused id named a register session that has since been closed.
    const isStaleId = pendingId !== null && result.value.status === 'closed';
    return isStaleId ? dispatch(openRegister(openingFloat)) : result;
  };
}

/** Sends the current cart and every hold to the server, because closing releases all claims. */
function uploadAllCarts(): AppThunk<Promise<Result<unknown>>> {
  return async (dispatch, getState) => {
    const result = hasContent(selectCart(getState()))
      ? await dispatch(holdCart())
      : dispatch(clearCart());
    return result.ok ? dispatch(syncHolds()) : result;
  };
}

/** A close that arrives late releases claims, so it stays pending until its outcome is known. */
function sendClose(id: string, countedCash: Cents): AppThunk<Promise<Result<RegisterSession>>> {
  return (dispatch, getState) => {
    const isResend = selectIsCloseUnconfirmed(getState());
    return dispatch(
      storeThenSend({
        pendingAction: closingSessionChanged(id),
        request: closeRegisterSession.initiate({ id, countedCash }, UNTRACKED),
        isResend,
        rollBack: () => dispatch(closingSessionChanged(isResend ? id : null)),
      }),
    );
  };
}

/** Closes the register and signs out. A cart with lines is held; the caller has asked about it. */
export function closeRegister(countedCash: Cents): AppThunk<Promise<Result<ClosedRegister>>> {
  return async (dispatch, getState, { persistence }) => {
    const id = selectRegisterSession(getState())?.id;
    const blocker = selectCloseBlocker(getState());
    if (id === undefined) {
      return REGISTER_NOT_OPEN;
    }
    if (blocker !== null) {
      return { ok: false, error: blocker };
    }
    const upload = await dispatch(uploadAllCarts());
    // A hold that the server rejects stays on this device, and must not keep the register open.
    if (!upload.ok && !isRejection(upload.error)) {
      return upload;
    }
    const closed = await dispatch(sendClose(id, countedCash));
    if (!closed.ok) {
      return closed;
    }
    const report = selectHasFeature(getState(), 'shift_report')
      ? await getResult(dispatch(getShiftReport.initiate({ id }, UNCACHED)))
      : null;
    const signingOut = dispatch(signOut());
    dispatch(registerClosed({ registerSessionId: id }));
    await Promise.all([signingOut, persistence.save()]);
    return createSuccess({ session: closed.value, report: report?.ok ? report.value : null });
  };
}
