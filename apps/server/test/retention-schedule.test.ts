import { pino } from 'pino';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startRetentionSchedule } from '../src/retention-schedule';

const HOUR_MS = 3_600_000;

beforeEach(() => vi.useFakeTimers({ now: new Date('2025-06-01T12:00:00Z') }));
afterEach(() => vi.useRealTimers());

/** Starts a schedule whose first `failureCount` runs fail. */
function startRecordedSchedule(failureCount = 0) {
  const runTimes: string[] = [];
  const schedule = startRetentionSchedule(
    async () => {
      runTimes.push(new Date().toISOString());
      if (runTimes.length <= failureCount) throw new Error('run failed');
      return { kind: 'skipped' };
    },
    pino({ enabled: false }),
  );
  return { schedule, runTimes };
}

test('retention runs at start, then every night', async () => {
  const { runTimes } = startRecordedSchedule();

  await vi.advanceTimersByTimeAsync(48 * HOUR_MS);

  expect(runTimes).toEqual([
    '2025-06-01T12:00:00.000Z',
    '2025-06-02T02:00:00.000Z',
    '2025-06-03T02:00:00.000Z',
  ]);
});

test('a failed run is retried after 5 minutes', async () => {
  const { runTimes } = startRecordedSchedule(1);

  await vi.advanceTimersByTimeAsync(HOUR_MS);

  expect(runTimes).toEqual(['2025-06-01T12:00:00.000Z', '2025-06-01T12:05:00.000Z']);
});

test('a stopped schedule leaves no timer', async () => {
  const { schedule } = startRecordedSchedule(1);

  await schedule.stop();

  expect(vi.getTimerCount()).toBe(0);
});
