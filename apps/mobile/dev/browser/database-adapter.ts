import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { del as deleteValue, get as getValue, set as setValue } from 'idb-keyval';
import type { DatabaseAdapterOptions } from '../../src/services/database-adapter';
import { getPreviewSettings } from './preview-settings';

type LokiCallback = (resultOrError: unknown) => void;

// LokiJS's own IndexedDB storage can log an error when it creates a database, and the preview shows
// every logged error on top of the app.
const LOKI_STORAGE = {
  loadDatabase: (name: string, callback: LokiCallback) => getValue(name).then(callback, callback),
  saveDatabase: (name: string, json: string, callback: LokiCallback) =>
    setValue(name, json).then(callback, callback),
  deleteDatabase: (name: string, callback: LokiCallback) =>
    deleteLokiDatabase(name).then(callback, callback),
};

// With the default interval of 500 ms, a reload right after an edit loses the edit.
const LOKI_OPTIONS = { adapter: LOKI_STORAGE, autosaveInterval: 50 };

export function deleteLokiDatabase(dbName: string): Promise<void> {
  return deleteValue(dbName);
}

export function createLokiAdapter(dbName: string, options: DatabaseAdapterOptions): LokiJSAdapter {
  if (getPreviewSettings().hasDatabaseFailure) {
    throw new Error(`Database ${dbName} failed to open: hasDatabaseFailure is set in the panel`);
  }
  return new LokiJSAdapter({
    ...options,
    dbName,
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions: LOKI_OPTIONS,
  });
}

/** Resolves once the adapter's pending changes are in IndexedDB. */
export function closeLokiAdapter(adapter: DatabaseAdapter): Promise<void> {
  return new Promise((resolve) => {
    // close does not wait for an autosave that has already started; a further save does.
    adapter.unsafeExecute(
      { loki: (loki) => loki.close(() => loki.saveDatabase(resolve)) },
      () => undefined,
    );
  });
}
