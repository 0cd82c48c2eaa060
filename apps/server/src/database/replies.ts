import type { Reply, ReplyBatch, ReplyContent } from '@rsvp/contract';
import type { PoolClient } from 'pg';
import { runQuery, type PreparedStatement, type Queryable } from './pool';

interface ReplyRow extends ReplyContent {
  token: string;
  household_id: string;
  server_revision: number;
  sequence_number: number;
  updated_at: Date;
}

/** Identifies a reply whose event row the transaction has locked. */
interface ReplyKey {
  eventId: string;
  token: string;
}

/**
 * Takes the next sequence number of event $1 at epoch millisecond $2. The event's row lock makes
 * numbers commit in order. The time keeps them above the app's cursor after a database restore.
 */
const NEXT_SEQUENCE_NUMBER_SQL = `
  UPDATE events SET last_sequence_number = greatest(last_sequence_number + 1, $2)
  WHERE id = $1 RETURNING last_sequence_number AS sequence_number`;

/**
 * `updated_at` is the sequence number read as a time. It therefore increases with every write,
 * even if the clock of this server instance is behind the clock of another.
 */
export const SAVE_REPLY: PreparedStatement = {
  name: 'save_reply',
  text: `
    WITH next AS (${NEXT_SEQUENCE_NUMBER_SQL}),
         revision AS (UPDATE invites SET server_revision = server_revision + 1 WHERE token = $3)
    INSERT INTO replies
      (event_id, token, attending, attendees, dietary, note, sequence_number, updated_at)
    SELECT $1, $3, $4, $5, $6, $7, sequence_number, to_timestamp(sequence_number / 1000.0)
    FROM next
    ON CONFLICT (token) DO UPDATE
    SET attending = excluded.attending, attendees = excluded.attendees,
        dietary = excluded.dietary, note = excluded.note,
        sequence_number = excluded.sequence_number, updated_at = excluded.updated_at,
        acknowledged_at = NULL`,
};

export async function saveReply(
  client: PoolClient,
  { eventId, token }: ReplyKey,
  reply: ReplyContent,
  now: number,
): Promise<void> {
  await runQuery(client, SAVE_REPLY, [
    eventId,
    now,
    token,
    reply.attending,
    JSON.stringify(reply.attendees),
    reply.dietary,
    reply.note,
  ]);
}

/** Gives the reply, if there is one, a new sequence number, so that the app fetches it again. */
export async function resequenceReply(
  client: PoolClient,
  { eventId, token }: ReplyKey,
  now: number,
): Promise<void> {
  await runQuery(
    client,
    `WITH next AS (${NEXT_SEQUENCE_NUMBER_SQL})
     UPDATE replies SET sequence_number = next.sequence_number, acknowledged_at = NULL
     FROM next WHERE token = $3`,
    [eventId, now, token],
  );
}

function toReply(row: ReplyRow): Reply {
  return {
    token: row.token,
    householdId: row.household_id,
    attending: row.attending,
    count: row.attendees.length,
    meals: row.attendees.map((attendee) => attendee.mealId),
    attendees: row.attendees,
    dietary: row.dietary,
    note: row.note,
    updatedAt: row.updated_at.toISOString(),
    serverRevision: row.server_revision,
  };
}

export async function listReplies(
  database: Queryable,
  eventId: string,
  since: number,
): Promise<ReplyBatch> {
  const rows = await runQuery<ReplyRow>(
    database,
    `SELECT token, household_id, server_revision, sequence_number, updated_at,
            attending, attendees, dietary, note
     FROM replies JOIN invites USING (event_id, token)
     WHERE event_id = $1 AND sequence_number > $2 ORDER BY sequence_number`,
    [eventId, since],
  );
  return { replies: rows.map(toReply), cursor: rows.at(-1)?.sequence_number ?? since };
}

export async function markRepliesAcknowledged(
  client: PoolClient,
  eventId: string,
  cursor: number,
  now: number,
): Promise<void> {
  await runQuery(
    client,
    `UPDATE replies SET acknowledged_at = $3
     WHERE event_id = $1 AND sequence_number <= $2 AND acknowledged_at IS NULL`,
    [eventId, cursor, new Date(now)],
  );
}

export async function listChosenMealIds(client: PoolClient, eventId: string): Promise<string[]> {
  const rows = await runQuery<{ meal_id: string }>(
    client,
    `SELECT DISTINCT attendee ->> 'mealId' AS meal_id
     FROM replies, jsonb_array_elements(attendees) AS attendee WHERE event_id = $1`,
    [eventId],
  );
  return rows.map((row) => row.meal_id);
}
