import { randomBytes, randomUUID } from 'node:crypto';
import { saveEntitlement } from '../../../apps/mobile/src/database/entitlement-repository';
import {
  createHouseholds,
  getHouseholds,
} from '../../../apps/mobile/src/database/household-repository';
import { openDatabase } from '../../../apps/mobile/src/database/open-database';
import { createSyncEngine } from '../../../apps/mobile/src/sync/sync-engine';
import { createManualClock } from '../../../apps/mobile/test/support/manual-clock';
import { createMemorySecretStore } from '../../../apps/mobile/test/support/memory-secret-store';
import { createSqliteAdapterFactory } from '../../../apps/mobile/test/support/sqlite-adapter';
import type { ServerAddress } from '../../../apps/server/test/support/guest-client';
import { ANNA, BEEF } from '../../../apps/server/test/support/records';

/** Starts the app's sync engine on SQLite, with an event whose links are all published. */
export async function startPollingApp(server: Required<ServerAddress>, householdCount: number) {
  const database = await openDatabase(createSqliteAdapterFactory());
  const clock = createManualClock(Date.parse('2025-06-01'));
  const engine = createSyncEngine(database, {
    serverUrl: server.url,
    fetch: server.fetch,
    secretStore: createMemorySecretStore(),
    getRandomBytes: randomBytes,
    clock,
  });

  await saveEntitlement(database, null);
  await engine.createEvent({ name: 'Wedding', date: '2025-09-13', listOpen: true, meals: [BEEF] });
  const householdIds = Array.from({ length: householdCount }, () => randomUUID());
  const households = householdIds.map((id) => ({ id, label: 'Anna', guests: [ANNA], maxParty: 1 }));
  await createHouseholds(database, households, clock.getTime());
  const result = await engine.publishLinks(householdIds);
  if (result.kind !== 'published') throw new Error(`publishLinks returned ${result.kind}`);

  /** Polls without a pause until `operation` settles, then once more. */
  async function pollDuring(operation: Promise<unknown>) {
    let isRunning = true;
    async function pollWhileRunning() {
      while (isRunning) await engine.requestSync();
    }
    await Promise.all([operation.finally(() => (isRunning = false)), pollWhileRunning()]);
    await engine.requestSync();
  }

  async function countRepliesWithNote(note: string) {
    const storedHouseholds = await getHouseholds(database);
    return storedHouseholds.filter((household) => household.guestReply?.note === note).length;
  }

  const tokens = result.households.flatMap((household) => household.linkToken ?? []);
  return { tokens, pollDuring, countRepliesWithNote, stop: engine.stop };
}
