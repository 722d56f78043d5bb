import type { AuditEvent } from './auditEvent';

/** Bounds the stored size of a register that stays offline. */
const MAX_QUEUED_EVENT_COUNT = 1_000;

/** An event that the server has not acknowledged. */
export interface QueuedEvent extends Omit<AuditEvent, 'registerSessionId'> {
  /** Null while the register is closed. Such an event joins the next register session. */
  registerSessionId: string | null;
  /** Until `expiresAtMs`, a change with the same `key` amends this removal. Never stored. */
  undoWindow?: { key: string; expiresAtMs: number };
  /** Its action is in flight, so it is not sent. The flag is never stored: a kill makes the event final. */
  isProvisional?: boolean;
}

export function isUndoable({ undoWindow }: QueuedEvent, nowMs: number): boolean {
  return undoWindow !== undefined && nowMs < undoWindow.expiresAtMs;
}

/** A full queue drops its smallest amount, so that many small events cannot push out a large one. */
export function enqueueEvent(events: readonly QueuedEvent[], event: QueuedEvent): QueuedEvent[] {
  if (events.some(({ id }) => id === event.id)) {
    return [...events];
  }
  const queue = [...events, event];
  if (queue.length <= MAX_QUEUED_EVENT_COUNT) {
    return queue;
  }
  const smallest = events.reduce((first, other) => (other.amount < first.amount ? other : first));
  return queue.filter(other => other !== smallest);
}

/**
 * Adds `removal`, or merges it into the undoable removal with the same key. Units that came back are
 * a removal with a negative `qty` and `amount`, which can only reduce or withdraw an earlier one.
 */
export function enqueueRemoval(
  events: readonly QueuedEvent[],
  removal: QueuedEvent,
): QueuedEvent[] {
  const nowMs = Date.parse(removal.createdAt);
  const earlier = events.find(
    event => isUndoable(event, nowMs) && event.undoWindow?.key === removal.undoWindow?.key,
  );
  const qty = (earlier?.qty ?? 0) + (removal.qty ?? 0);
  const amount = Math.max((earlier?.amount ?? 0) + removal.amount, 0);
  const others = events.filter(event => event !== earlier);
  return qty > 0 ? enqueueEvent(others, { ...removal, qty, amount }) : others;
}

/** Returns the events that can be sent, with those of no register session in `openSessionId`. */
export function listSendableEvents(
  events: readonly QueuedEvent[],
  openSessionId: string | undefined,
): AuditEvent[] {
  return events.flatMap(({ undoWindow, isProvisional, ...event }) => {
    const registerSessionId = event.registerSessionId ?? openSessionId;
    const isFinal = !undoWindow && !isProvisional;
    return registerSessionId && isFinal ? [{ ...event, registerSessionId }] : [];
  });
}
