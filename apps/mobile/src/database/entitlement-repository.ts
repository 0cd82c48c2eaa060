import { distinctUntilChanged, map, type Observable } from 'rxjs';
import type { AppDatabase } from './open-database';

const UNLOCK_ID = 'unlock';

export function isUnlocked(database: AppDatabase): boolean {
  return database.entitlements.getRows().has(UNLOCK_ID);
}

export function observeIsUnlocked(database: AppDatabase): Observable<boolean> {
  return database.entitlements.observeRows().pipe(
    map(() => isUnlocked(database)),
    distinctUntilChanged(),
  );
}

/** Grants the unlock. Nothing withdraws it. */
export function saveEntitlement(
  database: AppDatabase,
  transactionId: string | null,
): Promise<void> {
  return database.writeBatch((batch) => {
    batch.saveRow(database.entitlements, { id: UNLOCK_ID, transactionId });
  });
}
