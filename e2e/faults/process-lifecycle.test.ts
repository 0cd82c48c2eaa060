import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { registerEvent, seedReply } from '../../apps/server/test/support/app-client';
import { encodeReplyForm, FORM_HEADERS } from '../../apps/server/test/support/guest-client';
import { startServerProcess } from '../../apps/server/test/support/server-process';
import { createTemporaryDatabase } from '../../apps/server/test/support/temporary-database';
import { createTestClock } from '../../apps/server/test/support/test-clock';
import { startTestServer } from '../../apps/server/test/support/test-server';
import { startDatabaseProxy } from './support/database-proxy';

const database = await createTemporaryDatabase();
afterAll(database.drop);

/** Sends half of a reply. The returned function sends the rest and resolves to the status. */
async function startReply(replyUrl: string) {
  const body = encodeReplyForm({ attending: false });
  const splitIndex = Math.floor(body.length / 2);
  const headers = { ...FORM_HEADERS, Expect: '100-continue' };
  const request = createRequest(replyUrl, { method: 'POST', headers });
  // 100 Continue shows that the server has begun to handle the request.
  await once(request, 'continue');
  const pendingResponse = once(request, 'response');
  request.write(body.slice(0, splitIndex));

  return async function finishReply() {
    request.end(body.slice(splitIndex));
    const [response] = await pendingResponse;
    return response.resume().statusCode;
  };
}

test('an invalid configuration ends the process with a message', async () => {
  await expect(startServerProcess({ DATABASE_URL: database.url, PORT: 'http' })).rejects.toThrow(
    'exit code 1: The server could not start.\nPORT must be an integer',
  );
});

test('an unreachable database ends the process with a message', async () => {
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(proxy.close);
  proxy.setMode('disconnected');

  await expect(startServerProcess({ DATABASE_URL: proxy.url })).rejects.toThrow(
    'exit code 1: The server could not start.\ncannot migrate the database at DATABASE_URL',
  );
});

test('SIGTERM lets a reply in progress finish', async () => {
  const server = await startServerProcess({ DATABASE_URL: database.url });
  onTestFinished(() => server.stop('SIGKILL'));
  const { token } = await seedReply(server);
  const finishReply = await startReply(`${server.url}/r/${token}`);

  const pendingExitCode = server.stop('SIGTERM');
  await vi.waitUntil(() => server.outputLines.join().includes('server stopping'), 30_000);

  expect(await finishReply()).toBe(303);
  expect(await pendingExitCode).toBe(0);
});

test('an expired event is deleted at start', async () => {
  const pastServer = await startTestServer({ clock: createTestClock('2020-01-01') });
  onTestFinished(pastServer.close);
  const client = await registerEvent(pastServer, { date: '2020-06-01' });

  const server = await startServerProcess({ DATABASE_URL: pastServer.databaseUrl });
  await server.stop();

  expect((await client.getEvent()).status).toBe(404);
});
