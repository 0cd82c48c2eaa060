import type { WeddingEvent } from '../../domain/event';
import { hasUnsyncedChanges } from '../../domain/synced-record';
import type { SyncStatus } from '../../sync/sync-status';

export type EventCondition =
  | 'expired'
  | 'deleted'
  | 'secretMissing'
  | 'restorePending'
  | 'rejected'
  | 'notOnline'
  | 'closeQueued'
  | 'reopenQueued'
  | 'changeQueued'
  | 'normal';

/** Returns the most important way in which the reply pages differ from the event on this phone. */
export function getEventCondition(event: WeddingEvent, { failure }: SyncStatus): EventCondition {
  if (event.serverState !== 'active') return event.serverState;
  if (failure === 'secretMissing') return 'secretMissing';
  if (event.isRestorePending) return 'restorePending';
  if (event.rejectionCode !== null) return 'rejected';
  if (event.serverEventId === null) return 'notOnline';
  if (event.listOpen !== event.syncedListOpen)
    return event.listOpen ? 'reopenQueued' : 'closeQueued';
  // Without a failure the push is in flight, and a notice would only flash.
  return hasUnsyncedChanges(event) && failure !== null ? 'changeQueued' : 'normal';
}
