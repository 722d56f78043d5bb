import { getResult, type ApiError } from '../../../api/apiError';
import { authApi } from '../../../api/authApi';
import { UNTRACKED } from '../../../api/baseApi';
import type { SignInRequest } from '../../../api/schemas/auth';
import { getLockoutRemainingMs, MAX_FAILED_ATTEMPTS } from '../../../domain/auth/lockout';
import { createFailure, SUCCESS, type Result } from '../../../utils/result';
import { deviceRevoked } from '../../actions';
import {
  credentialsRejected,
  lockoutStarted,
  registerLocked,
  selectFailedAttemptCount,
  selectLockedUntilMs,
  sessionExpired,
  signedIn,
  signedOut,
} from '../../slices/authSlice';
import { cartDialogClosed } from '../../slices/cartFeedbackSlice';
import type { AppThunk } from '../../types';
import { STORAGE_FAILED } from '../failures';

const LOCKED_OUT = createFailure('too_many_attempts', 'Too many tries. Wait, then try again.');

/**
 * Runs `sendCredentials` unless locked out, and counts rejected credentials toward the lockout. A
 * success leaves the count, or a cashier could reset it between guesses with their own PIN.
 */
export function verifyCredentials<Value>(
  sendCredentials: () => Promise<Result<Value>>,
): AppThunk<Promise<Result<Value>>> {
  return async (dispatch, getState, { config, persistence }) => {
    const lockedUntilMs = selectLockedUntilMs(getState());
    if (getLockoutRemainingMs(lockedUntilMs, Date.now(), config.lockoutDurationMs) > 0) {
      return LOCKED_OUT;
    }
    const result = await sendCredentials();
    if (result.ok) {
      return result;
    }
    if (result.error.code === 'invalid_credentials') {
      dispatch(credentialsRejected({ nowMs: Date.now() }));
    }
    if (
      result.error.code === 'too_many_attempts' ||
      selectFailedAttemptCount(getState()) >= MAX_FAILED_ATTEMPTS
    ) {
      dispatch(lockoutStarted({ lockedUntilMs: Date.now() + config.lockoutDurationMs }));
    }
    await persistence.save();
    return result;
  };
}

/** Signs in, or unlocks. A current sign-in is replaced only on success. */
export function signIn(credentials: SignInRequest): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { tokenStorage }) => {
    const result = await dispatch(
      verifyCredentials(() =>
        getResult(dispatch(authApi.endpoints.signIn.initiate(credentials, UNTRACKED))),
      ),
    );
    if (!result.ok) {
      return result;
    }
    const { sessionToken, ...session } = result.value;
    if (!(await tokenStorage.update({ sessionToken, cashierId: session.cashier.id }))) {
      return STORAGE_FAILED;
    }
    dispatch(signedIn(session));
    return SUCCESS;
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStorage }) => {
    dispatch(signedOut());
    await tokenStorage.update({ sessionToken: null, cashierId: null });
  };
}

export function handleUnauthorized(error: ApiError): AppThunk {
  return dispatch => {
    dispatch(error.code === 'device_revoked' ? deviceRevoked() : sessionExpired());
  };
}

/** Locks at once and keeps the cart. Any cashier's sign-in unlocks. */
export function lockRegister(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    dispatch(cartDialogClosed());
    dispatch(registerLocked());
    await persistence.save();
  };
}
