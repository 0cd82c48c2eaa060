import type { ReplyContent } from '@rsvp/contract';
import type { Household } from '../domain/household';
import { isSameRevision, pickReplyContent } from '../domain/household-changes';
import { requireHousehold } from './household-repository';
import type { AppDatabase } from './open-database';

export function saveEnteredReply(
  database: AppDatabase,
  householdId: string,
  content: ReplyContent,
  now: number,
): Promise<void> {
  return database.writeBatch((batch) => {
    batch.saveRow(database.households, {
      ...requireHousehold(database, householdId),
      enteredReply: {
        ...pickReplyContent(content),
        source: 'couple',
        updatedAt: now,
        isSuperseded: false,
      },
    });
  });
}

export function removeEnteredReply(database: AppDatabase, householdId: string): Promise<void> {
  return database.writeBatch((batch) => {
    const household = requireHousehold(database, householdId);
    batch.saveRow(database.households, { ...household, enteredReply: null });
  });
}

/** Marks the guest replies in `displayedHouseholds`. A reply that arrived since stays unseen. */
export function markRepliesSeen(
  database: AppDatabase,
  displayedHouseholds: readonly Household[],
): Promise<void> {
  const displayedReplies = new Map(
    displayedHouseholds.map(({ id, guestReply }) => [id, guestReply]),
  );
  return database.writeBatch((batch) => {
    for (const [householdId, displayedReply] of displayedReplies) {
      const household = database.households.getRows().get(householdId);
      if (!household?.guestReply || displayedReply === null) continue;
      if (!isSameRevision(household.guestReply, displayedReply)) continue;
      const guestReply = { ...household.guestReply, isSeen: true };
      batch.saveRow(database.households, { ...household, guestReply });
    }
  });
}
