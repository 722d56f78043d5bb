import { ApiError } from '../errors';

/** Above the app's own limit of 5, so that a cashier meets the app's lockout first. */
const MAX_FAILURE_COUNT = 10;
const LOCKOUT_DURATION_MS = 60_000;

/** Runs `verify`, which throws for a wrong credential, unless `deviceId` is locked out. */
export type AttemptLimiter = <Result>(deviceId: string, verify: () => Result) => Result;

export function createAttemptLimiter(): AttemptLimiter {
  const failuresByDevice = new Map<string, { count: number; expiresAtMs: number }>();

  return (deviceId, verify) => {
    const failures = failuresByDevice.get(deviceId);
    const count = failures && failures.expiresAtMs > Date.now() ? failures.count : 0;
    if (count >= MAX_FAILURE_COUNT) {
      throw new ApiError('too_many_attempts');
    }
    try {
      const result = verify();
      failuresByDevice.delete(deviceId);
      return result;
    } catch (error) {
      const expiresAtMs = Date.now() + LOCKOUT_DURATION_MS;
      failuresByDevice.set(deviceId, { count: count + 1, expiresAtMs });
      throw error;
    }
  };
}
