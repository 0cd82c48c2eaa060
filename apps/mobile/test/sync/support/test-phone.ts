import { randomBytes, randomUUID } from 'node:crypto';
import type { EventDetails, HouseholdDetails } from '@rsvp/contract';
import { firstValueFrom } from 'rxjs';
import { getEvent, updateEventDetails } from '../../../src/database/event-repository';
import {
  createHouseholds,
  getHouseholds,
  updateHousehold,
} from '../../../src/database/household-repository';
import { openDatabase } from '../../../src/database/open-database';
import type { Clock } from '../../../src/services/clock';
import { createSyncEngine } from '../../../src/sync/sync-engine';
import { createMemorySecretStore } from '../../support/memory-secret-store';
import { ANNA, BEEF, BEN, FISH, RISOTTO } from '../../support/records';
import { createSqliteAdapterFactory } from '../../support/sqlite-adapter';
import { createTestNetwork } from './test-network';

export const EVENT_DETAILS = {
  name: 'Summer wedding',
  date: '2025-09-13',
  listOpen: true,
  meals: [BEEF, FISH, RISOTTO],
};

export const HOUSEHOLD_DETAILS = { label: 'The Webers', guests: [ANNA, BEN], maxParty: 2 };

/** Returns the app without its screens, freshly installed: real SQLite and the real sync engine. */
export async function createTestPhone(serverUrl: string, clock: Clock) {
  const createAdapter = createSqliteAdapterFactory();
  const network = createTestNetwork();
  const secretStore = createMemorySecretStore();
  const services = { serverUrl, fetch: network.fetch, secretStore, clock };

  async function launchApp() {
    const database = await openDatabase(createAdapter);
    const engine = createSyncEngine(database, { ...services, getRandomBytes: randomBytes });
    return { database, engine };
  }

  const phone = {
    ...(await launchApp()),
    network,
    secretStore,
    getEvent: () => getEvent(phone.database),
    getHouseholds: () => getHouseholds(phone.database),
    getStatus: () => firstValueFrom(phone.engine.observeStatus()),

    async getHousehold(householdId: string) {
      return (await phone.getHouseholds()).find(({ id }) => id === householdId);
    },

    /** Discards everything in memory. No sync runs until a test requests one. */
    async restartApp() {
      phone.engine.stop();
      await phone.engine.requestSync();
      Object.assign(phone, await launchApp());
    },

    /** Returns the routes that the run requested. */
    async runSync() {
      const startIndex = network.requestedRoutes.length;
      await phone.engine.requestSync();
      return network.requestedRoutes.slice(startIndex);
    },

    async editEvent(changes: Partial<EventDetails>) {
      const details = { ...(await phone.getEvent()), ...changes };
      return updateEventDetails(phone.database, details, clock.getTime());
    },

    /** Returns the new ids. */
    async addHouseholds(householdCount: number, details = HOUSEHOLD_DETAILS) {
      const ids = Array.from({ length: householdCount }, () => randomUUID());
      const households = ids.map((id) => ({ ...details, id }));
      await createHouseholds(phone.database, households, clock.getTime());
      return ids;
    },

    async addPublishedHousehold() {
      const result = await phone.engine.publishLinks(await phone.addHouseholds(1));
      if (result.kind !== 'published') throw new Error(`publishLinks returned ${result.kind}`);
      return result.households[0];
    },

    async editHousehold(householdId: string, changes: Partial<HouseholdDetails>) {
      const details = { ...(await phone.getHousehold(householdId)), ...changes };
      return updateHousehold(phone.database, householdId, details, clock.getTime());
    },

    async createBackup() {
      const { file } = await phone.engine.createBackup();
      return { bytes: file.content, recoveryCode: await phone.engine.getRecoveryCode() };
    },

    /** Also waits for the sync attempt that follows a restore. */
    async restoreBackup({ bytes, recoveryCode }) {
      const result = await phone.engine.restoreBackup(bytes, recoveryCode);
      await phone.runSync();
      return result;
    },
  };
  return phone;
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;
