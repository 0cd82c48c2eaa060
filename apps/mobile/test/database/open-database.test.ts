import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { expect, test, vi } from 'vitest';
import { getEvent } from '../../src/database/event-repository';
import {
  deleteHousehold,
  getHouseholds,
  setLinkSharedAt,
} from '../../src/database/household-repository';
import { requireLocalData, updateLocalData } from '../../src/database/local-data-repository';
import { openDatabase } from '../../src/database/open-database';
import { buildEnteredReply, buildEvent, buildGuestReply, buildHousehold } from '../support/records';
import { createSqliteAdapterFactory } from '../support/sqlite-adapter';
import { createTestDatabase, LINK_TOKEN, NOW } from './test-database';

test.each([
  ['with', { venue: 'Villa "Rosa" 🌹', replyByDate: '2025-08-01', replyPageMessage: 'A\nB' }],
  ['without', {}],
])('an event %s its optional fields survives a restart', async (_description, optionalFields) => {
  const createAdapter = createSqliteAdapterFactory();
  const event = buildEvent(optionalFields);
  await createTestDatabase({ event, createAdapter });

  expect(await getEvent(await openDatabase(createAdapter))).toEqual(event);
});

test('a household with both replies survives a restart', async () => {
  const createAdapter = createSqliteAdapterFactory();
  const household = buildHousehold({
    label: '007',
    linkToken: LINK_TOKEN,
    linkPublished: true,
    guestReply: buildGuestReply({ dietary: "'); DROP TABLE households; --" }),
    enteredReply: buildEnteredReply({ note: 'מזל טוב' }),
  });
  await createTestDatabase({ households: [household], createAdapter });

  expect(await getHouseholds(await openDatabase(createAdapter))).toEqual([household]);
});

test('openDatabase rejects with the error of a failed set-up', async () => {
  function createBrokenAdapter({ schema, onSetUpError }) {
    queueMicrotask(() => onSetUpError(new Error('file is not a database')));
    return { schema, query: () => {} };
  }

  await expect(openDatabase(createBrokenAdapter)).rejects.toThrow('file is not a database');
});

test('a later write does not store the cursor of a batch that failed', async () => {
  const createAdapter = vi.fn(createSqliteAdapterFactory());
  const database = await createTestDatabase({ createAdapter });
  vi.spyOn(createAdapter.mock.results[0].value, 'batch').mockImplementationOnce(
    (_operations, callback) => callback({ error: new Error('disk is full') }),
  );
  const failedWrite = updateLocalData(database, () => ({ progress: { cursor: 9 } }));
  await expect(failedWrite).rejects.toThrow('disk is full');

  await updateLocalData(database, () => ({ progress: { lastSyncedAt: NOW } }));

  const { progress } = requireLocalData(await openDatabase(createAdapter));
  expect(progress).toMatchObject({ cursor: 0, lastSyncedAt: NOW });
});

test('the repositories work on the LokiJS adapter', async () => {
  const lokiOptions = {
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions: { autosave: false },
  };
  const [kept, deleted] = [buildHousehold(), buildHousehold({ linkToken: LINK_TOKEN })];
  const database = await createTestDatabase({
    households: [kept, deleted],
    createAdapter: (options) => new LokiJSAdapter({ ...options, ...lokiOptions }),
  });

  await setLinkSharedAt(database, [kept.id], NOW);
  await deleteHousehold(database, deleted.id);

  expect(await getHouseholds(database)).toEqual([{ ...kept, linkSharedAt: NOW }]);
});
