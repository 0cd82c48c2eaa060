import { appSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { WeddingEvent } from '../domain/event';
import type { Household } from '../domain/household';
import type { PendingLinkChange, PendingReplacement, SyncProgress } from './sync-records';
import { createTableSchema, type TableDefinition } from './table-definition';

export interface Entitlement {
  id: string;
  transactionId: string | null;
}

const SYNCED_RECORD_COLUMNS = {
  version: { name: 'version', type: 'number' },
  syncedVersion: { name: 'synced_version', type: 'number' },
  rejectionCode: { name: 'rejection_code', type: 'string', isOptional: true },
} as const;

export const EVENTS: TableDefinition<WeddingEvent> = {
  name: 'events',
  columns: {
    ...SYNCED_RECORD_COLUMNS,
    name: { name: 'name', type: 'string' },
    date: { name: 'date', type: 'string' },
    listOpen: { name: 'list_open', type: 'boolean' },
    meals: { name: 'meals', type: 'json' },
    venue: { name: 'venue', type: 'json' },
    replyByDate: { name: 'reply_by_date', type: 'json' },
    replyPageMessage: { name: 'reply_page_message', type: 'json' },
    serverEventId: { name: 'server_event_id', type: 'string', isOptional: true },
    serverState: { name: 'server_state', type: 'string' },
    syncedListOpen: { name: 'synced_list_open', type: 'boolean' },
    deleteAfter: { name: 'delete_after', type: 'string' },
    isRestorePending: { name: 'is_restore_pending', type: 'boolean' },
    invitationTemplate: { name: 'invitation_template', type: 'string', isOptional: true },
    reminderTemplate: { name: 'reminder_template', type: 'string', isOptional: true },
    templateVersion: { name: 'template_version', type: 'number' },
    hasSeenDeviceLossWarning: { name: 'has_seen_device_loss_warning', type: 'boolean' },
    lastBackupAt: { name: 'last_backup_at', type: 'number', isOptional: true },
    createdAt: { name: 'created_at', type: 'number' },
  },
};

export const HOUSEHOLDS: TableDefinition<Household> = {
  name: 'households',
  columns: {
    ...SYNCED_RECORD_COLUMNS,
    label: { name: 'label', type: 'string' },
    guests: { name: 'guests', type: 'json' },
    maxParty: { name: 'max_party', type: 'number' },
    linkToken: { name: 'link_token', type: 'string', isOptional: true },
    linkPublished: { name: 'link_published', type: 'boolean' },
    linkSharedAt: { name: 'link_shared_at', type: 'number', isOptional: true },
    isLinkNewerThanBackup: { name: 'is_link_newer_than_backup', type: 'boolean' },
    lastReminderAt: { name: 'last_reminder_at', type: 'number', isOptional: true },
    guestReply: { name: 'guest_reply', type: 'json' },
    enteredReply: { name: 'entered_reply', type: 'json' },
    isLatestReplyUnavailable: { name: 'is_latest_reply_unavailable', type: 'boolean' },
    createdAt: { name: 'created_at', type: 'number' },
  },
};

export const SYNC_PROGRESS: TableDefinition<SyncProgress> = {
  name: 'sync_progress',
  columns: {
    cursor: { name: 'cursor', type: 'number' },
    acknowledgedCursor: { name: 'acknowledged_cursor', type: 'number' },
    lastSyncedAt: { name: 'last_synced_at', type: 'number', isOptional: true },
  },
};

export const PENDING_REVOCATIONS: TableDefinition<PendingLinkChange> = {
  name: 'pending_revocations',
  columns: { householdId: { name: 'household_id', type: 'string' } },
};

export const PENDING_REPLACEMENTS: TableDefinition<PendingReplacement> = {
  name: 'pending_replacements',
  columns: {
    householdId: { name: 'household_id', type: 'string' },
    isReplay: { name: 'is_replay', type: 'boolean' },
  },
};

export const ENTITLEMENTS: TableDefinition<Entitlement> = {
  name: 'entitlements',
  columns: { transactionId: { name: 'transaction_id', type: 'string', isOptional: true } },
};

export const TABLE_DEFINITIONS = [
  EVENTS,
  HOUSEHOLDS,
  SYNC_PROGRESS,
  PENDING_REVOCATIONS,
  PENDING_REPLACEMENTS,
  ENTITLEMENTS,
];

export const schema = appSchema({ version: 1, tables: TABLE_DEFINITIONS.map(createTableSchema) });

// Every increase of schema.version needs an entry here: without one, WatermelonDB erases the data.
export const migrations = schemaMigrations({ migrations: [] });
