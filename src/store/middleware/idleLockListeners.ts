import { isAnyOf } from '@reduxjs/toolkit';
import { sleep } from '../../utils/sleep';
import { selectIdleTimeoutMs } from '../selectors/lockSelectors';
import { appStarted, foregroundChanged, inputReceived } from '../slices/appSlice';
import {
  backgroundIdleTimeChanged,
  selectBackgroundIdleSinceMs,
  signedIn,
} from '../slices/authSlice';
import { lockRegister } from '../thunks/auth/authThunks';
import type { StartAppListening } from '../types';

/** Locks the register after the store's idle time, including time spent in the background. */
export function addIdleLockListeners(startListening: StartAppListening): void {
  // Not in the state, so that an input causes neither a render nor a storage write.
  let lastInputAtMs = Date.now();
  // The absolute value makes a clock that was set back lock sooner, not hours later.
  const getIdleMs = () => Math.abs(Date.now() - lastInputAtMs);

  startListening({
    matcher: isAnyOf(inputReceived, signedIn),
    effect: () => {
      lastInputAtMs = Date.now();
    },
  });

  startListening({
    actionCreator: foregroundChanged,
    effect: ({ payload: isForeground }, { dispatch }) => {
      dispatch(backgroundIdleTimeChanged(isForeground ? undefined : lastInputAtMs));
    },
  });

  startListening({
    actionCreator: appStarted,
    effect: (_action, { dispatch, getState }) => {
      lastInputAtMs = selectBackgroundIdleSinceMs(getState()) ?? Date.now();
      dispatch(backgroundIdleTimeChanged(undefined));
    },
  });

  // Added last, so that it reads the `lastInputAtMs` that the listeners above have set.
  startListening({
    predicate: (_action, state, previousState) =>
      selectIdleTimeoutMs(state) !== selectIdleTimeoutMs(previousState),
    effect: async (_action, { dispatch, getState, cancelActiveListeners, signal }) => {
      cancelActiveListeners();
      const timeoutMs = selectIdleTimeoutMs(getState());
      if (timeoutMs === null) {
        return;
      }
      while (!signal.aborted && getIdleMs() < timeoutMs) {
        await sleep(timeoutMs - getIdleMs(), signal);
      }
      if (!signal.aborted) {
        await dispatch(lockRegister());
      }
    },
  });
}
