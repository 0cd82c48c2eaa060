import { Cron } from 'croner';
import type { Logger } from 'pino';
import type { RetentionResult } from './database/retention';
import { getErrorCode } from './logging';

const NIGHTLY_PATTERN = '0 2 * * *';
const RETRY_DELAY_MS = 5 * 60_000;

export interface RetentionSchedule {
  /** Cancels future runs, and resolves when the current run has ended. */
  stop(): Promise<void>;
}

/** Calls `deleteExpiredData` now, at 02:00 UTC every night, and 5 minutes after a failure. */
export function startRetentionSchedule(
  deleteExpiredData: () => Promise<RetentionResult>,
  logger: Logger,
): RetentionSchedule {
  let retryTimer: NodeJS.Timeout | undefined;
  let currentRun = Promise.resolve();

  async function runRetention(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      const { kind, ...counts } = await deleteExpiredData();
      logger.info(counts, `retention ${kind}`);
    } catch (error) {
      logger.error({ errorCode: getErrorCode(error) }, 'retention failed');
      retryTimer = setTimeout(enqueueRun, RETRY_DELAY_MS);
    }
  }

  function enqueueRun(): void {
    currentRun = currentRun.then(runRetention);
  }

  const nightlyJob = new Cron(NIGHTLY_PATTERN, { timezone: 'UTC' }, enqueueRun);
  enqueueRun();

  return {
    async stop() {
      nightlyJob.stop();
      await currentRun;
      clearTimeout(retryTimer);
    },
  };
}
