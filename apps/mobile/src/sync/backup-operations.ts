import {
  createLocalData,
  findLocalData,
  requireLocalData,
  updateLocalData,
} from '../database/local-data-repository';
import { createBackupFile, readBackupFile, type BackupFailure } from '../domain/backup/backup-file';
import type { SharedFile } from '../services/sharing';
import { mergeBackup } from './backup-merge';
import { getEventSecrets, saveEventSecrets } from './event-secrets';
import type { EngineContext } from './sync-scheduler';

export type BackupResult = { kind: 'created'; file: SharedFile } | { kind: 'secretMissing' };

export interface RestoreResult {
  kind: 'restored' | 'differentEvent' | BackupFailure['kind'];
}

export async function createBackup({ database, services }: EngineContext): Promise<BackupResult> {
  const secrets = await getEventSecrets(services.secretStore, requireLocalData(database).event.id);
  if (secrets === null) return { kind: 'secretMissing' };

  const { event, households } = requireLocalData(database);
  const createdAt = services.clock.getTime();
  const backup = { createdAt, secrets, event, households: [...households.values()] };
  return { kind: 'created', file: createBackupFile(backup, services.getRandomBytes) };
}

export async function restoreBackup(
  { database, services, scheduler }: EngineContext,
  bytes: Uint8Array,
  recoveryCode: string,
): Promise<RestoreResult> {
  const readResult = readBackupFile(bytes, recoveryCode);
  if (readResult.kind !== 'opened') return readResult;
  const { backup } = readResult;

  return scheduler.runExclusively(async () => {
    const localEvent = findLocalData(database)?.event;
    if (localEvent && localEvent.id !== backup.event.id) return { kind: 'differentEvent' };

    await saveEventSecrets(services.secretStore, backup.event.id, backup.secrets);
    if (localEvent) await updateLocalData(database, (localData) => mergeBackup(localData, backup));
    else await createLocalData(database, backup.event, backup.households);
    scheduler.resetState();
    void scheduler.requestSync();
    return { kind: 'restored' };
  });
}
