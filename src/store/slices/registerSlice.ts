import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { cashMovementRequestSchema } from '../../domain/register/cashMovement';
import { idSchema } from '../../domain/primitives';
import { registerSessionSchema, type RegisterSession } from '../../domain/register/registerSession';
import { storeDataCleared } from '../actions';
import { signedIn } from './authSlice';

const pendingMovementSchema = z.object({ id: idSchema, request: cashMovementRequestSchema });

export const registerStateSchema = z.object({
  /** This device's open register session. */
  session: registerSessionSchema.nullable(),
  /** The id of an open request without a known outcome. Retries reuse it. */
  pendingSessionId: idSchema.nullable(),
  /** The register session whose close request may have reached the server, or may still. */
  closingSessionId: idSchema.nullable(),
  /** A cash movement without a known outcome. It is stored before it is sent. */
  pendingMovement: pendingMovementSchema.nullable(),
});

type PendingMovement = z.infer<typeof pendingMovementSchema>;

const initialState: z.infer<typeof registerStateSchema> = {
  session: null,
  pendingSessionId: null,
  closingSessionId: null,
  pendingMovement: null,
};

const registerSlice = createSlice({
  name: 'register',
  initialState,
  reducers: {
    registerOpenStarted(state, { payload }: PayloadAction<string>) {
      state.pendingSessionId = payload;
    },
    registerSessionReceived(state, { payload }: PayloadAction<RegisterSession>) {
      state.session = payload.status === 'open' ? payload : null;
      state.pendingSessionId = null;
    },
    closingSessionChanged(state, { payload }: PayloadAction<string | null>) {
      state.closingSessionId = payload;
    },
    registerClosed(state, { payload }: PayloadAction<{ registerSessionId: string }>) {
      if (state.session?.id === payload.registerSessionId) {
        state.session = null;
        state.pendingSessionId = null;
      }
    },
    movementSubmitted(state, { payload }: PayloadAction<PendingMovement>) {
      state.pendingMovement = payload;
    },
    pendingMovementCleared(state) {
      state.pendingMovement = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedIn, (state, { payload }) => {
      state.session = payload.registerSession ?? null;
    });
    builder.addCase(storeDataCleared, () => initialState);
  },
  selectors: {
    selectRegisterSession: state => state.session,
    selectPendingSessionId: state => state.pendingSessionId,
    selectIsCloseUnconfirmed: state => state.session?.id === state.closingSessionId,
    selectPendingMovement: state => state.pendingMovement,
  },
});

export const registerReducer = registerSlice.reducer;
export const {
  registerOpenStarted,
  registerSessionReceived,
  closingSessionChanged,
  registerClosed,
  movementSubmitted,
  pendingMovementCleared,
} = registerSlice.actions;
export const {
  selectRegisterSession,
  selectPendingSessionId,
  selectIsCloseUnconfirmed,
  selectPendingMovement,
} = registerSlice.selectors;
