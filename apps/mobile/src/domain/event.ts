import type { CalendarDate, EventDetails } from '@rsvp/contract';
import type { SyncedRecord } from './synced-record';

/** `expired`: deleted by the server's retention job. `deleted`: erased on the couple's request. */
export type ServerEventState = 'active' | 'expired' | 'deleted';

/** Stored on the phone only. */
export interface EventPreferences {
  /** Null selects the default text. */
  invitationTemplate: string | null;
  /** Null selects the default text. */
  reminderTemplate: string | null;
  hasSeenDeviceLossWarning: boolean;
  /** Epoch milliseconds. */
  lastBackupAt: number | null;
}

export interface WeddingEvent extends EventDetails, EventPreferences, SyncedRecord {
  id: string;
  /** Null until registration has succeeded: the event is "not yet online". */
  serverEventId: string | null;
  serverState: ServerEventState;
  /** The `listOpen` value that the server has confirmed, which is the one that guests see. */
  syncedListOpen: boolean;
  /** The date on which the server deletes its copy. */
  deleteAfter: CalendarDate;
  /** True from a restore until the server has answered. Published data is read-only meanwhile. */
  isRestorePending: boolean;
  /** The number of edits to `invitationTemplate` and `reminderTemplate`. */
  templateVersion: number;
  /** Epoch milliseconds. */
  createdAt: number;
}
