import { load } from 'cheerio';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { seedReply, sendRequest } from '../../apps/server/test/support/app-client';
import {
  FORM_HEADERS,
  getReplyPage,
  submitGuestReply,
} from '../../apps/server/test/support/guest-client';
import { ATTENDING_REPLY, createEvent } from '../../apps/server/test/support/records';
import { startServerProcess } from '../../apps/server/test/support/server-process';
import { createTemporaryDatabase } from '../../apps/server/test/support/temporary-database';
import { startDatabaseProxy } from './support/database-proxy';

const RESPONSE_TIMEOUT_MS = 5000;

const database = await createTemporaryDatabase();
const proxy = await startDatabaseProxy(database.url);
const serverProcess = await startServerProcess({ DATABASE_URL: proxy.url });
const server = {
  url: serverProcess.url,
  fetch: (url: string, init: RequestInit) =>
    fetch(url, { ...init, signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS) }),
};

async function endOutage() {
  proxy.setMode('forwarding');
  await vi.waitUntil(async () => (await sendRequest(server, 'GET', '/health')).status === 200, {
    timeout: 20_000,
  });
}

afterEach(endOutage);
afterAll(async () => {
  await serverProcess.stop();
  proxy.close();
  await database.drop();
});

describe.each(['disconnected', 'stalled'] as const)('with the database %s', (mode) => {
  test('every route answers 503 within 5 s', async () => {
    const { client, token, invite } = await seedReply(server);
    proxy.setMode(mode);

    const responses = await Promise.all([
      submitGuestReply(server, token, ATTENDING_REPLY),
      getReplyPage(server, token),
      sendRequest(server, 'GET', '/health'),
      sendRequest(server, 'POST', '/events', { body: createEvent() }),
      client.getEvent(),
      client.putEvent({ version: 2 }),
      client.deleteEvent(),
      client.putInvite(token, invite),
      client.deleteInvite(token),
      client.getReplies(),
      client.acknowledgeReplies(1),
    ]);

    expect(responses.map((response) => response.status)).toEqual(Array(11).fill(503));
  });

  test("the 503 page's form saves the guest's input once the database is back", async () => {
    const { client, token } = await seedReply(server);
    const texts = { dietary: 'No "shellfish" <please>', note: 'Line one\nLine two' };
    proxy.setMode(mode);
    const { html } = await submitGuestReply(server, token, { ...ATTENDING_REPLY, ...texts });
    await endOutage();

    const body = load(html)('form').serialize();
    await fetch(`${server.url}/r/${token}`, { method: 'POST', headers: FORM_HEADERS, body });

    expect((await client.getReplies()).body.replies).toMatchObject([
      { ...texts, count: 2, serverRevision: 2 },
    ]);
  });
});

test('a 503 tells the app when to retry', async () => {
  const { client } = await seedReply(server);
  proxy.setMode('disconnected');

  const response = await client.getReplies();

  expect(response.body.code).toBe('database_unavailable');
  expect(response.headers.get('Retry-After')).toBe('5');
});
