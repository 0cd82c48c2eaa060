import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { deleteExpiredData, RETENTION_LOCK_KEY } from '../../src/database/retention';
import { seedReply, type EventClient } from '../support/app-client';
import { dumpDatabase } from '../support/database-inspection';
import { submitGuestReply } from '../support/guest-client';
import { generateToken } from '../support/records';
import { createTestClock } from '../support/test-clock';
import { startTestServer } from '../support/test-server';

const START_TIME = '2025-06-01T12:00:00Z';

const clock = createTestClock(START_TIME);
const server = await startTestServer({ clock });
beforeEach(() => clock.setTime(START_TIME));
afterAll(server.close);

function runRetentionAt(time: string) {
  clock.setTime(time);
  return deleteExpiredData(server.database, clock.getTime());
}

describe('the 14-day delete', () => {
  async function acknowledgeAllReplies(client: EventClient) {
    await client.acknowledgeReplies((await client.getReplies()).body.cursor);
  }

  async function countReplies(client: EventClient) {
    return (await client.getReplies()).body.replies.length;
  }

  /** The list is closed and its only reply acknowledged at `START_TIME`. */
  async function seedClosedList() {
    const seeded = await seedReply(server);
    await seeded.client.putEvent({ listOpen: false, version: 2 });
    await acknowledgeAllReplies(seeded.client);
    return seeded;
  }

  test.each([
    { time: '2025-06-15T11:59:59Z', expectedCount: 1 },
    { time: '2025-06-15T12:00:00Z', expectedCount: 0 },
  ])('leaves $expectedCount of 1 replies at $time', async ({ time, expectedCount }) => {
    const { client } = await seedClosedList();

    await runRetentionAt(time);

    expect(await countReplies(client)).toBe(expectedCount);
  });

  test('keeps an unacknowledged reply', async () => {
    const { client } = await seedReply(server);
    await client.putEvent({ listOpen: false, version: 2 });

    await runRetentionAt('2025-08-01');

    expect(await countReplies(client)).toBe(1);
  });

  test('keeps a reply for 14 days after a late acknowledgement', async () => {
    const { client } = await seedReply(server);
    await client.putEvent({ listOpen: false, version: 2 });
    clock.setTime('2025-06-10');
    await acknowledgeAllReplies(client);

    await runRetentionAt('2025-06-23');

    expect(await countReplies(client)).toBe(1);
  });

  test('keeps the replies of a reopened list', async () => {
    const { client } = await seedClosedList();
    await client.putEvent({ listOpen: true, version: 3 });

    await runRetentionAt('2025-08-01');

    expect(await countReplies(client)).toBe(1);
  });

  test('counts from the last time that the list was closed', async () => {
    const { client } = await seedClosedList();
    await client.putEvent({ listOpen: true, version: 3 });
    clock.setTime('2025-06-10');
    await client.putEvent({ listOpen: false, version: 4 });

    await runRetentionAt('2025-06-23');

    expect(await countReplies(client)).toBe(1);
  });

  test('is not postponed by an edit of the closed event', async () => {
    const { client } = await seedClosedList();
    clock.setTime('2025-06-10');
    await client.putEvent({ name: 'Renamed', listOpen: false, version: 3 });

    await runRetentionAt('2025-06-16');

    expect(await countReplies(client)).toBe(0);
  });

  test('is not postponed by a repeated acknowledgement', async () => {
    const { client } = await seedClosedList();
    clock.setTime('2025-06-10');
    await acknowledgeAllReplies(client);

    await runRetentionAt('2025-06-16');

    expect(await countReplies(client)).toBe(0);
  });

  test('keeps an edit that only an earlier revision was acknowledged for', async () => {
    const { client, token } = await seedReply(server);
    const { cursor } = (await client.getReplies()).body;
    await client.acknowledgeReplies(cursor);
    await submitGuestReply(server, token, { attending: false });
    await client.acknowledgeReplies(cursor);
    await client.putEvent({ listOpen: false, version: 2 });

    await runRetentionAt('2025-08-01');

    expect(await countReplies(client)).toBe(1);
  });

  test('keeps a reply that moved to a new link after its acknowledgement', async () => {
    const { client, token, invite } = await seedClosedList();
    await client.putInvite(generateToken(), { ...invite, replacesToken: token });

    await runRetentionAt('2025-08-01');

    expect(await countReplies(client)).toBe(1);
  });

  test('leaves the revision on the invite', async () => {
    const { client } = await seedClosedList();

    await runRetentionAt('2025-08-01');

    const { body } = await client.getEvent();
    expect(body.invites).toMatchObject([{ serverRevision: 1, hasReply: false }]);
  });

  test('does not restart the revision of the next reply', async () => {
    const { client, token } = await seedClosedList();
    await runRetentionAt('2025-08-01');
    await client.putEvent({ listOpen: true, version: 3 });

    await submitGuestReply(server, token, { attending: false });

    expect((await client.getReplies()).body.replies).toMatchObject([{ serverRevision: 2 }]);
  });
});

describe('the 90-day delete', () => {
  /** Runs the job on each date, and returns the status of `GET /events/:id` after each run. */
  async function getStatusesOn(client: EventClient, dates: string[]) {
    const statuses = [];
    for (const date of dates) {
      await runRetentionAt(`${date}T02:00:00Z`);
      statuses.push((await client.getEvent()).status);
    }
    return statuses;
  }

  test('deletes an event 90 days after its date', async () => {
    const { client } = await seedReply(server, { date: '2025-09-13' });

    expect(await getStatusesOn(client, ['2025-12-11', '2025-12-12'])).toEqual([200, 404]);
  });

  test('follows a change of date', async () => {
    const { client } = await seedReply(server, { date: '2025-09-13' });

    await client.putEvent({ date: '2025-09-20', version: 2 });

    expect(await getStatusesOn(client, ['2025-12-18', '2025-12-19'])).toEqual([200, 404]);
  });

  test('leaves 7 days to correct a mistyped year', async () => {
    const { client } = await seedReply(server, { date: '2025-09-13' });
    clock.setTime('2025-07-01');

    await client.putEvent({ date: '2015-09-13', version: 2 });

    expect(await getStatusesOn(client, ['2025-07-07', '2025-07-08'])).toEqual([200, 404]);
  });

  test('is not postponed by an edit that keeps the date', async () => {
    const { client } = await seedReply(server, { date: '2015-09-13' });
    clock.setTime('2025-06-06');

    await client.putEvent({ name: 'Renamed', date: '2015-09-13', version: 2 });

    expect(await getStatusesOn(client, ['2025-06-07', '2025-06-08'])).toEqual([200, 404]);
  });

  test('deletes the tombstone of a deleted event on the same day', async () => {
    const { client } = await seedReply(server, { date: '2025-09-13' });

    await client.deleteEvent();

    expect(await getStatusesOn(client, ['2025-12-11', '2025-12-12'])).toEqual([410, 404]);
  });
});

test('the job is skipped while another instance holds its lock', async () => {
  const { client } = await seedReply(server);
  const otherInstance = await server.database.connect();
  onTestFinished(async () => {
    await otherInstance.query('SELECT pg_advisory_unlock_all()');
    otherInstance.release();
  });
  await otherInstance.query('SELECT pg_advisory_lock($1)', [RETENTION_LOCK_KEY]);

  const result = await runRetentionAt('2030-01-01');

  expect(result).toEqual({ kind: 'skipped' });
  expect(await dumpDatabase(server.database)).toContain(client.eventId);
});
