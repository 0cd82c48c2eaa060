import { afterAll, describe, expect, test } from 'vitest';
import { publishInvite, registerEvent, seedReply } from '../support/app-client';
import { dumpDatabase } from '../support/database-inspection';
import { getReplyPage } from '../support/guest-client';
import { BEEF, createEvent, FISH, RISOTTO } from '../support/records';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.close);

describe('GET /events/:id', () => {
  test('lists an invite without a reply', async () => {
    const client = await registerEvent(server);
    const { token, invite } = await publishInvite(client);

    expect((await client.getEvent()).body).toEqual({
      event: createEvent(),
      invites: [{ ...invite, token, serverRevision: 0, hasReply: false }],
      revokedTokens: [],
    });
  });

  test('gives the revision of an invite with a reply', async () => {
    const { client } = await seedReply(server);

    const { body } = await client.getEvent();

    expect(body.invites).toMatchObject([{ serverRevision: 1, hasReply: true }]);
  });

  test('lists only the token of a revoked invite', async () => {
    const { client, token } = await seedReply(server);
    await client.deleteInvite(token);

    expect((await client.getEvent()).body).toMatchObject({ invites: [], revokedTokens: [token] });
  });
});

describe('PUT /events/:id', () => {
  test('stores a higher version', async () => {
    const client = await registerEvent(server);
    const changes = { name: 'Autumn wedding', date: '2025-10-04', listOpen: false, version: 2 };

    await client.putEvent(changes);

    expect((await client.getEvent()).body.event).toEqual(createEvent(changes));
  });

  test.each([4, 5])('returns stored version 5 unchanged for version %i', async (version) => {
    const client = await registerEvent(server, { version: 5 });

    const response = await client.putEvent({ name: 'Stale name', version });

    expect(response).toMatchObject({ status: 200, body: createEvent({ version: 5 }) });
  });

  test('clears an omitted optional field', async () => {
    const client = await registerEvent(server, { venue: 'Lakeside barn' });

    await client.putEvent({ version: 2 });

    expect((await client.getEvent()).body.event).not.toHaveProperty('venue');
  });

  test('deletes an omitted meal that no reply uses', async () => {
    const { client } = await seedReply(server);

    const response = await client.putEvent({ meals: [BEEF, FISH], version: 2 });

    expect(response.body.meals).toEqual([BEEF, FISH]);
  });

  test('keeps an omitted meal that a reply uses, as hidden', async () => {
    const { client } = await seedReply(server);

    const response = await client.putEvent({ meals: [FISH, RISOTTO], version: 2 });

    expect(response.body.meals).toEqual([FISH, RISOTTO, { ...BEEF, hidden: true }]);
  });

  test('returns the kept meal to a retry too', async () => {
    const { client } = await seedReply(server);
    await client.putEvent({ meals: [FISH], version: 2 });

    const response = await client.putEvent({ meals: [FISH], version: 2 });

    expect(response.body.meals).toEqual([FISH, { ...BEEF, hidden: true }]);
  });
});

describe('DELETE /events/:id', () => {
  test('invalidates the links', async () => {
    const { client, token } = await seedReply(server);

    const response = await client.deleteEvent();

    expect(response.status).toBe(204);
    expect((await getReplyPage(server, token)).status).toBe(404);
  });

  test('deletes every row that holds a token', async () => {
    const { client, token } = await seedReply(server);

    await client.deleteEvent();

    expect(await dumpDatabase(server.database)).not.toContain(token);
  });

  test('reduces the event row to a tombstone', async () => {
    const client = await registerEvent(server, {
      listOpen: false,
      venue: 'Lakeside barn',
      replyByDate: '2025-08-01',
      replyPageMessage: 'Hello',
    });

    await client.deleteEvent();

    const { rows } = await server.database.query(
      'SELECT jsonb_strip_nulls(to_jsonb(events)) AS columns FROM events WHERE id = $1',
      [client.eventId],
    );
    expect(Object.keys(rows[0].columns).sort()).toEqual([
      'admin_secret_hash',
      'delete_after',
      'deleted',
      'id',
      'last_sequence_number',
    ]);
  });

  test('leaves other events alone', async () => {
    const { client: otherClient } = await seedReply(server);
    const client = await registerEvent(server);

    await client.deleteEvent();

    expect((await otherClient.getReplies()).body.replies).toHaveLength(1);
  });
});
