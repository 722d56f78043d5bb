export const MAX_FAILED_ATTEMPTS = 5;
const FAILED_ATTEMPT_LIFETIME_MS = 10 * 60_000;

/** Appends `nowMs` to the times of the failed attempts, and drops those that have expired. */
export function addFailedAttempt(attemptTimesMs: readonly number[], nowMs: number): number[] {
  return [...attemptTimesMs.filter(timeMs => nowMs - timeMs < FAILED_ATTEMPT_LIFETIME_MS), nowMs];
}

/**
 * Returns how long a lockout that ends at `lockedUntilMs` still lasts. A remainder above
 * `durationMs` means that the clock was set back, which must not lock the register for hours.
 */
export function getLockoutRemainingMs(
  lockedUntilMs: number,
  nowMs: number,
  durationMs: number,
): number {
  const remainingMs = lockedUntilMs - nowMs;
  return remainingMs > 0 && remainingMs <= durationMs ? remainingMs : 0;
}
