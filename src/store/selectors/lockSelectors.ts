import { selectCanRunTimers, selectIsPaymentShown } from '../slices/appSlice';
import { selectCashier, selectIsLocked } from '../slices/authSlice';
import { selectCart } from '../slices/cartsSlice';
import { selectStoreProfile } from '../slices/catalogSlice';
import type { RootState } from '../types';

const DEFAULT_IDLE_LOCK_SECONDS = 600;

/** Whether a sale attempt waits for the cashier. A tender alone is kept through a lock, like the lines. */
function selectHasUnfinishedAttempt(state: RootState): boolean {
  const { status } = selectCart(state);
  return status === 'submitting' || status === 'already_sold';
}

/** How long without input until the register locks, or null while the idle timer must not run. */
export function selectIdleTimeoutMs(state: RootState): number | null {
  const isUnlocked = selectCashier(state) !== null && !selectIsLocked(state);
  const isPaying = selectIsPaymentShown(state) || selectHasUnfinishedAttempt(state);
  const seconds = selectStoreProfile(state)?.idleLockSeconds ?? DEFAULT_IDLE_LOCK_SECONDS;
  return selectCanRunTimers(state) && isUnlocked && !isPaying && seconds > 0
    ? seconds * 1_000
    : null;
}
