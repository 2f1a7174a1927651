export const STALE_AFTER_MS = 3 * 60_000;

const POLL_EVERY_MS = 60_000;
const FIRST_RETRY_MS = 15_000;
const LONGEST_RETRY_MS = 60_000;

/** Once the phone's clock is set back past `since`, the span is unknown. */
export function hasElapsed(spanMs: number, since: number, now: number) {
  return Math.abs(now - since) > spanMs;
}

export function isStale(asOf: number, now: number): boolean {
  return hasElapsed(STALE_AFTER_MS, asOf, now);
}

export function nextPollDelayMs(failuresInARow: number, ttlS: number): number {
  return failuresInARow > 0
    ? Math.min(FIRST_RETRY_MS * 2 ** (failuresInARow - 1), LONGEST_RETRY_MS)
    : Math.max(POLL_EVERY_MS, ttlS * 1000);
}
