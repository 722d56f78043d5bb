import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { SignInResponse } from '../../api/schemas/auth';
import type { Cashier } from '../../domain/auth/cashier';
import { deviceRevoked, storeDataCleared } from '../actions';
import { devicePaired } from './pairingSlice';

interface AuthState {
  session: { cashier: Cashier; expiresAt: string } | null;
  /** Whether the last sign-in ended by expiring, which Sign-in explains. */
  hasExpired: boolean;
  failedAttemptCount: number;
  /** The end of the last lockout, in epoch milliseconds. */
  lockedUntilMs: number;
}

const initialState: AuthState = {
  session: null,
  hasExpired: false,
  failedAttemptCount: 0,
  lockedUntilMs: 0,
};

export const signedOut = createAction('auth/signedOut');

const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<Omit<SignInResponse, 'sessionToken'>>) {
      state.session = { cashier: payload.cashier, expiresAt: payload.expiresAt };
      state.hasExpired = false;
    },
    sessionExpired(state) {
      state.hasExpired ||= state.session !== null;
      state.session = null;
    },
    credentialsAccepted(state) {
      state.failedAttemptCount = 0;
    },
    credentialsRejected(state) {
      state.failedAttemptCount += 1;
    },
    lockoutStarted(state, { payload }: PayloadAction<{ lockedUntilMs: number }>) {
      state.failedAttemptCount = 0;
      state.lockedUntilMs = payload.lockedUntilMs;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(signedOut, devicePaired, deviceRevoked, storeDataCleared), state => {
      state.session = null;
      state.hasExpired = false;
    });
  },
  selectors: {
    selectCashier: state => state.session?.cashier ?? null,
    selectIsManager: state => state.session?.cashier.isManager ?? false,
    selectSessionExpiresAt: state => state.session?.expiresAt ?? null,
    selectHasSessionExpired: state => state.hasExpired,
    selectFailedAttemptCount: state => state.failedAttemptCount,
    selectLockedUntilMs: state => state.lockedUntilMs,
  },
});

export const authReducer = authSlice.reducer;
export const {
  signedIn,
  sessionExpired,
  credentialsAccepted,
  credentialsRejected,
  lockoutStarted,
} = authSlice.actions;
export const {
  selectCashier,
  selectIsManager,
  selectSessionExpiresAt,
  selectHasSessionExpired,
  selectFailedAttemptCount,
  selectLockedUntilMs,
} = authSlice.selectors;
