import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { SignInResponse } from '../../api/schemas/auth';
import type { Cashier } from '../../domain/auth/cashier';
import { addFailedAttempt } from '../../domain/auth/lockout';
import { deviceRevoked, storeDataCleared } from '../actions';
import { devicePaired } from './pairingSlice';

interface AuthState {
  session: { cashier: Cashier; expiresAt: string } | null;
  /** Whether the last sign-in ended by expiring, which Sign-in explains. */
  hasExpired: boolean;
  /** A locked register keeps its session, so that it still syncs, until the next sign-in. */
  isLocked: boolean;
  /** The time of the last input before the app entered the background, where it may be killed. */
  backgroundIdleSinceMs?: number;
  /** When each wrong PIN or password since the last lockout was entered, in epoch milliseconds. */
  failedAttemptTimesMs: number[];
  /** The end of the last lockout, in epoch milliseconds. */
  lockedUntilMs: number;
}

const initialState: AuthState = {
  session: null,
  hasExpired: false,
  isLocked: false,
  failedAttemptTimesMs: [],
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
      state.isLocked = false;
    },
    backgroundIdleTimeChanged(state, { payload }: PayloadAction<number | undefined>) {
      state.backgroundIdleSinceMs = payload;
    },
    registerLocked(state) {
      state.isLocked = true;
    },
    sessionExpired(state) {
      state.hasExpired ||= state.session !== null;
      state.session = null;
    },
    credentialsRejected(state, { payload }: PayloadAction<{ nowMs: number }>) {
      state.failedAttemptTimesMs = addFailedAttempt(state.failedAttemptTimesMs, payload.nowMs);
    },
    lockoutStarted(state, { payload }: PayloadAction<{ lockedUntilMs: number }>) {
      state.failedAttemptTimesMs = [];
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
    selectIsManager: state => !state.isLocked && (state.session?.cashier.isManager ?? false),
    selectSessionExpiresAt: state => state.session?.expiresAt ?? null,
    selectHasSessionExpired: state => state.hasExpired,
    selectBackgroundIdleSinceMs: state => state.backgroundIdleSinceMs,
    selectIsLocked: state => state.session !== null && state.isLocked,
    selectFailedAttemptCount: state => state.failedAttemptTimesMs.length,
    selectLockedUntilMs: state => state.lockedUntilMs,
  },
});

export const authReducer = authSlice.reducer;
export const {
  signedIn,
  sessionExpired,
  registerLocked,
  backgroundIdleTimeChanged,
  credentialsRejected,
  lockoutStarted,
} = authSlice.actions;
export const {
  selectCashier,
  selectIsManager,
  selectSessionExpiresAt,
  selectHasSessionExpired,
  selectIsLocked,
  selectBackgroundIdleSinceMs,
  selectFailedAttemptCount,
  selectLockedUntilMs,
} = authSlice.selectors;
