import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import { createApp } from './app';
import { systemClock } from './clock';
import { parseConfig } from './config';
import { createPool } from './database/pool';
import { deleteExpiredData } from './database/retention';
import { createLogger, getErrorCode } from './logging';
import { migrateDatabase } from './migrate';
import { startRetentionSchedule } from './retention-schedule';

const SHUTDOWN_TIMEOUT_MS = 10_000;
/** The database timeouts end every request sooner. */
const DRAIN_TIMEOUT_MS = 5000;

/** `app.close` alone waits for each connection that is not idle at that moment. */
async function closeApp(app: FastifyInstance): Promise<void> {
  app.server.keepAliveTimeout = 1;
  setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  await app.close();
}

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  await migrateDatabase(config.databaseUrl);

  const logger = createLogger();
  const database = createPool(config.databaseUrl);
  const app = createApp({ database, clock: systemClock, config }, logger);
  const url = await app.listen({ host: config.host, port: config.port });
  const retentionSchedule = startRetentionSchedule(
    () => deleteExpiredData(database, systemClock.getTime()),
    logger,
  );

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ signal, err: error }) => {
    if (error === undefined) logger.info({ signal }, 'server stopping');
    else logger.fatal({ errorCode: getErrorCode(error) }, 'server stopping');
    await Promise.all([closeApp(app), retentionSchedule.stop()]);
    await database.end();
  });
  logger.info({ port: new URL(url).port }, 'server listening');
}

try {
  await startServer();
} catch (error) {
  // No request has been handled yet, so the message holds no personal data.
  console.error(`The server could not start.\n${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
