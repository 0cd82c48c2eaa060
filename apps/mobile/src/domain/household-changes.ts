import type { HouseholdDetails, ReplyContent } from '@rsvp/contract';
import type { GuestReply, Household } from './household';
import { getNextVersion } from './synced-record';

export function pickHouseholdDetails({
  label,
  guests,
  maxParty,
}: HouseholdDetails): HouseholdDetails {
  return { label, guests, maxParty };
}

export function pickReplyContent({
  attending,
  attendees,
  dietary,
  note,
}: ReplyContent): ReplyContent {
  return { attending, attendees, dietary, note };
}

export function buildNewHousehold(id: string, details: HouseholdDetails, now: number): Household {
  return {
    id,
    ...pickHouseholdDetails(details),
    version: getNextVersion(0, now),
    syncedVersion: 0,
    rejectionCode: null,
    linkToken: null,
    linkPublished: false,
    linkSharedAt: null,
    isLinkNewerThanBackup: false,
    lastReminderAt: null,
    createdAt: now,
    guestReply: null,
    enteredReply: null,
    isLatestReplyUnavailable: false,
  };
}

type Revision = Pick<GuestReply, 'serverRevision' | 'updatedAt'>;

/** `serverRevision` restarts when an event is registered again, so `updatedAt` is compared too. */
export function isSameRevision(first: Revision, second: Revision): boolean {
  return first.serverRevision === second.serverRevision && first.updatedAt === second.updatedAt;
}
