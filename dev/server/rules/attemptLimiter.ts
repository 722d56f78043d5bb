import { addFailedAttempt } from '../../../src/domain/auth/lockout';
import { formatCount } from '../../../src/utils/formatCount';
import { ApiError } from '../errors';

/** Above the app's own limit of 5, so that a cashier meets the app's lockout first. */
const MAX_FAILURE_COUNT = 10;
const FIRST_LOCKOUT_MS = 60_000;
const MAX_LOCKOUT_MS = 60 * 60_000;
/** A lockout counts as a repeat if it starts within this time of the end of the last one. */
const REPEAT_WINDOW_MS = 24 * 60 * 60_000;

interface AttemptHistory {
  /** The failures since the last lockout. */
  failureTimesMs: number[];
  lockoutDurationMs: number;
  lockedUntilMs: number;
}

const EMPTY_HISTORY: AttemptHistory = {
  failureTimesMs: [],
  lockoutDurationMs: 0,
  lockedUntilMs: 0,
};

function recordFailure(history: AttemptHistory, nowMs: number): AttemptHistory {
  const failureTimesMs = addFailedAttempt(history.failureTimesMs, nowMs);
  if (failureTimesMs.length < MAX_FAILURE_COUNT) {
    return { ...history, failureTimesMs };
  }
  const isRepeat = nowMs - history.lockedUntilMs < REPEAT_WINDOW_MS;
  const lockoutDurationMs = isRepeat
    ? Math.min(2 * history.lockoutDurationMs, MAX_LOCKOUT_MS)
    : FIRST_LOCKOUT_MS;
  return { failureTimesMs: [], lockoutDurationMs, lockedUntilMs: nowMs + lockoutDurationMs };
}

/** Runs `verify`, which throws for a wrong credential, unless `deviceId` is locked out. */
export type AttemptLimiter = <Result>(deviceId: string, verify: () => Result) => Result;

/** A success leaves the failures counted, so that a known credential cannot reset the limit. */
export function createAttemptLimiter(): AttemptLimiter {
  const historiesByDevice = new Map<string, AttemptHistory>();

  return (deviceId, verify) => {
    const history = historiesByDevice.get(deviceId) ?? EMPTY_HISTORY;
    const remainingMinutes = Math.ceil((history.lockedUntilMs - Date.now()) / 60_000);
    if (remainingMinutes > 0) {
      const message = `Too many tries. Try again in ${formatCount(remainingMinutes, 'minute')}.`;
      throw new ApiError('too_many_attempts', { message });
    }
    try {
      return verify();
    } catch (error) {
      historiesByDevice.set(deviceId, recordFailure(history, Date.now()));
      throw error;
    }
  };
}
