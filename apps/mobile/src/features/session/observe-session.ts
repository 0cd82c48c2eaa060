import { combineLatest, defer, finalize, map, of, switchMap, type Observable } from 'rxjs';
import { observeIsUnlocked } from '../../database/entitlement-repository';
import { observeEvent } from '../../database/event-repository';
import { observeHouseholds } from '../../database/household-repository';
import { openDatabase } from '../../database/open-database';
import type { WeddingEvent } from '../../domain/event';
import type { Household } from '../../domain/household';
import { sortHouseholds } from '../../domain/household-order';
import type { Services } from '../../services/services';
import { createSyncEngine } from '../../sync/sync-engine';
import type { SyncStatus } from '../../sync/sync-status';
import type { Session } from './session-context';

export interface SessionState {
  session: Session;
  event: WeddingEvent | null;
  households: readonly Household[];
  isUnlocked: boolean;
  syncStatus: SyncStatus;
}

/** Subscribing opens the database. The first emission already holds all stored data. */
export function observeSession(services: Services): Observable<SessionState> {
  return defer(() => openDatabase(services.createDatabaseAdapter)).pipe(
    switchMap((database) => {
      const syncEngine = createSyncEngine(database, services);
      return combineLatest({
        session: of({ database, syncEngine }),
        event: observeEvent(database),
        households: observeHouseholds(database).pipe(map(sortHouseholds)),
        isUnlocked: observeIsUnlocked(database),
        syncStatus: syncEngine.observeStatus(),
      }).pipe(finalize(syncEngine.stop));
    }),
  );
}
