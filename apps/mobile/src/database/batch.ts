import type { Database, Model } from '@nozbe/watermelondb';
import type { Table } from './table';
import type { Identified } from './table-definition';

/** Collects the changes of one atomic write. It accepts at most one change for each row. */
export interface Batch {
  saveRow<Row extends Identified>(table: Table<Row>, row: NoInfer<Row>): void;
  deleteRow(table: Table<Identified>, id: string): void;
}

/**
 * Calls `collectChanges` while no other write runs, then commits its changes. `database.write`
 * has no rollback, so they share one batch, and none is prepared if `collectChanges` throws.
 */
export function writeBatch<Result>(
  database: Database,
  collectChanges: (batch: Batch) => Result,
): Promise<Result> {
  return database.write(async () => {
    const changes: (() => Model | null)[] = [];
    const result = collectChanges({
      saveRow: (table, row) => changes.push(() => table.prepareSave(row)),
      deleteRow: (table, id) => changes.push(() => table.prepareDelete(id)),
    });
    const models = changes.flatMap((prepareChange) => prepareChange() ?? []);
    if (models.length > 0) await database.batch(models);
    return result;
  });
}
