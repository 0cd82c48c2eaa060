import { expect, test } from 'vitest';
import { getHouseholds } from '../../src/database/household-repository';
import {
  markRepliesSeen,
  removeEnteredReply,
  saveEnteredReply,
} from '../../src/database/reply-repository';
import { getEffectiveReply } from '../../src/domain/household';
import { buildEnteredReply, buildGuestReply, buildHousehold, DECLINED } from '../support/records';
import { createTestDatabase, NOW } from './test-database';

async function getStoredReply(database) {
  const [household] = await getHouseholds(database);
  return getEffectiveReply(household);
}

test('an entered reply counts in place of an earlier guest reply', async () => {
  const household = buildHousehold({ guestReply: buildGuestReply() });
  const database = await createTestDatabase({ households: [household] });

  await saveEnteredReply(database, household.id, { ...DECLINED, dietary: '', note: '' }, NOW);

  expect(await getStoredReply(database)).toEqual(
    buildEnteredReply({ ...DECLINED, updatedAt: NOW }),
  );
});

test('removing an entered reply brings back the guest reply', async () => {
  const guestReply = buildGuestReply();
  const household = buildHousehold({ guestReply, enteredReply: buildEnteredReply(DECLINED) });
  const database = await createTestDatabase({ households: [household] });

  await removeEnteredReply(database, household.id);

  expect(await getStoredReply(database)).toEqual(guestReply);
});

test.each([
  ['marks the reply that was displayed', { serverRevision: 2 }, true],
  ['skips a reply with a later revision', { serverRevision: 1 }, false],
  ['skips a later reply with the same revision', { serverRevision: 2, updatedAt: 1 }, false],
])('markRepliesSeen %s', async (_description, displayedFields, expectedIsSeen) => {
  const household = buildHousehold({ guestReply: buildGuestReply({ serverRevision: 2 }) });
  const database = await createTestDatabase({ households: [household] });

  await markRepliesSeen(database, [{ ...household, guestReply: buildGuestReply(displayedFields) }]);

  expect((await getStoredReply(database)).isSeen).toBe(expectedIsSeen);
});
