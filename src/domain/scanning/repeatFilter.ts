/** Takes the codes of a camera frame and its time, and returns the codes that count as scans. */
export type RepeatFilter = (codes: readonly string[], nowMs: number) => string[];

/** A camera reports a code in every frame. It counts again after `repeatIntervalMs` out of view. */
export function createRepeatFilter(repeatIntervalMs: number): RepeatFilter {
  const lastSeenMsByCode = new Map<string, number>();
  return (codes, nowMs) => {
    for (const [code, lastSeenMs] of lastSeenMsByCode) {
      if (nowMs - lastSeenMs >= repeatIntervalMs) {
        lastSeenMsByCode.delete(code);
      }
    }
    const newCodes = [...new Set(codes)].filter(code => !lastSeenMsByCode.has(code));
    codes.forEach(code => lastSeenMsByCode.set(code, nowMs));
    return newCodes;
  };
}
