const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Exponential backoff with jitter, so that devices do not all retry at the same moment. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
