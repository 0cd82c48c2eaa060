import { afterAll, expect, test } from 'vitest';
import { seedReply } from '../support/app-client';
import { lockEventRow } from '../support/event-lock';
import { submitGuestReply } from '../support/guest-client';
import { ATTENDING_REPLY, createInvite, generateToken, RISOTTO } from '../support/records';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.close);

/**
 * Starts `sendRequest` while another transaction holds the event's row lock. That transaction has
 * run `sql` with the event id as $1, and commits once the request is waiting for it.
 */
async function sendDuringWrite<Response>(
  eventId: string,
  sql: string,
  sendRequest: () => Promise<Response>,
) {
  const lock = await lockEventRow(server.databaseUrl, eventId);
  await lock.connection.query(sql, [eventId]);
  const pendingResponse = sendRequest();
  await lock.waitUntilContended();
  await lock.connection.query('COMMIT');
  return pendingResponse;
}

const REVOKE_INVITES = `
  UPDATE invites
  SET (revoked, household_id, label, guests, max_party, version) = (true, NULL, NULL, NULL, NULL, NULL)
  WHERE event_id = $1`;

test.each([
  {
    write: 'closing',
    sql: 'UPDATE events SET list_open = false WHERE id = $1',
    expectedStatus: 409,
  },
  { write: 'revocation', sql: REVOKE_INVITES, expectedStatus: 404 },
  {
    write: 'meal deletion',
    sql: `UPDATE events SET meals = '${JSON.stringify([RISOTTO])}' WHERE id = $1`,
    expectedStatus: 422,
  },
])('a reply sees a concurrent $write', async ({ sql, expectedStatus }) => {
  const { client, token } = await seedReply(server);

  const response = await sendDuringWrite(client.eventId, sql, () =>
    submitGuestReply(server, token, ATTENDING_REPLY),
  );

  expect(response.status).toBe(expectedStatus);
});

test('an event update sees a concurrent higher version', async () => {
  const { client } = await seedReply(server);
  const sql = 'UPDATE events SET version = 3 WHERE id = $1';

  const response = await sendDuringWrite(client.eventId, sql, () =>
    client.putEvent({ version: 2 }),
  );

  expect(response.body.version).toBe(3);
});

test('an invite update sees a concurrent revocation', async () => {
  const { client, token, invite } = await seedReply(server);

  const response = await sendDuringWrite(client.eventId, REVOKE_INVITES, () =>
    client.putInvite(token, { ...invite, version: 2 }),
  );

  expect(response.status).toBe(410);
});

test('a publication sees a concurrent retention delete', async () => {
  const { client } = await seedReply(server);

  const response = await sendDuringWrite(client.eventId, 'DELETE FROM events WHERE id = $1', () =>
    client.putInvite(generateToken(), createInvite()),
  );

  expect(response.status).toBe(401);
});
