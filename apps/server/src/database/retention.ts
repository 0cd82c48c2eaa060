import { getCalendarDate, REPLY_RETENTION_DAYS } from '@rsvp/contract';
import { Duration } from 'luxon';
import type { Pool } from 'pg';
import { acquireClient, runQuery } from './pool';
import { runTransaction } from './transaction';

/** An arbitrary key, different from the one that node-pg-migrate locks. */
export const RETENTION_LOCK_KEY = 9014;

const REPLY_RETENTION_MS = Duration.fromObject({ days: REPLY_RETENTION_DAYS }).toMillis();

export type RetentionResult =
  | { kind: 'completed'; deletedEventCount: number; deletedReplyCount: number }
  /** Another server instance holds the lock. */
  | { kind: 'skipped' };

// Both deletes handle one event at a time, so that no statement approaches the statement timeout.

async function deleteExpiredEvents(database: Pool, now: number): Promise<number> {
  const today = getCalendarDate(now, 'utc');
  const events = await runQuery<{ id: string }>(
    database,
    'SELECT id FROM events WHERE delete_after <= $1',
    [today],
  );
  let deletedEventCount = 0;
  for (const { id } of events) {
    // The couple may have corrected the date since the first statement.
    const deletedRows = await runQuery(
      database,
      'DELETE FROM events WHERE id = $1 AND delete_after <= $2 RETURNING 1',
      [id, today],
    );
    deletedEventCount += deletedRows.length;
  }
  return deletedEventCount;
}

function deleteEventReplies(database: Pool, eventId: string, cutoff: Date): Promise<number> {
  return runTransaction(database, async (client) => {
    const lockedRows = await runQuery(
      client,
      'SELECT 1 FROM events WHERE id = $1 AND closed_at <= $2 FOR NO KEY UPDATE',
      [eventId, cutoff],
    );
    if (lockedRows.length === 0) return 0;
    const deletedRows = await runQuery(
      client,
      'DELETE FROM replies WHERE event_id = $1 AND acknowledged_at <= $2 RETURNING 1',
      [eventId, cutoff],
    );
    return deletedRows.length;
  });
}

async function deleteAcknowledgedReplies(database: Pool, now: number): Promise<number> {
  const cutoff = new Date(now - REPLY_RETENTION_MS);
  const events = await runQuery<{ id: string }>(
    database,
    'SELECT id FROM events WHERE closed_at <= $1',
    [cutoff],
  );
  let deletedReplyCount = 0;
  for (const { id } of events) deletedReplyCount += await deleteEventReplies(database, id, cutoff);
  return deletedReplyCount;
}

/** Runs both retention deletes, unless another server instance is running them. */
export async function deleteExpiredData(database: Pool, now: number): Promise<RetentionResult> {
  const lockClient = await acquireClient(database);
  try {
    const [lock] = await runQuery<{ acquired: boolean }>(
      lockClient,
      'SELECT pg_try_advisory_lock($1) AS acquired',
      [RETENTION_LOCK_KEY],
    );
    if (lock?.acquired !== true) return { kind: 'skipped' };

    const deletedEventCount = await deleteExpiredEvents(database, now);
    const deletedReplyCount = await deleteAcknowledgedReplies(database, now);
    await runQuery(lockClient, 'SELECT pg_advisory_unlock($1)', [RETENTION_LOCK_KEY]);
    return { kind: 'completed', deletedEventCount, deletedReplyCount };
  } finally {
    // Destroying the connection releases the lock after a failure too.
    lockClient.release(true);
  }
}
