import { afterAll, expect, onTestFinished, test } from 'vitest';
import { submitGuestReply } from '../../apps/server/test/support/guest-client';
import { startServerProcess } from '../../apps/server/test/support/server-process';
import { createTemporaryDatabase } from '../../apps/server/test/support/temporary-database';
import { startPollingApp } from './support/polling-app';

const REPLY_COUNT = 1000;
const RETRY_BATCH_SIZE = 50;
const MAX_RETRY_BATCH_COUNT = 100;

const database = await createTemporaryDatabase();
const startInstance = () => startServerProcess({ DATABASE_URL: database.url });
const instances = await Promise.all([startInstance(), startInstance()]);

/**
 * Alternates between the instances. After a connection error it uses the other one, and after a
 * second it answers 503: a burst can overflow both accept backlogs, which hold 128 on macOS.
 */
function createLoadBalancer() {
  let requestCount = 0;
  function forwardRequest(path: string, init: RequestInit) {
    requestCount += 1;
    const [primary, fallback] = requestCount % 2 === 0 ? instances : instances.toReversed();
    return fetch(primary.url + path, init)
      .catch(() => fetch(fallback.url + path, init))
      .catch(() => new Response(null, { status: 503 }));
  }
  return { url: '', fetch: forwardRequest };
}

const loadBalancer = createLoadBalancer();
const app = await startPollingApp(instances[1].url, REPLY_COUNT);

afterAll(async () => {
  app.stop();
  await Promise.all(instances.map((instance) => instance.stop()));
  await database.drop();
});

/** Sends a reply for every household at once. Those that get a 503 are sent again, in batches. */
async function submitAllReplies(note: string, onAccepted?: () => void) {
  const refusedTokens: string[] = [];

  async function submitReply(token: string) {
    const { status } = await submitGuestReply(loadBalancer, token, { attending: false, note });
    expect(status).toBeOneOf([303, 503]);
    if (status === 503) refusedTokens.push(token);
    else onAccepted?.();
  }

  await Promise.all(app.tokens.map(submitReply));
  for (let batchIndex = 0; batchIndex < MAX_RETRY_BATCH_COUNT; batchIndex += 1) {
    await Promise.all(refusedTokens.splice(0, RETRY_BATCH_SIZE).map(submitReply));
  }
  expect(refusedTokens).toEqual([]);
}

test('a polling app receives 1,000 replies sent at once to two instances', async () => {
  await app.pollDuring(submitAllReplies('two instances'));

  expect(await app.countRepliesWithNote('two instances')).toBe(1000);
});

test('a polling app receives 1,000 replies although an instance is killed', async () => {
  onTestFinished(async () => {
    await instances[0].stop();
    instances[0] = await startInstance();
  });
  let acceptedCount = 0;
  function killAfterTenthReply() {
    acceptedCount += 1;
    if (acceptedCount === 10) void instances[0].stop('SIGKILL');
  }

  await app.pollDuring(submitAllReplies('killed instance', killAfterTenthReply));

  expect(await app.countRepliesWithNote('killed instance')).toBe(1000);
});
