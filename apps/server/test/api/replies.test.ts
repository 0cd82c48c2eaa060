import { afterAll, beforeEach, expect, test } from 'vitest';
import { publishInvite, registerEvent, seedReply } from '../support/app-client';
import { submitGuestReply } from '../support/guest-client';
import { ANNA, BEEF, BEN, FISH } from '../support/records';
import { createTestClock } from '../support/test-clock';
import { startTestServer } from '../support/test-server';

const START_TIME = '2025-06-02T18:04:11.123Z';

const clock = createTestClock(START_TIME);
const server = await startTestServer({ clock });
beforeEach(() => clock.setTime(START_TIME));
afterAll(server.close);

test('a poll returns the complete reply', async () => {
  const { client, token, invite } = await seedReply(server);

  expect((await client.getReplies()).body).toEqual({
    replies: [
      {
        token,
        householdId: invite.householdId,
        attending: true,
        count: 2,
        meals: [BEEF.id, FISH.id],
        attendees: [
          { guestId: ANNA.id, name: 'Anna Keller', mealId: BEEF.id },
          { guestId: BEN.id, name: 'Ben Keller', mealId: FISH.id },
        ],
        dietary: 'nut allergy',
        note: 'See you there',
        updatedAt: START_TIME,
        serverRevision: 1,
      },
    ],
    cursor: Date.parse(START_TIME),
  });
});

test('a poll returns only the last write of a household', async () => {
  const { client, token } = await seedReply(server);
  await submitGuestReply(server, token, { attending: false });

  expect((await client.getReplies()).body.replies).toMatchObject([
    { attending: false, count: 0, meals: [], dietary: '', note: '', serverRevision: 2 },
  ]);
});

test('a poll with nothing new returns its own cursor', async () => {
  const { client } = await seedReply(server);
  const { cursor } = (await client.getReplies()).body;

  expect((await client.getReplies(cursor)).body).toEqual({ replies: [], cursor });
});

test("a poll omits another event's replies", async () => {
  await seedReply(server);
  const client = await registerEvent(server);

  expect((await client.getReplies()).body).toEqual({ replies: [], cursor: 0 });
});

test.each([
  ['in the same millisecond', START_TIME],
  ['on an instance whose clock is behind', '2025-06-02T17:00:00Z'],
])('a poll finds a reply saved after the previous poll %s', async (_description, time) => {
  const { client } = await seedReply(server);
  const { token } = await publishInvite(client);
  const { cursor } = (await client.getReplies()).body;
  clock.setTime(time);

  await submitGuestReply(server, token, { attending: false });

  expect((await client.getReplies(cursor)).body.replies).toMatchObject([{ token }]);
});

test('a poll finds a reply saved after a database restore', async () => {
  const { client, token } = await seedReply(server);
  const { cursor } = (await client.getReplies()).body;
  await server.database.query('DELETE FROM replies; UPDATE events SET last_sequence_number = 0');
  clock.setTime('2025-06-02T18:30:00Z');

  await submitGuestReply(server, token, { attending: false });

  expect((await client.getReplies(cursor)).body.replies).toMatchObject([{ token }]);
});

test('updatedAt increases on an instance whose clock is behind', async () => {
  const { client, token } = await seedReply(server);
  clock.setTime('2025-06-02T17:00:00Z');

  await submitGuestReply(server, token, { attending: false });

  const { body } = await client.getReplies();
  expect(body.replies).toMatchObject([{ attending: false, updatedAt: '2025-06-02T18:04:11.124Z' }]);
});

test('reply text is normalized before it is stored', async () => {
  const { client, token } = await seedReply(server);

  await submitGuestReply(server, token, { attending: false, note: ' one\r\ntw\u0000o ' });

  expect((await client.getReplies()).body.replies).toMatchObject([{ note: 'one\ntwo' }]);
});

test.each(['-1', '1.5', 'yesterday', '1e30'])('a poll refuses since=%s', async (since) => {
  const client = await registerEvent(server);

  expect(await client.getReplies(since)).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/^since: /) },
  });
});
