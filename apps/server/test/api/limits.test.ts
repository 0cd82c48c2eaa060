import { afterAll, describe, expect, test } from 'vitest';
import { publishInvite, registerEvent, sendRequest } from '../support/app-client';
import { createEvent, createInvite, generateToken } from '../support/records';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.close);

async function insertActiveInvites(eventId: string, inviteCount: number) {
  await server.database.query(
    `INSERT INTO invites (token, event_id, household_id, label, guests, max_party, version)
     SELECT md5(random()::text), $1, gen_random_uuid(), 'Household', '[]', 1, 1
     FROM generate_series(1, $2)`,
    [eventId, inviteCount],
  );
}

async function insertTombstones(eventId: string, tombstoneCount: number) {
  await server.database.query(
    `INSERT INTO invites (token, event_id, revoked)
     SELECT md5(random()::text), $1, true FROM generate_series(1, $2)`,
    [eventId, tombstoneCount],
  );
}

describe('with 2,000 active invites', () => {
  async function seedFullEvent() {
    const client = await registerEvent(server);
    await insertActiveInvites(client.eventId, 1999);
    return { client, ...(await publishInvite(client)) };
  }

  test('another invite is refused', async () => {
    const { client } = await seedFullEvent();

    expect(await client.putInvite(generateToken(), createInvite())).toMatchObject({
      status: 422,
      body: {
        code: 'invite_limit_exceeded',
        message: 'an event can have at most 2000 active invites',
      },
    });
  });

  test('a link can be replaced', async () => {
    const { client, token, invite } = await seedFullEvent();

    const response = await client.putInvite(generateToken(), { ...invite, replacesToken: token });

    expect(response.status).toBe(200);
  });

  test('a revocation allows another invite', async () => {
    const { client, token } = await seedFullEvent();
    await client.deleteInvite(token);

    expect((await client.putInvite(generateToken(), createInvite())).status).toBe(200);
  });
});

describe('with 10,000 tokens', () => {
  const TOKEN_LIMIT_EXCEEDED = {
    status: 422,
    body: { code: 'token_limit_exceeded', message: expect.stringContaining('10000 tokens') },
  };

  async function seedFullEvent() {
    const client = await registerEvent(server);
    await insertTombstones(client.eventId, 9999);
    return { client, ...(await publishInvite(client)) };
  }

  test('another invite is refused', async () => {
    const { client } = await seedFullEvent();

    const response = await client.putInvite(generateToken(), createInvite());

    expect(response).toMatchObject(TOKEN_LIMIT_EXCEEDED);
  });

  test('a link replacement is refused', async () => {
    const { client, token, invite } = await seedFullEvent();

    const response = await client.putInvite(generateToken(), { ...invite, replacesToken: token });

    expect(response).toMatchObject(TOKEN_LIMIT_EXCEEDED);
  });

  test('a tombstone for an unknown token is refused', async () => {
    const { client } = await seedFullEvent();

    expect(await client.deleteInvite(generateToken())).toMatchObject(TOKEN_LIMIT_EXCEEDED);
  });

  test('an active invite can be revoked', async () => {
    const { client, token } = await seedFullEvent();

    expect((await client.deleteInvite(token)).status).toBe(204);
  });
});

test('a body over 64 KB is refused', async () => {
  const body = createEvent({ name: 'x'.repeat(64 * 1024) });

  expect(await sendRequest(server, 'POST', '/events', { body })).toMatchObject({
    status: 413,
    body: { code: 'body_too_large', message: 'body must be at most 65536 bytes (64 KB)' },
  });
});
