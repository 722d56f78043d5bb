import { MAX_AUDIT_DESCRIPTION_LENGTH } from '../../domain/audit/auditEvent';
import { createId } from '../../utils/createId';
import { truncateText } from '../../utils/truncateText';
import { appStarted } from '../slices/appSlice';
import { auditEventQueued, selectQueuedEvents } from '../slices/auditSlice';
import { selectCashier, selectIsLocked } from '../slices/authSlice';
import { selectHasFeature } from '../slices/catalogSlice';
import { selectRegisterSession } from '../slices/registerSlice';
import type { AppThunk, StartAppListening } from '../types';
import { listAuditedActions, type AuditedAction } from './auditedActions';

/** Each character can take two of the UTF-16 code units that the wire limit counts. */
const MAX_DESCRIPTION_CHARACTER_COUNT = MAX_AUDIT_DESCRIPTION_LENGTH / 2;

/** A locked register keeps the sign-in of the cashier who used it last. */
function queueEvent({
  id,
  undoKey,
  description,
  cashier: actingCashier,
  ...details
}: AuditedAction): AppThunk {
  return (dispatch, getState, { config }) => {
    const state = getState();
    const cashier = actingCashier ?? selectCashier(state);
    if (cashier === null) {
      return;
    }
    const nowMs = Date.now();
    const expiresAtMs = nowMs + config.auditUndoWindowMs;
    dispatch(
      auditEventQueued({
        ...details,
        id: id ?? createId(),
        registerSessionId: selectRegisterSession(state)?.id ?? null,
        cashierId: cashier.id,
        cashierName: cashier.name,
        wasLocked: selectIsLocked(state),
        description: truncateText(description, MAX_DESCRIPTION_CHARACTER_COUNT),
        createdAt: new Date(nowMs).toISOString(),
        undoWindow: undoKey ? { key: undoKey, expiresAtMs } : undefined,
      }),
    );
  };
}

/** The one place that records audit events. It also keeps their queue stored. */
export function addAuditListeners(startListening: StartAppListening): void {
  startListening({
    predicate: (_action, state) => selectHasFeature(state, 'audit_events'),
    effect: (action, { dispatch, getOriginalState }) =>
      listAuditedActions(action, getOriginalState()).forEach(audited =>
        dispatch(queueEvent(audited)),
      ),
  });

  startListening({
    predicate: (action, state, previousState) =>
      appStarted.match(action) || selectQueuedEvents(state) !== selectQueuedEvents(previousState),
    effect: async (_action, { extra }) => {
      await extra.auditStorage.sync();
    },
  });
}
