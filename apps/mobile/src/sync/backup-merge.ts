import type { LocalChanges, LocalData } from '../database/local-data-repository';
import type { Backup } from '../domain/backup/backup-content';
import { applyEventDetails } from '../domain/event-changes';
import type { Household } from '../domain/household';

/** A version is the time of the last edit, or slightly above it. */
function getLastChangeTime(household: Household): number {
  const { version, linkSharedAt, lastReminderAt, guestReply, enteredReply } = household;
  const times = [linkSharedAt, lastReminderAt, guestReply?.updatedAt, enteredReply?.updatedAt];
  return Math.max(version, ...times.map((time) => time ?? 0));
}

/**
 * Returns the changes that restore `backup` over a database of the same event, such as one that a
 * device backup brought without its secret. That database dates from its last sync. `backup`
 * supplies only what changed after that and after the local record, and deletes nothing.
 */
export function mergeBackup(localData: LocalData, backup: Backup): LocalChanges {
  const { event, households, progress, pendingRevocations } = localData;
  const restoreFields = { isRestorePending: event.serverState === 'active' };
  const databaseTime = progress.lastSyncedAt ?? event.createdAt;
  if (backup.createdAt <= databaseTime) return { event: restoreFields };

  const saved = backup.households.filter((backupHousehold) => {
    const household = households.get(backupHousehold.id);
    if (household !== undefined) {
      const localTime = Math.max(getLastChangeTime(household), databaseTime);
      return getLastChangeTime(backupHousehold) > localTime;
    }
    const wasDeleted = pendingRevocations.some(
      ({ householdId }) => householdId === backupHousehold.id,
    );
    return !wasDeleted && backupHousehold.createdAt > databaseTime;
  });
  const newerEvent = backup.event.version > event.version ? backup.event : event;
  const { invitationTemplate, reminderTemplate, templateVersion } =
    backup.event.templateVersion > event.templateVersion ? backup.event : event;

  return {
    event: {
      ...applyEventDetails(event, newerEvent, [...households.values()], backup.createdAt),
      ...restoreFields,
      version: newerEvent.version,
      invitationTemplate,
      reminderTemplate,
      templateVersion,
    },
    households: { saved },
    // The cursor does not describe the replies of the households that `backup` supplied.
    progress: { cursor: 0 },
  };
}
