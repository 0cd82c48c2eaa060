import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { DatabaseAdapterOptions } from '../services/database-adapter';

export function createDatabaseAdapter(options: DatabaseAdapterOptions): SQLiteAdapter {
  // The JSI mode needs native set-up that autolinking does not perform.
  return new SQLiteAdapter({ ...options, dbName: 'wedding-rsvp', jsi: false });
}
