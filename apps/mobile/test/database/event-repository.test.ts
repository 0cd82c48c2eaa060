import { expect, test } from 'vitest';
import { observeIsUnlocked, saveEntitlement } from '../../src/database/entitlement-repository';
import {
  getEvent,
  observeEvent,
  updateEventDetails,
  updateEventPreferences,
} from '../../src/database/event-repository';
import { clearLocalData } from '../../src/database/local-data-repository';
import {
  BEEF,
  buildEnteredReply,
  buildEvent,
  buildGuestReply,
  buildHousehold,
  FISH,
} from '../support/records';
import { collectEmissions, createTestDatabase, NOW } from './test-database';

test.each([
  ['the time of the edit', 1, NOW],
  ['one more than a version that is ahead of the clock', NOW + 50, NOW + 51],
])('an edit sets the version to %s', async (_description, version, expectedVersion) => {
  const database = await createTestDatabase({ event: buildEvent({ version }) });

  await updateEventDetails(database, buildEvent({ name: 'Autumn wedding' }), NOW);

  expect(await getEvent(database)).toMatchObject({
    name: 'Autumn wedding',
    version: expectedVersion,
  });
});

test('an edit that omits the venue removes it', async () => {
  const database = await createTestDatabase({ event: buildEvent({ venue: 'Villa Rosa' }) });

  await updateEventDetails(database, buildEvent(), NOW);

  expect((await getEvent(database)).venue).toBeUndefined();
});

test.each([
  ['2025-10-01', '2025-12-30'],
  ['2024-09-13', '2025-06-10'],
])('the date %s moves the deletion date to %s', async (date, expectedDate) => {
  const database = await createTestDatabase();

  await updateEventDetails(database, buildEvent({ date }), NOW);

  expect((await getEvent(database)).deleteAfter).toBe(expectedDate);
});

test.each([
  ['a guest reply', { guestReply: buildGuestReply() }],
  ['an entered reply', { enteredReply: buildEnteredReply() }],
])('of two deleted meals, the one in %s stays as hidden', async (_description, reply) => {
  const database = await createTestDatabase({ households: [buildHousehold(reply)] });

  await updateEventDetails(database, buildEvent({ meals: [BEEF] }), NOW);

  expect((await getEvent(database)).meals).toEqual([BEEF, { ...FISH, hidden: true }]);
});

test('the event is read-only while a restore is pending', async () => {
  const event = buildEvent({ isRestorePending: true });
  const database = await createTestDatabase({ event });

  const result = await updateEventDetails(database, buildEvent({ name: 'Stale' }), NOW);

  expect(result).toEqual({ kind: 'readOnly' });
  expect(await getEvent(database)).toEqual(event);
});

test('a preference changes without queueing the event', async () => {
  const event = buildEvent();
  const database = await createTestDatabase({ event });

  await updateEventPreferences(database, { reminderTemplate: 'Please reply' });

  expect(await getEvent(database)).toEqual({
    ...event,
    reminderTemplate: 'Please reply',
    templateVersion: 1,
  });
});

test('observeEvent does not emit for a write that changes nothing', async () => {
  const database = await createTestDatabase();
  const emissions = collectEmissions(observeEvent(database));

  await updateEventPreferences(database, { lastBackupAt: NOW });
  await updateEventPreferences(database, { lastBackupAt: NOW });

  expect(emissions.map((event) => event.lastBackupAt)).toEqual([null, NOW]);
});

test('observeEvent emits null when the event is deleted', async () => {
  const event = buildEvent();
  const database = await createTestDatabase({ event });
  const emissions = collectEmissions(observeEvent(database));

  await clearLocalData(database);

  expect(emissions).toEqual([event, null]);
});

test('observeIsUnlocked emits once for any number of transactions', async () => {
  const database = await createTestDatabase();
  const emissions = collectEmissions(observeIsUnlocked(database));

  await saveEntitlement(database, 'transaction-1');
  await saveEntitlement(database, 'transaction-2');

  expect(emissions).toEqual([false, true]);
});
