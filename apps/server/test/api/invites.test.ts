import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { publishInvite, registerEvent, seedReply } from '../support/app-client';
import { dumpDatabase } from '../support/database-inspection';
import { getReplyPage, submitGuestReply } from '../support/guest-client';
import { ANNA, createInvite, generateToken } from '../support/records';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.close);

describe('PUT /invites/:token', () => {
  test('returns the published invite', async () => {
    const client = await registerEvent(server);
    const invite = createInvite();

    const response = await client.putInvite(generateToken(), invite);

    expect(response.body).toEqual(invite);
  });

  test('stores a higher version', async () => {
    const client = await registerEvent(server);
    const { token, invite } = await publishInvite(client);
    const editedInvite = { ...invite, label: 'Anna', guests: [ANNA], maxParty: 3, version: 2 };

    await client.putInvite(token, editedInvite);

    expect((await client.getEvent()).body.invites).toMatchObject([editedInvite]);
  });

  test.each([4, 5])('returns stored version 5 unchanged for version %i', async (version) => {
    const client = await registerEvent(server);
    const { token, invite } = await publishInvite(client, { version: 5 });

    const response = await client.putInvite(token, { ...invite, label: 'Stale label', version });

    expect(response.body).toEqual(invite);
  });

  test('keeps a reply that exceeds the new maxParty', async () => {
    const { client, token, invite } = await seedReply(server);

    await client.putInvite(token, { ...invite, guests: [ANNA], maxParty: 1, version: 2 });

    expect((await client.getReplies()).body.replies).toMatchObject([{ count: 2 }]);
  });

  test("refuses another event's token", async () => {
    const { token, invite } = await seedReply(server);
    const otherClient = await registerEvent(server);

    const response = await otherClient.putInvite(token, { ...invite, version: 2 });

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  test('refuses a second token for a household', async () => {
    const { client, invite } = await seedReply(server);

    const response = await client.putInvite(generateToken(), { ...invite, version: 2 });

    expect(response).toMatchObject({ status: 409, body: { code: 'invite_exists' } });
  });

  test('refuses to move a token to another household', async () => {
    const { client, token } = await seedReply(server);

    const response = await client.putInvite(token, createInvite({ version: 2 }));

    expect(response).toMatchObject({ status: 409, body: { code: 'invite_exists' } });
  });

  test('refuses a revoked token', async () => {
    const { client, token, invite } = await seedReply(server);
    await client.deleteInvite(token);

    const response = await client.putInvite(token, { ...invite, version: 2 });

    expect(response).toMatchObject({ status: 410, body: { code: 'invite_revoked' } });
  });

  test('refuses a malformed token', async () => {
    const client = await registerEvent(server);

    const response = await client.putInvite('short', createInvite());

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(/^token: /) },
    });
  });

  test.each([
    ['label: must be at most 60 characters', { label: 'x'.repeat(61) }],
    [
      'guests.0.name: must be at most 80 characters',
      { guests: [{ ...ANNA, name: 'x'.repeat(81) }] },
    ],
    ['guests: Too small', { guests: [] }],
    [
      'guests: Too big',
      { guests: Array.from({ length: 21 }, () => ({ ...ANNA, id: randomUUID() })) },
    ],
    ['guests: must have unique ids', { guests: [ANNA, ANNA] }],
    ['maxParty: Too small', { maxParty: 0 }],
    ['maxParty: Too big: expected number to be <=20', { maxParty: 21 }],
  ])('refuses an invalid invite with "%s"', async (expectedMessage, overrides) => {
    const client = await registerEvent(server);

    const response = await client.putInvite(generateToken(), createInvite(overrides));

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(expectedMessage) },
    });
  });
});

describe('DELETE /invites/:token', () => {
  test('invalidates the link', async () => {
    const { client, token } = await seedReply(server);

    await client.deleteInvite(token);

    expect((await getReplyPage(server, token)).status).toBe(404);
  });

  test('erases all personal data of the household', async () => {
    const client = await registerEvent(server);
    const guests = [{ ...ANNA, name: 'Erased name' }];
    const { token } = await publishInvite(client, { label: 'Erased label', guests });
    await submitGuestReply(server, token, { attending: false, note: 'Erased note' });

    await client.deleteInvite(token);

    expect(await dumpDatabase(server.database)).not.toContain('Erased');
  });

  test('answers 204 to a retry', async () => {
    const { client, token } = await seedReply(server);
    await client.deleteInvite(token);

    expect((await client.deleteInvite(token)).status).toBe(204);
  });

  test('blocks the delayed publication of an unknown token', async () => {
    const client = await registerEvent(server);
    const token = generateToken();

    await client.deleteInvite(token);

    expect((await client.putInvite(token, createInvite())).status).toBe(410);
  });

  test("refuses another event's token", async () => {
    const { token } = await seedReply(server);
    const otherClient = await registerEvent(server);

    expect((await otherClient.deleteInvite(token)).status).toBe(401);
  });

  test('accepts a JSON content type without a body', async () => {
    const { client, token } = await seedReply(server);

    const response = await fetch(`${server.url}/invites/${token}`, {
      method: 'DELETE',
      headers: {
        Authorization: `Bearer ${client.adminSecret}`,
        'Content-Type': 'application/json',
      },
    });

    expect(response.status).toBe(204);
  });
});
