import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { DatabaseAdapterOptions } from '../../src/services/database-adapter';
import { getPreviewSettings } from './preview-settings';

export function createLokiAdapter(dbName: string, options: DatabaseAdapterOptions): LokiJSAdapter {
  if (getPreviewSettings().hasDatabaseFailure) {
    throw new Error(`Database ${dbName} failed to open: hasDatabaseFailure is set in the panel`);
  }
  return new LokiJSAdapter({
    ...options,
    dbName,
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    // With the default of 500 ms, a reload right after an edit loses the edit.
    extraLokiOptions: { autosaveInterval: 50 },
  });
}

/** Resolves once the adapter's pending changes are in IndexedDB. */
export function closeLokiAdapter(adapter: DatabaseAdapter): Promise<void> {
  return new Promise((resolve) => {
    adapter.unsafeExecute({ loki: (loki) => loki.close(resolve) }, () => undefined);
  });
}
