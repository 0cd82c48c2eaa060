import { afterAll, expect, test } from 'vitest';
import { publishInvite, registerEvent, seedReply } from '../support/app-client';
import { getReplyPage } from '../support/guest-client';
import { createInvite, generateToken } from '../support/records';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.close);

const INVITE_EXISTS = { status: 409, body: { code: 'invite_exists' } };

test('a replacement moves the invite to the new token', async () => {
  const { client, token, invite } = await seedReply(server);
  const newToken = generateToken();

  await client.putInvite(newToken, { ...invite, replacesToken: token });

  expect((await client.getEvent()).body).toMatchObject({
    invites: [{ ...invite, token: newToken, serverRevision: 1, hasReply: true }],
    revokedTokens: [token],
  });
});

test('a replacement invalidates the old link', async () => {
  const { client, token, invite } = await seedReply(server);

  await client.putInvite(generateToken(), { ...invite, replacesToken: token });

  expect((await getReplyPage(server, token)).status).toBe(404);
});

test('the next poll returns the unchanged reply under the new token', async () => {
  const { client, token, invite } = await seedReply(server);
  const { replies, cursor } = (await client.getReplies()).body;
  const newToken = generateToken();

  await client.putInvite(newToken, { ...invite, replacesToken: token });

  const { body } = await client.getReplies(cursor);
  expect(body.replies).toEqual([{ ...replies[0], token: newToken }]);
});

test('a replacement with a higher version stores its content', async () => {
  const { client, token, invite } = await seedReply(server);
  const editedInvite = { ...invite, label: 'Anna and Ben', version: 2 };

  await client.putInvite(generateToken(), { ...editedInvite, replacesToken: token });

  expect((await client.getEvent()).body.invites).toMatchObject([editedInvite]);
});

test('the retry of a replacement succeeds', async () => {
  const { client, token, invite } = await seedReply(server);
  const newToken = generateToken();
  await client.putInvite(newToken, { ...invite, replacesToken: token });

  const response = await client.putInvite(newToken, { ...invite, replacesToken: token });

  expect(response.body).toEqual(invite);
});

test('a delayed duplicate does not undo a later replacement', async () => {
  const { client, token: firstToken, invite } = await seedReply(server);
  const [secondToken, thirdToken] = [generateToken(), generateToken()];
  await client.putInvite(secondToken, { ...invite, replacesToken: firstToken });
  await client.putInvite(thirdToken, { ...invite, replacesToken: secondToken });

  await client.putInvite(secondToken, { ...invite, replacesToken: firstToken });

  expect((await client.getEvent()).body.invites).toMatchObject([{ token: thirdToken }]);
});

test('a replacement of an already replaced token is refused', async () => {
  const { client, token, invite } = await seedReply(server);
  await client.putInvite(generateToken(), { ...invite, replacesToken: token });

  const response = await client.putInvite(generateToken(), { ...invite, replacesToken: token });

  expect(response).toMatchObject(INVITE_EXISTS);
});

test('a delayed replacement does not revoke a link that was edited since', async () => {
  const { client, token, invite } = await seedReply(server);
  await client.putInvite(token, { ...invite, version: 2 });

  const response = await client.putInvite(generateToken(), { ...invite, replacesToken: token });

  expect(response).toMatchObject(INVITE_EXISTS);
  expect((await getReplyPage(server, token)).status).toBe(200);
});

test('a delayed replacement does not restore a deleted household', async () => {
  const { client, token, invite } = await seedReply(server);
  await client.deleteInvite(token);

  const response = await client.putInvite(generateToken(), { ...invite, replacesToken: token });

  expect(response).toMatchObject({ status: 410, body: { code: 'invite_revoked' } });
});

test('a replacement that overtakes the first publication still revokes its token', async () => {
  const client = await registerEvent(server);
  const [oldToken, newToken] = [generateToken(), generateToken()];

  await client.putInvite(newToken, { ...createInvite(), replacesToken: oldToken });

  expect((await client.getEvent()).body).toMatchObject({
    invites: [{ token: newToken }],
    revokedTokens: [oldToken],
  });
});

test("a replacement of another household's token is refused", async () => {
  const { client, token } = await seedReply(server);
  const { invite } = await publishInvite(client);

  const response = await client.putInvite(generateToken(), { ...invite, replacesToken: token });

  expect(response).toMatchObject(INVITE_EXISTS);
});

test("a replacement of another event's token is refused", async () => {
  const { token, invite } = await seedReply(server);
  const client = await registerEvent(server);

  const response = await client.putInvite(generateToken(), { ...invite, replacesToken: token });

  expect(response.status).toBe(401);
});

test('a token that replaces itself is published', async () => {
  const client = await registerEvent(server);
  const token = generateToken();

  await client.putInvite(token, { ...createInvite(), replacesToken: token });

  expect((await getReplyPage(server, token)).status).toBe(200);
});
