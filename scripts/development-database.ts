import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/rsvp';
const ENV_FILE_URL = new URL('../.env', import.meta.url);
const SETTING_HINT =
  'set DATABASE_URL, in the environment or in .env, to postgres://USER:PASSWORD@HOST:PORT/DATABASE.';
const CONNECT_TIMEOUT_MS = 10_000;
const MISSING_DATABASE_SQLSTATE = '3D000';

function readEnvFile(): NodeJS.Dict<string> {
  return existsSync(ENV_FILE_URL) ? { ...parseEnv(readFileSync(ENV_FILE_URL, 'utf8')) } : {};
}

/** Returns `DATABASE_URL` from the environment or the root `.env`, or the default. */
export function getDevelopmentDatabaseUrl(): string {
  const url = process.env.DATABASE_URL || readEnvFile().DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(url) || !/^postgres(ql)?:\/\//.test(url)) {
    throw new Error(`DATABASE_URL is not a PostgreSQL URL: ${SETTING_HINT}`);
  }
  return url;
}

export function replaceDatabaseName(url: string, databaseName: string): string {
  const parsedUrl = new URL(url);
  parsedUrl.pathname = databaseName;
  return parsedUrl.href;
}

function createConnectionError(url: string, error: unknown): Error {
  const { protocol, username, host } = new URL(url);
  // A refused connection to localhost is an AggregateError, which has a code and no message.
  const { message, code } = error as NodeJS.ErrnoException;
  return new Error(
    `Cannot use PostgreSQL at ${protocol}//${username}@${host} (${message || code}).\n` +
      `Start PostgreSQL there, or ${SETTING_HINT}`,
  );
}

async function runStatement(url: string, sql: string): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Runs `sql` in the `postgres` database of the server that `url` names. */
export async function runMaintenanceStatement(url: string, sql: string): Promise<void> {
  try {
    await runStatement(replaceDatabaseName(url, 'postgres'), sql);
  } catch (error) {
    throw createConnectionError(url, error);
  }
}

/** If PostgreSQL is unreachable or refuses the login, the error's message says what to set. */
export async function ensureDatabaseExists(url: string): Promise<void> {
  try {
    await runStatement(url, 'SELECT 1');
  } catch (error) {
    const isMissing = error instanceof DatabaseError && error.code === MISSING_DATABASE_SQLSTATE;
    if (!isMissing) throw createConnectionError(url, error);
    const databaseName = decodeURI(new URL(url).pathname.slice(1));
    await runMaintenanceStatement(url, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
}
