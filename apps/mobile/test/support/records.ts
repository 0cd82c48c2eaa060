import { randomUUID } from 'node:crypto';
import type { WeddingEvent } from '../../src/domain/event';
import type { EnteredReply, GuestReply, Household } from '../../src/domain/household';

export const BEEF = { id: randomUUID(), label: 'Braised beef', hidden: false };
export const FISH = { id: randomUUID(), label: 'Sea bass', hidden: false };
export const RISOTTO = { id: randomUUID(), label: 'Risotto', hidden: false };
export const ANNA = { id: randomUUID(), name: 'Anna Weber' };
export const BEN = { id: randomUUID(), name: 'Ben Weber' };

const TIMESTAMP = Date.parse('2025-06-02T18:04:11Z');

export function buildEvent(overrides: Partial<WeddingEvent> = {}): WeddingEvent {
  return {
    id: randomUUID(),
    name: 'Summer wedding',
    date: '2025-09-13',
    listOpen: true,
    meals: [BEEF, FISH, RISOTTO],
    version: 1,
    syncedVersion: 1,
    rejectionCode: null,
    serverEventId: randomUUID(),
    serverState: 'active',
    syncedListOpen: true,
    deleteAfter: '2025-12-12',
    isRestorePending: false,
    invitationTemplate: null,
    reminderTemplate: null,
    templateVersion: 0,
    hasSeenDeviceLossWarning: true,
    lastBackupAt: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildHousehold(overrides: Partial<Household> = {}): Household {
  return {
    id: randomUUID(),
    label: 'The Webers',
    guests: [ANNA, BEN],
    maxParty: 2,
    version: 1,
    syncedVersion: 0,
    rejectionCode: null,
    linkToken: null,
    linkPublished: false,
    linkSharedAt: null,
    isLinkNewerThanBackup: false,
    lastReminderAt: null,
    createdAt: TIMESTAMP,
    guestReply: null,
    enteredReply: null,
    isLatestReplyUnavailable: false,
    ...overrides,
  };
}

export function buildAttendee(guest, meal) {
  return { guestId: guest.id, name: guest.name, mealId: meal.id };
}

const REPLY_DEFAULTS = {
  attending: true,
  attendees: [buildAttendee(ANNA, BEEF), buildAttendee(BEN, FISH)],
  dietary: '',
  note: '',
  updatedAt: TIMESTAMP,
};

export const DECLINED = { attending: false, attendees: [] };

export function buildGuestReply(overrides: Partial<GuestReply> = {}): GuestReply {
  return {
    ...REPLY_DEFAULTS,
    source: 'guest',
    serverRevision: 1,
    isSeen: false,
    previousAnswer: null,
    ...overrides,
  };
}

export function buildEnteredReply(overrides: Partial<EnteredReply> = {}): EnteredReply {
  return { ...REPLY_DEFAULTS, source: 'couple', isSuperseded: false, ...overrides };
}
