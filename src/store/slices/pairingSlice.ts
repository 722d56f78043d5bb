import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ServerAddress } from '../../domain/setup/networkAddress';
import { createId } from '../../utils/createId';
import { deviceRevoked, storeDataCleared } from '../actions';

export interface ServerPairing extends ServerAddress {
  serverId: string;
  storeName: string;
  deviceName: string;
  pairedAt: string;
}

interface PairingState {
  /** Created at first launch. It never changes, not even on Unpair. */
  deviceId: string;
  server: ServerPairing | null;
  isRevoked: boolean;
}

const pairingSlice = createSlice({
  name: 'pairing',
  initialState: (): PairingState => ({ deviceId: createId(), server: null, isRevoked: false }),
  reducers: {
    devicePaired(state, { payload }: PayloadAction<ServerPairing>) {
      state.server = payload;
      state.isRevoked = false;
    },
    deviceIdRestored(state, { payload }: PayloadAction<string>) {
      state.deviceId = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(deviceRevoked, state => {
      state.isRevoked = true;
    });
    builder.addCase(storeDataCleared, state => {
      state.server = null;
      state.isRevoked = false;
    });
  },
  selectors: {
    selectDeviceId: state => state.deviceId,
    selectServerPairing: state => state.server,

    selectIsRevoked: state => state.isRevoked,
  },
});

export const pairingReducer = pairingSlice.reducer;
export const { devicePaired, deviceIdRestored } = pairingSlice.actions;
export const { selectDeviceId, selectServerPairing, selectIsRevoked } = pairingSlice.selectors;
