export const MAX_FAILED_ATTEMPTS = 5;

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
