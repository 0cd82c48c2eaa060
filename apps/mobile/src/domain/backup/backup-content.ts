import {
  calendarDateSchema,
  counterSchema,
  idSchema,
  replyContentSchema,
  tokenSchema,
} from '@rsvp/contract';
import { z } from 'zod';
import type { WeddingEvent } from '../event';
import type { Household } from '../household';
import type { EventSecrets } from './secrets';

export interface Backup {
  /** Epoch milliseconds. */
  createdAt: number;
  secrets: EventSecrets;
  event: WeddingEvent;
  households: Household[];
}

// Texts and lists have no limits here: one record that the server would refuse must not make a
// whole backup unreadable.
const timestampSchema = z.number();

const eventSchema = z.object({
  id: idSchema,
  serverEventId: idSchema.nullable(),
  version: counterSchema,
  name: z.string(),
  date: calendarDateSchema,
  listOpen: z.boolean(),
  meals: z.array(z.object({ id: idSchema, label: z.string(), hidden: z.boolean() })),
  venue: z.string().optional(),
  replyByDate: calendarDateSchema.optional(),
  replyPageMessage: z.string().optional(),
  deleteAfter: calendarDateSchema,
  invitationTemplate: z.string().nullable(),
  reminderTemplate: z.string().nullable(),
  templateVersion: counterSchema,
  createdAt: timestampSchema,
});

const guestReplySchema = replyContentSchema.extend({
  source: z.literal('guest'),
  updatedAt: timestampSchema,
  serverRevision: counterSchema,
  isSeen: z.boolean(),
  previousAnswer: z
    .object({ attendeeCount: counterSchema, wasEnteredByCouple: z.boolean() })
    .nullable(),
});

const enteredReplySchema = replyContentSchema.extend({
  source: z.literal('couple'),
  updatedAt: timestampSchema,
  isSuperseded: z.boolean(),
});

const householdSchema = z.object({
  id: idSchema,
  version: counterSchema,
  label: z.string(),
  guests: z.array(z.object({ id: idSchema, name: z.string() })),
  maxParty: counterSchema,
  linkToken: tokenSchema.nullable(),
  linkSharedAt: timestampSchema.nullable(),
  isLinkNewerThanBackup: z.boolean(),
  lastReminderAt: timestampSchema.nullable(),
  guestReply: guestReplySchema.nullable(),
  enteredReply: enteredReplySchema.nullable(),
  isLatestReplyUnavailable: z.boolean(),
  createdAt: timestampSchema,
});

const contentSchema = z.object({
  createdAt: timestampSchema,
  adminSecret: z.string(),
  event: eventSchema,
  households: z.array(householdSchema),
});

/** Omits the sync state, which describes a server that will have changed by the time of a restore. */
export function serializeBackup({ secrets, ...backup }: Backup): string {
  return JSON.stringify(contentSchema.parse({ ...backup, adminSecret: secrets.adminSecret }));
}

/** Returns the records as they are stored until the server has answered. Throws for invalid `json`. */
export function deserializeBackup(json: string, recoveryCode: string): Backup {
  const { createdAt, adminSecret, event, households } = contentSchema.parse(JSON.parse(json));
  return {
    createdAt,
    secrets: { adminSecret, recoveryCode },
    event: {
      ...event,
      syncedVersion: event.version,
      syncedListOpen: event.listOpen,
      rejectionCode: null,
      serverState: 'active',
      isRestorePending: true,
      hasSeenDeviceLossWarning: true,
      lastBackupAt: createdAt,
    },
    households: households.map((household) => ({
      ...household,
      syncedVersion: household.linkToken === null ? 0 : household.version,
      rejectionCode: null,
      linkPublished: false,
    })),
  };
}
