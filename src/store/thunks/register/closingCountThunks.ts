import type { Cents } from '../../../domain/money/money';
import { getCountedTotal } from '../../../domain/register/cashCount';
import type { RegisterSummary } from '../../../domain/register/registerSession';
import type { Result } from '../../../utils/result';
import { cashCounted } from '../../actions';
import { selectHasSessionExpired, selectIsLocked } from '../../slices/authSlice';
import { closingFinished, countDraftChanged, selectCountDraft } from '../../slices/closingSlice';
import { selectRegisterSession } from '../../slices/registerSlice';
import type { AppThunk } from '../../types';
import { REGISTER_NOT_OPEN } from '../failures';
import { flushAuditEvents } from './auditThunks';
import { fetchRegisterSummary } from './summaryThunks';

/** Resolves with the server's figures only once the count is on the server or in storage. */
export function submitClosingCount(countedCash: Cents): AppThunk<Promise<Result<RegisterSummary>>> {
  return async (dispatch, getState, { auditStorage }) => {
    const session = selectRegisterSession(getState());
    if (session === null) {
      return REGISTER_NOT_OPEN;
    }
    dispatch(cashCounted(countedCash));
    const upload = await dispatch(flushAuditEvents());
    if (!upload.ok && !(await auditStorage.sync())) {
      return upload;
    }
    return dispatch(fetchRegisterSummary(session.id));
  };
}

/** Forgets the count on Close register, unless an expired sign-in or a lock has removed that screen. */
export function discardCountDraft(): AppThunk {
  return (dispatch, getState) => {
    if (!selectHasSessionExpired(getState()) && !selectIsLocked(getState())) {
      dispatch(countDraftChanged(null));
    }
  };
}

/** Reports what the server has for a count whose register session ended while nobody was signed in. */
export function resolveInterruptedCount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const draft = selectCountDraft(getState());
    if (draft === null) {
      return;
    }
    const summary = await dispatch(fetchRegisterSummary(draft.registerSessionId));
    if (summary.ok && selectCountDraft(getState()) === draft) {
      const recordedCash = summary.value.countedCash ?? null;
      dispatch(closingFinished({ enteredCash: getCountedTotal(draft.count), recordedCash }));
    }
  };
}
