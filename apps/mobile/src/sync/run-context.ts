import { requireLocalData } from '../database/local-data-repository';
import type { AppDatabase } from '../database/open-database';
import type { Clock } from '../services/clock';
import type { ApiClient } from './api-client';

/** What the steps of one sync run use. */
export interface RunContext {
  database: AppDatabase;
  api: ApiClient;
  clock: Clock;
  /** Shared by all runs. It is not persisted, because reconciliation is due after every launch. */
  reconciliation: { isDue: boolean };
}

export function requireServerEventId(database: AppDatabase): string {
  const { serverEventId } = requireLocalData(database).event;
  if (serverEventId === null) throw new Error('event must be registered');
  return serverEventId;
}
