import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LoadFailure } from '../persistence/persistence';

interface AppState {
  status: 'starting' | 'ready' | 'load_failed';
  loadFailures: LoadFailure[];
  /** False from a failed storage write until every unwritten value has been written. */
  isWriteHealthy: boolean;
  isForeground: boolean;
  isPaymentShown: boolean;
}

const initialState: AppState = {
  status: 'starting',
  loadFailures: [],
  isWriteHealthy: true,
  isForeground: true,
  isPaymentShown: false,
};

/** A touch, a key or a scan. No reducer handles it, so it causes no render. */
export const inputReceived = createAction('app/inputReceived');

const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    appStarted(state) {
      state.status = 'ready';
    },
    loadFailed(state, { payload }: PayloadAction<LoadFailure[]>) {
      state.status = 'load_failed';
      state.loadFailures = payload;
    },
    writeHealthChanged(state, { payload }: PayloadAction<boolean>) {
      state.isWriteHealthy = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    paymentVisibilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isPaymentShown = payload;
    },
  },
  selectors: {
    selectAppStatus: state => state.status,
    selectLoadFailures: state => state.loadFailures,
    selectIsWriteHealthy: state => state.isWriteHealthy,
    selectIsForeground: state => state.isForeground,
    /** Timers stop in the background. */
    selectCanRunTimers: state => state.status === 'ready' && state.isForeground,
    selectIsPaymentShown: state => state.isPaymentShown,
  },
});

export const appReducer = appSlice.reducer;
export const {
  appStarted,
  loadFailed,
  writeHealthChanged,
  foregroundChanged,
  paymentVisibilityChanged,
} = appSlice.actions;
export const {
  selectAppStatus,
  selectLoadFailures,
  selectIsWriteHealthy,
  selectIsForeground,
  selectCanRunTimers,
  selectIsPaymentShown,
} = appSlice.selectors;
