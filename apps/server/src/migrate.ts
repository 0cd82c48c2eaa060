import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { pino } from 'pino';

// This path holds for the bundle too: src/ and dist/ are both siblings of migrations/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies the pending migrations. Instances that start together wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  try {
    await runner({
      databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: 10_000 },
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      logger: pino({ enabled: false }),
    });
  } catch (error) {
    // A refused connection to a host with several addresses has a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`cannot migrate the database at DATABASE_URL: ${message || code}`, {
      cause: error,
    });
  }
}
