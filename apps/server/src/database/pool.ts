import { Pool, TypeOverrides, types, type PoolClient, type QueryResultRow } from 'pg';
import { DatabaseUnavailableError } from './errors';

export type Queryable = Pool | PoolClient;

/** PostgreSQL parses and plans it once for each connection instead of once for each call. */
export interface PreparedStatement {
  name: string;
  text: string;
}

function ignoreConnectionError(): void {
  // The affected query rejects, and the pool discards the client.
}

export function createPool(databaseUrl: string): Pool {
  const typeOverrides = new TypeOverrides();
  // The default parser returns midnight in the process's time zone, which is another day in UTC.
  typeOverrides.setTypeParser(types.builtins.DATE, String);
  // Versions and sequence numbers are safe integers.
  typeOverrides.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    types: typeOverrides,
    connectionTimeoutMillis: 1000,
    lock_timeout: 1000,
    statement_timeout: 2000,
    query_timeout: 2500,
    idle_in_transaction_session_timeout: 5000,
  });
  // An error event with no listener ends the process. The pool's listener covers idle clients only.
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}

export async function acquireClient(database: Pool): Promise<PoolClient> {
  try {
    return await database.connect();
  } catch (error) {
    throw new DatabaseUnavailableError(error);
  }
}

export async function runQuery<Row extends QueryResultRow>(
  database: Queryable,
  statement: string | PreparedStatement,
  values: unknown[] = [],
): Promise<Row[]> {
  const query = typeof statement === 'string' ? { text: statement } : statement;
  try {
    const result = await database.query<Row>({ ...query, values });
    return result.rows;
  } catch (error) {
    throw new DatabaseUnavailableError(error);
  }
}
