import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  enqueueEvent,
  enqueueRemoval,
  isUndoable,
  type QueuedEvent,
} from '../../domain/audit/auditQueue';
import { storeDataCleared } from '../actions';

interface AuditState {
  /** Oldest first. */
  events: QueuedEvent[];
}

const initialState: AuditState = { events: [] };

const auditSlice = createSlice({
  name: 'audit',
  initialState,
  reducers: {
    auditEventQueued: (state, { payload }: PayloadAction<QueuedEvent>) => ({
      events: (payload.undoWindow ? enqueueRemoval : enqueueEvent)(state.events, payload),
    }),
    auditEventsLoaded: (state, { payload }: PayloadAction<QueuedEvent[]>) => ({
      events: state.events.reduce(enqueueEvent, payload),
    }),
    /** Makes final each removal whose undo window has ended by the payload, in epoch milliseconds. */
    undoWindowsEnded(state, { payload }: PayloadAction<number>) {
      state.events
        .filter(event => !isUndoable(event, payload))
        .forEach(event => delete event.undoWindow);
    },
    provisionalEventWithdrawn: (state, { payload: id }: PayloadAction<string>) => ({
      events: state.events.filter(event => !(event.isProvisional && event.id === id)),
    }),
    auditEventsSent: (state, { payload: ids }: PayloadAction<string[]>) => ({
      events: state.events.filter(({ id }) => !ids.includes(id)),
    }),
  },
  extraReducers: builder => {
    builder.addCase(storeDataCleared, () => initialState);
  },
  selectors: { selectQueuedEvents: state => state.events },
});

export const auditReducer = auditSlice.reducer;
export const {
  auditEventQueued,
  auditEventsLoaded,
  undoWindowsEnded,
  provisionalEventWithdrawn,
  auditEventsSent,
} = auditSlice.actions;
export const { selectQueuedEvents } = auditSlice.selectors;
