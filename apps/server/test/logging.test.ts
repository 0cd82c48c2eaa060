import { afterAll, expect, onTestFinished, test } from 'vitest';
import { registerEvent, seedReply, sendRequest } from './support/app-client';
import { getReplyPage, submitGuestReply } from './support/guest-client';
import { generateToken } from './support/records';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
afterAll(server.close);

const STANDARD_FIELDS = ['level', 'time', 'pid', 'hostname'];

function getLastLogEntry() {
  const fields = Object.entries(JSON.parse(server.logLines.at(-1) ?? '{}'));
  return Object.fromEntries(fields.filter(([name]) => !STANDARD_FIELDS.includes(name)));
}

test('a request is logged with its route pattern instead of its URL', async () => {
  const { token } = await seedReply(server);

  await getReplyPage(server, token);

  expect(getLastLogEntry()).toEqual({ method: 'GET', route: '/r/:token', statusCode: 200 });
});

test('an unknown path is not logged', async () => {
  await sendRequest(server, 'PUT', `/invite/${generateToken()}`);

  expect(getLastLogEntry()).toEqual({
    method: 'PUT',
    statusCode: 404,
    errorCode: 'route_not_found',
  });
});

test('a refusal is logged with its error code', async () => {
  const client = await registerEvent(server);
  await client.deleteEvent();

  await client.getEvent();

  expect(getLastLogEntry()).toMatchObject({ route: '/events/:id', errorCode: 'event_deleted' });
});

test('a database error is logged without the row that it quotes', async () => {
  const { token } = await seedReply(server);
  await server.database.query('ALTER TABLE replies ADD CONSTRAINT failing CHECK (false) NOT VALID');
  onTestFinished(() => server.database.query('ALTER TABLE replies DROP CONSTRAINT failing'));

  await submitGuestReply(server, token, { attending: false, note: 'A private note' });

  expect(getLastLogEntry()).toEqual({
    method: 'POST',
    route: '/r/:token',
    statusCode: 503,
    errorCode: 'database_unavailable/23514',
  });
});
