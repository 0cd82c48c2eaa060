import { setTimeout } from 'node:timers/promises';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { submitGuestReply } from '../../apps/server/test/support/guest-client';
import { startServerProcess } from '../../apps/server/test/support/server-process';
import { createTemporaryDatabase } from '../../apps/server/test/support/temporary-database';
import { startPollingApp } from './support/polling-app';

const REPLY_COUNT = 1000;
const MAX_ATTEMPT_COUNT = 60;
const RETRY_DELAY_MS = 100;

const database = await createTemporaryDatabase();
const startInstance = () => startServerProcess({ DATABASE_URL: database.url });
const instances = await Promise.all([startInstance(), startInstance()]);

/** Alternates between the instances. After a connection error it uses the other one. */
function createLoadBalancer() {
  let requestCount = 0;
  function forwardRequest(path: string, init: RequestInit) {
    requestCount += 1;
    const [primary, fallback] = requestCount % 2 === 0 ? instances : instances.toReversed();
    return fetch(primary.url + path, init).catch(() => fetch(fallback.url + path, init));
  }
  return { url: '', fetch: forwardRequest };
}

const loadBalancer = createLoadBalancer();
const app = await startPollingApp(loadBalancer, REPLY_COUNT);

afterAll(async () => {
  app.stop();
  await Promise.all(instances.map((instance) => instance.stop()));
  await database.drop();
});

/** Resolves when the server has answered 303. A guest who gets a 503 tries again. */
async function submitUntilAccepted(token: string, note: string) {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const { status } = await submitGuestReply(loadBalancer, token, { attending: false, note });
    if (status === 303) return;
    expect(status).toBe(503);
    await setTimeout(RETRY_DELAY_MS);
  }
  throw new Error(`the reply was not accepted in ${MAX_ATTEMPT_COUNT} attempts`);
}

test('a polling app receives 1,000 replies sent at once to two instances', async () => {
  const submissions = app.tokens.map((token) => submitUntilAccepted(token, 'two instances'));

  await app.pollDuring(Promise.all(submissions));

  expect(await app.countRepliesWithNote('two instances')).toBe(1000);
});

test('a polling app receives 1,000 replies although an instance is killed', async () => {
  onTestFinished(async () => void (instances[0] = await startInstance()));
  let acceptedCount = 0;
  const submissions = app.tokens.map(async (token) => {
    await submitUntilAccepted(token, 'killed instance');
    acceptedCount += 1;
    if (acceptedCount === 100) await instances[0].stop('SIGKILL');
  });

  await app.pollDuring(Promise.all(submissions));

  expect(await app.countRepliesWithNote('killed instance')).toBe(1000);
});
