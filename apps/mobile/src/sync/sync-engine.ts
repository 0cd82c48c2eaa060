import type { EventDetails } from '@rsvp/contract';
import { combineLatest, distinctUntilChanged, type Observable } from 'rxjs';
import { findLocalData, observeLastSyncedAt } from '../database/local-data-repository';
import type { AppDatabase } from '../database/open-database';
import type { BackupResult, RestoreResult } from './backup-operations';
import {
  createEvent,
  deleteEvent,
  deleteLocalData,
  type DeleteEventResult,
} from './event-operations';
import { getEventSecrets } from './event-secrets';
import {
  publishLinks,
  replaceLink,
  type PublishResult,
  type ReplaceResult,
} from './link-operations';
import { createSyncScheduler, type SyncServices } from './sync-scheduler';
import type { SyncStatus } from './sync-status';

/** Everything that involves the server or the event's secrets. See docs/sync.md. */
export interface SyncEngine {
  /** Resolves when a run that started after the call has ended. Never rejects. */
  requestSync(): Promise<void>;
  /** The first emission follows a read of the secret store, and waits for no request. */
  observeStatus(): Observable<SyncStatus>;
  /** Cancels the timers and requests. A stopped engine cannot be started again. */
  stop(): void;
  /** Resolves after the local write. Registration follows in the background. */
  createEvent(details: EventDetails): Promise<void>;
  /** `published` means that the server serves every link. Links that it already does cost no request. */
  publishLinks(householdIds: readonly string[]): Promise<PublishResult>;
  replaceLink(householdId: string): Promise<ReplaceResult>;
  /** Erases the server's copy, then the local data and the secrets. Keeps the unlock. */
  deleteEvent(): Promise<DeleteEventResult>;
  /** Leaves the server's copy in place, for a phone that has no secret to delete it with. */
  deleteLocalData(): Promise<void>;
  /** Resolves to null if there is no event or its secrets are missing. */
  getRecoveryCode(): Promise<string | null>;
  createBackup(): Promise<BackupResult>;
  /** Resolves after the local write. Any result but `restored` changes nothing. */
  restoreBackup(bytes: Uint8Array, recoveryCode: string): Promise<RestoreResult>;
}

export function createSyncEngine(database: AppDatabase, services: SyncServices): SyncEngine {
  const scheduler = createSyncScheduler(database, services);
  const context = { database, services, scheduler };

  return {
    requestSync: scheduler.requestSync,
    observeStatus: () =>
      combineLatest({
        failure: scheduler.observeFailure().pipe(distinctUntilChanged()),
        lastSyncedAt: observeLastSyncedAt(database).pipe(distinctUntilChanged()),
      }),
    stop: scheduler.stop,
    createEvent: (details) => createEvent(context, details),
    publishLinks: (householdIds) => publishLinks(context, householdIds),
    replaceLink: (householdId) => replaceLink(context, householdId),
    deleteEvent: () => deleteEvent(context),
    deleteLocalData: () => deleteLocalData(context),
    async getRecoveryCode() {
      const event = findLocalData(database)?.event;
      const secrets = event && (await getEventSecrets(services.secretStore, event.id));
      return secrets?.recoveryCode ?? null;
    },
    // The cryptography is imported on first use, so that it does not run at launch.
    async createBackup() {
      const { createBackup } = await import('./backup-operations');
      return createBackup(context);
    },
    async restoreBackup(bytes, recoveryCode) {
      const { restoreBackup } = await import('./backup-operations');
      return restoreBackup(context, bytes, recoveryCode);
    },
  };
}
