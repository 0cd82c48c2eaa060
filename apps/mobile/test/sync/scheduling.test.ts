import { expect, onTestFinished, vi } from 'vitest';
import { REQUEST_TIMEOUT_MS } from '../../src/sync/http-transport';
import { getRetryDelayMs } from '../../src/sync/retry-delay';
import { collectEmissions } from '../database/test-database';
import { getServerSnapshot, START_TIME, test } from './support/sync-test';
import { dropRequest, respondWithError, runBeforeResponse } from './support/test-network';

const POLL = 'GET /events/:id/replies';

/** Calls `action` when the request is sent, and never responds. */
function stallRequest(action: () => void) {
  return () => new Promise<Response>(() => action());
}

function respondWithHtml(status: number) {
  return async () => new Response('<h1>Sign in to Hotel Wi-Fi</h1>', { status });
}

test.for([
  ['a network error', 'offline', dropRequest],
  ['a 503', 'serverUnavailable', respondWithError(503, 'database_unavailable')],
  ['a 429', 'serverUnavailable', respondWithError(429, 'rate_limited')],
  ["a captive portal's 200", 'serverUnavailable', respondWithHtml(200)],
  ["a proxy's 404", 'serverUnavailable', respondWithHtml(404)],
])('%s gives the status %s', async ([, failure, interceptor], { phone, clock }) => {
  clock.advanceTime(60_000);
  phone.network.interceptOnce(POLL, interceptor);

  await phone.runSync();

  expect(await phone.getStatus()).toEqual({ failure, lastSyncedAt: START_TIME });
});

test('a request that times out gives the status offline', async ({ phone, clock }) => {
  const reachTimeout = () => clock.advanceTime(REQUEST_TIMEOUT_MS);
  phone.network.interceptOnce(POLL, stallRequest(reachTimeout));

  await phone.runSync();

  expect((await phone.getStatus()).failure).toBe('offline');
});

test('the first status after a restart has the stored sync time', async ({ phone, clock }) => {
  clock.advanceTime(60_000);

  await phone.restartApp();

  expect(await phone.getStatus()).toEqual({ failure: null, lastSyncedAt: START_TIME });
});

test('an unreadable secret store is not a missing secret', async ({ phone }) => {
  const errorLog = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => errorLog.mockRestore());
  phone.secretStore.getSecret = () => Promise.reject(new Error('Keychain is locked'));

  await phone.restartApp();
  expect((await phone.getStatus()).failure).toBe('unexpected');

  await phone.runSync();
  expect((await phone.getStatus()).failure).toBe('unexpected');
});

test('a queued change is retried without a new request to sync', async ({
  server,
  phone,
  clock,
}) => {
  phone.network.interceptOnce('PUT /events/:id', respondWithError(503, 'database_unavailable'));
  await phone.editEvent({ name: 'Autumn wedding' });
  await phone.runSync();

  clock.advanceTime(2000);

  await expect.poll(phone.getStatus, { timeout: 20_000 }).toMatchObject({ failure: null });
  expect((await getServerSnapshot(server, phone)).event.name).toBe('Autumn wedding');
});

test('the retry delay doubles up to five minutes', () => {
  const delays = [1, 2, 3, 8, 9, 2000].map((failureCount) =>
    getRetryDelayMs(failureCount, 0, () => Uint8Array.of(0)),
  );

  expect(delays).toEqual([2000, 4000, 8000, 256_000, 300_000, 300_000]);
});

test('jitter shortens the retry delay by up to half', () => {
  expect(getRetryDelayMs(1, 0, () => Uint8Array.of(255))).toBe(1004);
});

test('consecutive failures leave one timer, with a longer delay', async ({ phone, clock }) => {
  phone.network.disconnect();

  for (let runIndex = 0; runIndex < 3; runIndex += 1) await phone.runSync();

  expect(clock.getTimerDelays()).toHaveLength(1);
  expect(clock.getTimerDelays()[0]).toBeGreaterThan(4000);
});

test('a successful run resets the retry delay', async ({ phone, clock }) => {
  phone.network.interceptOnce(POLL, dropRequest);
  await phone.runSync();
  await phone.runSync();
  phone.network.disconnect();

  await phone.runSync();

  expect(clock.getTimerDelays()[0]).toBeLessThanOrEqual(2000);
});

test('a retry waits for the time in Retry-After', async ({ phone, clock }) => {
  phone.network.interceptOnce(POLL, respondWithError(429, 'rate_limited', { 'Retry-After': '45' }));

  await phone.runSync();

  expect(clock.getTimerDelays()).toEqual([45_000]);
});

test('requests during a run share one further run', async ({ phone }) => {
  let laterRuns;
  const requestTwice = async () => (laterRuns = [phone.runSync(), phone.runSync()]);
  phone.network.interceptOnce(POLL, runBeforeResponse(requestTwice));

  await phone.runSync();

  expect(await Promise.all(laterRuns)).toEqual([[POLL], [POLL]]);
});

test('a first timeout is not reported while a run is queued', async ({ phone, clock }) => {
  const statuses = collectEmissions(phone.engine.observeStatus());
  const resumeApp = () => {
    void phone.runSync();
    clock.advanceTime(REQUEST_TIMEOUT_MS);
  };
  phone.network.interceptOnce(POLL, stallRequest(resumeApp));

  await phone.runSync();
  await phone.runSync();

  expect(new Set(statuses.map(({ failure }) => failure))).toEqual(new Set([null]));
});

test('replaceLink detects an outage while runs are queued', async ({ phone, household }) => {
  const queueRunAndFail = () => {
    void phone.runSync();
    return dropRequest();
  };
  phone.network.disconnect();
  phone.network.interceptOnce(POLL, queueRunAndFail);
  phone.network.interceptOnce(POLL, queueRunAndFail);

  expect(await phone.engine.replaceLink(household.id)).toEqual({ kind: 'offline' });
});

test('stop ends a stalled run without leaving a timer', async ({ phone, clock }) => {
  phone.network.interceptOnce(POLL, stallRequest(phone.engine.stop));

  await phone.runSync();

  expect(clock.getTimerDelays()).toEqual([]);
});

test('a stopped engine sends no request', async ({ phone }) => {
  phone.engine.stop();

  expect(await phone.runSync()).toEqual([]);
});
