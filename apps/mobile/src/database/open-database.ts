import { Database, Model, type DatabaseAdapter } from '@nozbe/watermelondb';
import type { WeddingEvent } from '../domain/event';
import type { Household } from '../domain/household';
import type { CreateDatabaseAdapter } from '../services/database-adapter';
import { writeBatch, type Batch } from './batch';
import {
  ENTITLEMENTS,
  EVENTS,
  HOUSEHOLDS,
  migrations,
  PENDING_REPLACEMENTS,
  PENDING_REVOCATIONS,
  schema,
  SYNC_PROGRESS,
  TABLE_DEFINITIONS,
  type Entitlement,
} from './schema';
import type { PendingLinkChange, PendingReplacement, SyncProgress } from './sync-records';
import { loadTable, type Table } from './table';

/** Only repositories use its members. Other code passes it to them. */
export interface AppDatabase {
  events: Table<WeddingEvent>;
  households: Table<Household>;
  syncProgress: Table<SyncProgress>;
  pendingRevocations: Table<PendingLinkChange>;
  pendingReplacements: Table<PendingReplacement>;
  entitlements: Table<Entitlement>;
  writeBatch<Result>(collectChanges: (batch: Batch) => Result): Promise<Result>;
}

function createModelClass(tableName: string): typeof Model {
  return class extends Model {
    static override table = tableName;
  };
}

async function loadDatabase(adapter: DatabaseAdapter): Promise<AppDatabase> {
  const modelClasses = TABLE_DEFINITIONS.map(({ name }) => createModelClass(name));
  const database = new Database({ adapter, modelClasses });
  return {
    events: await loadTable(database, EVENTS),
    households: await loadTable(database, HOUSEHOLDS),
    syncProgress: await loadTable(database, SYNC_PROGRESS),
    pendingRevocations: await loadTable(database, PENDING_REVOCATIONS),
    pendingReplacements: await loadTable(database, PENDING_REPLACEMENTS),
    entitlements: await loadTable(database, ENTITLEMENTS),
    writeBatch: (collectChanges) => writeBatch(database, collectChanges),
  };
}

export function openDatabase(createDatabaseAdapter: CreateDatabaseAdapter): Promise<AppDatabase> {
  return new Promise((resolve, reject) => {
    // After a failed set-up a query may never settle, so onSetUpError rejects too.
    const adapter = createDatabaseAdapter({ schema, migrations, onSetUpError: reject });
    loadDatabase(adapter).then(resolve, reject);
  });
}
