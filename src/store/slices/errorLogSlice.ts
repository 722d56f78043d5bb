import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addLogEntry, createLogEntry, type ErrorLogEntry } from '../../domain/diagnostics/errorLog';

interface ErrorLogState {
  /** Newest first. */
  entries: ErrorLogEntry[];
  /** Whether `entries` includes the stored ones, so that writing it loses none. */
  isLoaded: boolean;
}

const initialState: ErrorLogState = { entries: [], isLoaded: false };

const errorLogSlice = createSlice({
  name: 'errorLog',
  initialState,
  reducers: {
    errorLogged: {
      prepare: (source: string, error: unknown) => ({
        payload: createLogEntry(source, error, new Date().toISOString()),
      }),
      reducer(state, { payload }: PayloadAction<ErrorLogEntry>) {
        state.entries = addLogEntry(state.entries, payload);
      },
    },
    errorLogLoaded(state, { payload }: PayloadAction<ErrorLogEntry[]>) {
      state.entries = state.entries.reduceRight(addLogEntry, payload);
      state.isLoaded = true;
    },
  },
  selectors: { selectErrorLog: state => state.entries },
});

export const errorLogReducer = errorLogSlice.reducer;
export const { errorLogged, errorLogLoaded } = errorLogSlice.actions;
export const { selectErrorLog } = errorLogSlice.selectors;
