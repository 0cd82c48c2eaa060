import {
  getDeleteAfterDate,
  type CalendarDate,
  type Meal,
  type VersionedEvent,
} from '@rsvp/contract';
import type { PoolClient } from 'pg';
import { runQuery, type Queryable } from './pool';

/** The event is identified by `eventId`, or by `secretHash` where the route has no event id. */
export interface Credentials {
  eventId?: string;
  secretHash: Buffer;
}

export interface StoredEvent {
  deleted: false;
  id: string;
  secretHash: Buffer;
  deleteAfter: CalendarDate;
  event: VersionedEvent;
}

export interface EventTombstone {
  deleted: true;
  secretHash: Buffer;
}

export interface VersionedEventRow {
  name: string;
  date: CalendarDate;
  list_open: boolean;
  meals: Meal[];
  venue: string | null;
  reply_by_date: CalendarDate | null;
  reply_page_message: string | null;
  version: number;
}

interface EventRow extends VersionedEventRow {
  id: string;
  admin_secret_hash: Buffer;
  delete_after: CalendarDate;
  deleted: boolean;
}

export function toVersionedEvent(row: VersionedEventRow): VersionedEvent {
  return {
    name: row.name,
    date: row.date,
    listOpen: row.list_open,
    meals: row.meals,
    venue: row.venue ?? undefined,
    replyByDate: row.reply_by_date ?? undefined,
    replyPageMessage: row.reply_page_message ?? undefined,
    version: row.version,
  };
}

/** Returns the values of `CONTENT_COLUMNS`, in order. */
function toContentValues(event: VersionedEvent): unknown[] {
  return [
    event.name,
    event.date,
    event.listOpen,
    JSON.stringify(event.meals),
    event.venue,
    event.replyByDate,
    event.replyPageMessage,
    event.version,
  ];
}

const CONTENT_COLUMNS =
  'name, date, list_open, meals, venue, reply_by_date, reply_page_message, version';

export async function findEvent(
  database: Queryable,
  { eventId, secretHash }: Credentials,
  { lockRow }: { lockRow: boolean },
): Promise<StoredEvent | EventTombstone | null> {
  const keyColumn = eventId === undefined ? 'admin_secret_hash' : 'id';
  const [row] = await runQuery<EventRow>(
    database,
    `SELECT id, admin_secret_hash, delete_after, deleted, ${CONTENT_COLUMNS}
     FROM events WHERE ${keyColumn} = $1 ${lockRow ? 'FOR NO KEY UPDATE' : ''}`,
    [eventId ?? secretHash],
  );
  if (row === undefined) return null;
  if (row.deleted) return { deleted: true, secretHash: row.admin_secret_hash };
  return {
    deleted: false,
    id: row.id,
    secretHash: row.admin_secret_hash,
    deleteAfter: row.delete_after,
    event: toVersionedEvent(row),
  };
}

/** Does nothing if an event or a tombstone has `secretHash`. */
export async function insertEvent(
  database: Queryable,
  secretHash: Buffer,
  event: VersionedEvent,
  now: number,
): Promise<void> {
  const closedAt = event.listOpen ? null : new Date(now);
  await runQuery(
    database,
    `INSERT INTO events (${CONTENT_COLUMNS}, delete_after, closed_at, admin_secret_hash)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (admin_secret_hash) DO NOTHING`,
    [...toContentValues(event), getDeleteAfterDate(event.date, now), closedAt, secretHash],
  );
}

/** `delete_after` changes only with the date, and `closed_at` only with `listOpen`. */
export async function updateEvent(
  client: PoolClient,
  stored: StoredEvent,
  event: VersionedEvent,
  now: number,
): Promise<void> {
  const deleteAfter =
    event.date === stored.event.date ? stored.deleteAfter : getDeleteAfterDate(event.date, now);
  await runQuery(
    client,
    `UPDATE events
     SET (${CONTENT_COLUMNS}) = ($1, $2, $3, $4, $5, $6, $7, $8),
         delete_after = $9,
         closed_at = CASE WHEN $3 THEN NULL ELSE coalesce(closed_at, $10) END
     WHERE id = $11`,
    [...toContentValues(event), deleteAfter, new Date(now), stored.id],
  );
}

/** Deletes the event's invites and replies, and reduces its row to a tombstone. */
export async function eraseEvent(client: PoolClient, eventId: string): Promise<void> {
  await runQuery(client, 'DELETE FROM invites WHERE event_id = $1', [eventId]);
  await runQuery(
    client,
    `UPDATE events
     SET (${CONTENT_COLUMNS}) = (NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
         closed_at = NULL, last_sequence_number = 0, deleted = true
     WHERE id = $1`,
    [eventId],
  );
}
