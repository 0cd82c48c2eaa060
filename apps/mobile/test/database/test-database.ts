import type { Observable } from 'rxjs';
import { createLocalData } from '../../src/database/local-data-repository';
import { openDatabase } from '../../src/database/open-database';
import { buildEvent } from '../support/records';
import { createSqliteAdapterFactory } from '../support/sqlite-adapter';

export const NOW = Date.parse('2025-06-03T09:00:00Z');
export const LINK_TOKEN = 'a'.repeat(32);

export async function createTestDatabase({
  event = buildEvent(),
  households = [],
  createAdapter = createSqliteAdapterFactory(),
} = {}) {
  const database = await openDatabase(createAdapter);
  await createLocalData(database, event, households);
  return database;
}

/** Returns an array that grows with each emission. */
export function collectEmissions<Value>(observable: Observable<Value>): Value[] {
  const emissions: Value[] = [];
  observable.subscribe((value) => emissions.push(value));
  return emissions;
}
