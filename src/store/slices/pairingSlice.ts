import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { formatBaseUrl } from '../../api/apiClient';
import { serverAddressSchema } from '../../domain/setup/networkAddress';
import { idSchema, timestampSchema } from '../../domain/primitives';
import { createId } from '../../utils/createId';
import { deviceRevoked, storeDataCleared } from '../actions';

const serverPairingSchema = serverAddressSchema.extend({
  serverId: idSchema,
  storeName: z.string(),
  deviceName: z.string(),
  pairedAt: timestampSchema,
});

export const pairingStateSchema = z.object({
  /** Created at first launch. It never changes, not even on Unpair. */
  deviceId: idSchema,
  server: serverPairingSchema.nullable(),
  isRevoked: z.boolean(),
});

export type ServerPairing = z.infer<typeof serverPairingSchema>;
type PairingState = z.infer<typeof pairingStateSchema>;

const pairingSlice = createSlice({
  name: 'pairing',
  initialState: (): PairingState => ({ deviceId: createId(), server: null, isRevoked: false }),
  reducers: {
    devicePaired(state, { payload }: PayloadAction<ServerPairing>) {
      state.server = payload;
      state.isRevoked = false;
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
    selectBaseUrl: state => state.server && formatBaseUrl(state.server),
    selectIsRevoked: state => state.isRevoked,
  },
});

export const pairingReducer = pairingSlice.reducer;
export const { devicePaired } = pairingSlice.actions;
export const { selectDeviceId, selectServerPairing, selectBaseUrl, selectIsRevoked } =
  pairingSlice.selectors;
