import { Client } from 'pg';
import { onTestFinished, vi } from 'vitest';

/** Opens a transaction that holds the event's row lock until it commits or the test ends. */
export async function lockEventRow(databaseUrl: string, eventId: string) {
  const connection = new Client(databaseUrl);
  await connection.connect();
  onTestFinished(() => connection.end());
  await connection.query('BEGIN');
  await connection.query('SELECT 1 FROM events WHERE id = $1 FOR NO KEY UPDATE', [eventId]);

  async function isContended() {
    const { rowCount } = await connection.query(
      'SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rowCount !== 0;
  }

  return {
    connection,
    waitUntilContended: () => vi.waitUntil(isContended, { interval: 5, timeout: 10_000 }),
  };
}
