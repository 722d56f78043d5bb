import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { storeDataCleared } from '../actions';

const RECONNECTING_MISS_COUNT = 2;

export interface ConnectionState {
  value: 'online' | 'reconnecting' | 'offline';
  /** Null until the first health response after launch. */
  lastContactAt: string | null;
  /** The server's clock at the last health response. */
  serverTime?: string;
  missedCheckCount: number;
  /** Whether the last health check was answered with another `serverId`. */
  isOtherServer?: boolean;
}

const initialState: ConnectionState = {
  value: 'reconnecting',
  lastContactAt: null,
  missedCheckCount: 0,
};

const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    serverResponded({ serverTime }, { payload }: PayloadAction<string>): ConnectionState {
      return { value: 'online', lastContactAt: payload, serverTime, missedCheckCount: 0 };
    },
    serverTimeReceived(state, { payload }: PayloadAction<string>) {
      state.serverTime = payload;
    },
    healthCheckMissed(state) {
      state.missedCheckCount += 1;
      delete state.isOtherServer;
      if (state.value === 'online' && state.missedCheckCount >= RECONNECTING_MISS_COUNT) {
        state.value = 'reconnecting';
      }
    },
    otherServerResponded(state) {
      state.value = 'offline';
      state.isOtherServer = true;
    },
    offlineTimerElapsed(state) {
      state.value = 'offline';
    },
  },
  extraReducers: builder => {
    builder.addCase(storeDataCleared, () => initialState);
  },
  selectors: {
    selectConnectionValue: state => state.value,
    selectServerTime: state => state.serverTime,
    selectIsOffline: state => state.value === 'offline',
    selectIsOtherServer: state => state.isOtherServer ?? false,
    /** Null unless offline, so that a health check re-renders no subscriber. */
    selectOfflineSince: state => (state.value === 'offline' ? state.lastContactAt : null),
  },
});

export const connectionReducer = connectionSlice.reducer;
export const {
  serverResponded,
  serverTimeReceived,
  healthCheckMissed,
  otherServerResponded,
  offlineTimerElapsed,
} = connectionSlice.actions;
export const {
  selectConnectionValue,
  selectServerTime,
  selectIsOffline,
  selectIsOtherServer,
  selectOfflineSince,
} = connectionSlice.selectors;
