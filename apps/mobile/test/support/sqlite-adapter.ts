import { randomUUID } from 'node:crypto';
import logger from '@nozbe/watermelondb/utils/common/logger';
import type { CreateDatabaseAdapter } from '../../src/services/database-adapter';

// Node's own loader selects the better-sqlite3 driver. jest-expo's would select the native one.
const requireWithNode = process.getBuiltinModule('node:module').createRequire(__filename);
const SQLiteAdapter = requireWithNode('@nozbe/watermelondb/adapters/sqlite').default;

// Under Jest, each of the two loaders has its own logger instance.
logger.silence();
requireWithNode('@nozbe/watermelondb/utils/common/logger').default.silence();

/** Every adapter of one factory opens the same in-memory SQLite database, as after a restart. */
export function createSqliteAdapterFactory(): CreateDatabaseAdapter {
  const dbName = `file:${randomUUID()}?mode=memory&cache=shared`;
  return (options) => new SQLiteAdapter({ ...options, dbName, jsi: false });
}
