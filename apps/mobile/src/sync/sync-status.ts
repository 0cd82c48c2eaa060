/**
 * - `offline`: a request failed or timed out.
 * - `serverUnavailable`: the response was a 429, a 5xx, or not from this API.
 * - `secretMissing`: the database has an event whose secret is absent from the secret store.
 * - `unexpected`: any other error, such as an unreadable secret store or a failed local write.
 */
export type SyncFailure = 'offline' | 'serverUnavailable' | 'secretMissing' | 'unexpected';

export interface SyncStatus {
  /** Why the latest run failed, or null. */
  failure: SyncFailure | null;
  /** When replies were last fetched, in epoch milliseconds. */
  lastSyncedAt: number | null;
}
