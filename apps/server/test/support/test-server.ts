import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { pino } from 'pino';
import { createApp } from '../../src/app';
import { systemClock, type Clock } from '../../src/clock';
import { parseConfig, type Config } from '../../src/config';
import { createPool } from '../../src/database/pool';
import { migrateDatabase } from '../../src/migrate';
import { RAISED_RATE_LIMITS } from './rate-limits';
import { createTemporaryDatabase } from './temporary-database';

export interface TestServer {
  /** The origin, without a trailing slash. */
  url: string;
  app: FastifyInstance;
  database: Pool;
  databaseUrl: string;
  /** One JSON text for each log entry. */
  logLines: string[];
  close(): Promise<void>;
}

interface TestServerOptions {
  clock?: Clock;
  config?: Partial<Config>;
}

/** Starts the app in this process, on a free loopback port and a temporary migrated database. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { url: databaseUrl, drop } = await createTemporaryDatabase();
  await migrateDatabase(databaseUrl);

  const logLines: string[] = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const database = createPool(databaseUrl);
  const config = {
    ...parseConfig({ DATABASE_URL: databaseUrl, ...RAISED_RATE_LIMITS }),
    ...options.config,
  };
  const app = createApp({ database, clock: options.clock ?? systemClock, config }, logger);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function close() {
    const closing = app.close();
    // A browser keeps connections open on which it has sent no request.
    app.server.closeAllConnections();
    await closing;
    if (!database.ending) await database.end();
    await drop();
  }

  return { url, app, database, databaseUrl, logLines, close };
}
