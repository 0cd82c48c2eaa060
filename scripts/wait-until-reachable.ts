import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

async function isReachable(url: string, signal: AbortSignal): Promise<boolean> {
  const response = await fetch(url, { signal }).catch(() => null);
  return response !== null;
}

/** Resolves once `url` answers with any status. */
export async function waitUntilReachable(url: string, timeoutMs = 120_000): Promise<void> {
  const signal = AbortSignal.timeout(timeoutMs);
  while (!(await isReachable(url, signal))) {
    if (signal.aborted) throw new Error(`${url} did not answer within ${timeoutMs} ms`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
