import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../../server/test/support/test-server';
import { EXTREME_WEDDING } from '../../dev/samples/extreme-wedding';
import { generateWedding } from '../../dev/samples/generate-wedding';
import { loadWedding } from '../../dev/samples/load-wedding';
import { WEDDING_WITH_REPLIES, WEDDING_WITHOUT_LINKS } from '../../dev/samples/nora-and-elias';
import { getHouseholds } from '../../src/database/household-repository';
import { openDatabase } from '../../src/database/open-database';
import { calculateTotals } from '../../src/domain/totals';
import { clock } from '../../src/platform/clock';
import { createMemorySecretStore } from '../support/memory-secret-store';
import { createSqliteAdapterFactory } from '../support/sqlite-adapter';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function loadHouseholds(wedding) {
  const database = await openDatabase(createSqliteAdapterFactory());
  const secretStore = createMemorySecretStore();
  const services = {
    serverUrl: server.url,
    fetch,
    clock,
    secretStore,
    getRandomBytes: randomBytes,
  };
  await loadWedding(database, services, wedding);
  return getHouseholds(database);
}

test('the sample wedding has its documented totals', async () => {
  const households = await loadHouseholds(WEDDING_WITH_REPLIES);

  expect(calculateTotals(households)).toMatchObject({
    householdCountByStatus: { confirmed: 38, awaiting: 18, declined: 6 },
    attendeeCount: 94,
    invitedCount: 148,
    dietaryHouseholdCount: 9,
  });
});

test('the sample without links publishes no household', async () => {
  const households = await loadHouseholds(WEDDING_WITHOUT_LINKS);

  expect(households.map(({ linkToken }) => linkToken)).toEqual(Array(62).fill(null));
});

test('the extreme sample has a reply at every limit', async () => {
  const households = await loadHouseholds(EXTREME_WEDDING);

  const { attendees, dietary, note } = households.find(
    ({ guests }) => guests.length === 20,
  ).guestReply;
  expect([attendees.length, dietary.length, note.length]).toEqual([20, 500, 1000]);
});

test('generateWedding returns the same wedding for the same seed', () => {
  expect(generateWedding(150, 7)).toEqual(generateWedding(150, 7));
});

test('generateWedding returns another wedding for another seed', () => {
  expect(generateWedding(150, 7)).not.toEqual(generateWedding(150, 8));
});
