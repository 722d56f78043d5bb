import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CashMovementRequest } from '../../api/schemas/cashMovements';
import type { RegisterSession } from '../../domain/register/registerSession';
import { storeDataCleared } from '../actions';
import { signedIn } from './authSlice';

export interface PendingMovement {
  id: string;
  request: CashMovementRequest;
}

interface RegisterState {
  /** This device's open register session. */
  session: RegisterSession | null;
  /** The id of an open request without a known outcome. Retries reuse it. */
  pendingSessionId: string | null;
  /** The register session whose close request may have reached the server, or may still. */
  closingSessionId: string | null;
  /** A cash movement without a known outcome. */
  pendingMovement: PendingMovement | null;
}

const initialState: RegisterState = {
  session: null,
  pendingSessionId: null,
  closingSessionId: null,
  pendingMovement: null,
};

const registerSlice = createSlice({
  name: 'register',
  initialState,
  reducers: {
    pendingSessionChanged(state, { payload }: PayloadAction<string | null>) {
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
    pendingMovementCleared(state, { payload }: PayloadAction<PendingMovement>) {
      if (state.pendingMovement?.id === payload.id) {
        state.pendingMovement = null;
      }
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
  pendingSessionChanged,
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
