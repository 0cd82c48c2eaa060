import { setTimeout as sleep } from 'node:timers/promises';
import { unstable_IdlePriority, unstable_scheduleCallback } from 'scheduler';
import { measureLists } from './lists';

const WAIT_TIMEOUT_MS = 20_000;
const RETRY_DELAY_MS = 25;

/** A navigator ignores a press that arrives between its first render and its effects. */
function waitForReactIdle() {
  return new Promise((resolve) => unstable_scheduleCallback(unstable_IdlePriority, resolve));
}

/** Retries `check` until it no longer throws. The app runs undisturbed between two attempts. */
export async function waitUntil<Result>(check: () => Result): Promise<Awaited<Result>> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    await waitForReactIdle();
    try {
      return await check();
    } catch {
      measureLists();
      await sleep(RETRY_DELAY_MS);
    }
  }
  return await check();
}
