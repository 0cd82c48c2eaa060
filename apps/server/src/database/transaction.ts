import type { Pool, PoolClient } from 'pg';
import { acquireClient, runQuery } from './pool';

async function rollBackAndRelease(client: PoolClient): Promise<void> {
  try {
    await client.query('ROLLBACK');
    client.release();
  } catch {
    // The transaction may still be open, and the next write on this client would be lost in it.
    client.release(true);
  }
}

/** Commits if `operation` resolves and rolls back if it rejects. */
export async function runTransaction<Value>(
  database: Pool,
  operation: (client: PoolClient) => Promise<Value>,
): Promise<Value> {
  const client = await acquireClient(database);
  try {
    await runQuery(client, 'BEGIN');
    const value = await operation(client);
    await runQuery(client, 'COMMIT');
    client.release();
    return value;
  } catch (error) {
    // Not awaited: on a stalled connection it would delay the response by a second query timeout.
    void rollBackAndRelease(client);
    throw error;
  }
}
