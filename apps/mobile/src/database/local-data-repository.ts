import { map, type Observable } from 'rxjs';
import type { WeddingEvent } from '../domain/event';
import type { Household } from '../domain/household';
import type { Batch } from './batch';
import { findEvent } from './event-repository';
import type { AppDatabase } from './open-database';
import type { PendingLinkChange, PendingReplacement, SyncProgress } from './sync-records';
import type { Table } from './table';
import type { Identified } from './table-definition';

/** An immutable snapshot of everything that the phone stores about its event. */
export interface LocalData {
  event: WeddingEvent;
  progress: SyncProgress;
  households: ReadonlyMap<string, Household>;
  pendingRevocations: readonly PendingLinkChange[];
  pendingReplacements: readonly PendingReplacement[];
}

interface TableChanges<Row> {
  saved?: readonly Row[];
  deletedIds?: readonly string[];
}

/** Changes to `LocalData` that are committed together. An unchanged row is not written. */
export interface LocalChanges {
  event?: Partial<WeddingEvent>;
  progress?: Partial<SyncProgress>;
  households?: TableChanges<Household>;
  pendingRevocations?: TableChanges<PendingLinkChange>;
  pendingReplacements?: TableChanges<PendingReplacement>;
}

/** Returns null if no event exists. */
export function findLocalData(database: AppDatabase): LocalData | null {
  const event = findEvent(database);
  const [progress] = database.syncProgress.getRows().values();
  if (event === null || progress === undefined) return null;
  return {
    event,
    progress,
    households: database.households.getRows(),
    pendingRevocations: [...database.pendingRevocations.getRows().values()],
    pendingReplacements: [...database.pendingReplacements.getRows().values()],
  };
}

export function requireLocalData(database: AppDatabase): LocalData {
  const localData = findLocalData(database);
  if (localData === null) throw new Error('database must contain an event');
  return localData;
}

export function observeLastSyncedAt(database: AppDatabase): Observable<number | null> {
  return database.syncProgress
    .observeRows()
    .pipe(map((rows) => [...rows.values()][0]?.lastSyncedAt ?? null));
}

/** `database` must not contain an event. */
export function createLocalData(
  database: AppDatabase,
  event: WeddingEvent,
  households: readonly Household[],
): Promise<void> {
  return database.writeBatch((batch) => {
    const progress = { id: event.id, cursor: 0, acknowledgedCursor: 0, lastSyncedAt: null };
    // Observers are notified in this order, so the event never appears without its households.
    for (const household of households) batch.saveRow(database.households, household);
    batch.saveRow(database.syncProgress, progress);
    batch.saveRow(database.events, event);
  });
}

function addTableChanges<Row extends Identified>(
  batch: Batch,
  table: Table<Row>,
  { saved = [], deletedIds = [] }: TableChanges<Row> = {},
): void {
  for (const row of saved) batch.saveRow(table, row);
  for (const id of deletedIds) batch.deleteRow(table, id);
}

/** Commits the result of `getChanges`. No other write runs between the two. */
export function updateLocalData(
  database: AppDatabase,
  getChanges: (localData: LocalData) => LocalChanges,
): Promise<void> {
  return database.writeBatch((batch) => {
    const localData = requireLocalData(database);
    const changes = getChanges(localData);
    batch.saveRow(database.events, { ...localData.event, ...changes.event });
    addTableChanges(batch, database.households, changes.households);
    addTableChanges(batch, database.pendingRevocations, changes.pendingRevocations);
    addTableChanges(batch, database.pendingReplacements, changes.pendingReplacements);
    batch.saveRow(database.syncProgress, { ...localData.progress, ...changes.progress });
  });
}

/** Deletes everything except the entitlement. */
export function clearLocalData(database: AppDatabase): Promise<void> {
  const { events, households, syncProgress, pendingRevocations, pendingReplacements } = database;
  const tables = [events, households, syncProgress, pendingRevocations, pendingReplacements];
  return database.writeBatch((batch) => {
    for (const table of tables) {
      for (const id of table.getRows().keys()) batch.deleteRow(table, id);
    }
  });
}
