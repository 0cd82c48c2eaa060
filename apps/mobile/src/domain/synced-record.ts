/** A record that the phone owns and pushes to the server. */
export interface SyncedRecord {
  version: number;
  syncedVersion: number;
  /** The error code with which the server refused the last push, or null. */
  rejectionCode: string | null;
}

export function getNextVersion(version: number, now: number): number {
  return Math.max(version + 1, now);
}

export function hasUnsyncedChanges(record: SyncedRecord): boolean {
  return record.version > record.syncedVersion;
}
