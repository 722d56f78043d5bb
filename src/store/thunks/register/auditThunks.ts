import { getResult } from '../../../api/apiError';
import { auditEventsApi } from '../../../api/auditEventsApi';
import { UNTRACKED } from '../../../api/baseApi';
import { MAX_AUDIT_BATCH_SIZE } from '../../../domain/audit/auditEvent';
import { listSendableEvents } from '../../../domain/audit/auditQueue';
import { SUCCESS, type Result } from '../../../utils/result';
import { auditEventsSent, selectQueuedEvents, undoWindowsEnded } from '../../slices/auditSlice';
import { selectHasFeature } from '../../slices/catalogSlice';
import { selectRegisterSession } from '../../slices/registerSlice';
import type { AppThunk } from '../../types';

const { recordAuditEvents } = auditEventsApi.endpoints;

/** A batch is safe to repeat, because a server records each event's id once. */
function sendBatches(): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const sessionId = selectRegisterSession(getState())?.id;
    const events = listSendableEvents(selectQueuedEvents(getState()), sessionId);
    for (let index = 0; index < events.length; index += MAX_AUDIT_BATCH_SIZE) {
      const batch = events.slice(index, index + MAX_AUDIT_BATCH_SIZE);
      const result = await getResult(dispatch(recordAuditEvents.initiate(batch, UNTRACKED)));
      if (!result.ok) {
        return result;
      }
      dispatch(auditEventsSent(batch.map(({ id }) => id)));
    }
    return SUCCESS;
  };
}

/** Sends the queued events, except the removals that can still be undone after `cutoffMs`. */
export function sendAuditEvents(cutoffMs = Date.now()): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { auditStorage }) => {
    if (!selectHasFeature(getState(), 'audit_events')) {
      return SUCCESS;
    }
    await auditStorage.sync();
    dispatch(undoWindowsEnded(cutoffMs));
    return dispatch(sendBatches());
  };
}

/** Sends every queued event, so that the report that follows is complete. */
export function flushAuditEvents(): AppThunk<Promise<Result>> {
  return sendAuditEvents(Number.MAX_SAFE_INTEGER);
}
