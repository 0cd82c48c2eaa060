import type { GetRandomBytes } from '../services/random';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

/**
 * Returns the delay after `failureCount` consecutive failures: exponential backoff, reduced at
 * random by up to half, so that phones do not all return at once after an outage.
 */
export function getRetryDelayMs(
  failureCount: number,
  retryAfterMs: number,
  getRandomBytes: GetRandomBytes,
): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const [randomByte = 0] = getRandomBytes(1);
  const jitteredMs = Math.round(backoffMs * (1 - randomByte / 512));
  return Math.max(jitteredMs, Math.min(retryAfterMs, MAX_RETRY_DELAY_MS));
}
