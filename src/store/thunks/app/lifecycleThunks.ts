import { didSucceed } from '../../../utils/didSucceed';
import { SUCCESS, type Result } from '../../../utils/result';
import { deviceRevoked } from '../../actions';
import type { LoadFailure } from '../../persistence/persistence';
import { NO_TOKENS } from '../../persistence/tokenStorage';
import {
  appStarted,
  foregroundChanged,
  loadFailed,
  selectLoadFailures,
} from '../../slices/appSlice';
import { selectCashier, signedOut } from '../../slices/authSlice';
import { deviceIdRestored, selectServerPairing } from '../../slices/pairingSlice';
import { selectRegisterSession } from '../../slices/registerSlice';
import type { AppThunk } from '../../types';
import { STORAGE_FAILED } from '../failures';

/** Tokens and slices are written separately, so a crash or reinstall can leave them inconsistent. */
function reconcileTokens(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStorage }) => {
    const { deviceToken, cashierId } = tokenStorage.getTokens();
    if (selectServerPairing(getState()) === null) {
      // The iOS Keychain outlives the app.
      if (deviceToken !== null) {
        await tokenStorage.update(NO_TOKENS);
      }
    } else if (deviceToken === null) {
      dispatch(deviceRevoked());
    } else if (selectCashier(getState()) !== null && selectCashier(getState())?.id !== cashierId) {
      dispatch(signedOut());
    }
  };
}

/** Discarding the pairing loses the deviceId, to which the open register session belongs. */
function restoreDeviceId(): AppThunk {
  return (dispatch, getState) => {
    const session = selectRegisterSession(getState());
    if (session !== null && selectServerPairing(getState()) === null) {
      dispatch(deviceIdRestored(session.deviceId));
    }
  };
}

export function startApp(sliceFailures: LoadFailure[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { productCache, tokenStorage }) => {
    const failures = [...sliceFailures];
    if (!(await tokenStorage.load())) {
      failures.push({ name: 'tokens', reason: 'unreadable' });
    }
    if (failures.length > 0) {
      dispatch(loadFailed(failures));
      return;
    }
    dispatch(restoreDeviceId());
    await dispatch(reconcileTokens());
    await productCache.load();
    dispatch(appStarted());
  };
}

/** Removes the data that failed to load, at the user's request. The caller then restarts the runtime. */
export function discardUnreadableData(): AppThunk<Promise<Result>> {
  return async (_dispatch, getState, { persistence, tokenStorage }) => {
    for (const { name } of selectLoadFailures(getState())) {
      const isDiscarded = await (name === 'tokens'
        ? tokenStorage.update(NO_TOKENS)
        : didSucceed(persistence.discardSlice(name)));
      if (!isDiscarded) {
        return STORAGE_FAILED;
      }
    }
    return SUCCESS;
  };
}

export function setForeground(isForeground: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence, productCache }) => {
    dispatch(foregroundChanged(isForeground));
    if (!isForeground) {
      // Timers stop in the background, and with them the batched writes.
      await persistence.save();
      await productCache.flush();
    }
  };
}
