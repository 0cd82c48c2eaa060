import { bytesToUtf8, utf8ToBytes } from '@noble/ciphers/utils.js';
import { getCalendarDate } from '@rsvp/contract';
import type { GetRandomBytes } from '../../services/random';
import type { SharedFile } from '../../services/sharing';
import { deserializeBackup, serializeBackup, type Backup } from './backup-content';
import { decryptEnvelope, encryptEnvelope } from './envelope';
import { MAX_BACKUP_BYTES } from './limits';
import { formatRecoveryCode, parseRecoveryCode } from './secrets';

export interface BackupFailure {
  kind: 'malformedCode' | 'wrongCode' | 'damagedFile' | 'newerVersion';
}

export function createBackupFile(backup: Backup, getRandomBytes: GetRandomBytes): SharedFile {
  const recoveryKey = parseRecoveryCode(backup.secrets.recoveryCode);
  if (recoveryKey === null) throw new Error('backup.secrets.recoveryCode is malformed');

  const content = encryptEnvelope(
    utf8ToBytes(serializeBackup(backup)),
    recoveryKey,
    getRandomBytes,
  );
  if (content.length > MAX_BACKUP_BYTES) {
    throw new RangeError(`backup must be at most ${MAX_BACKUP_BYTES} bytes, is ${content.length}`);
  }
  return {
    fileName: `wedding-backup-${getCalendarDate(backup.createdAt, 'default')}.rsvpbackup`,
    mimeType: 'application/octet-stream',
    content,
  };
}

/** `recoveryCode` is the text as the couple typed it. */
export function readBackupFile(
  bytes: Uint8Array,
  recoveryCode: string,
): { kind: 'opened'; backup: Backup } | BackupFailure {
  const recoveryKey = parseRecoveryCode(recoveryCode);
  if (recoveryKey === null) return { kind: 'malformedCode' };
  if (bytes.length > MAX_BACKUP_BYTES) return { kind: 'damagedFile' };

  const result = decryptEnvelope(bytes, recoveryKey);
  if (result.kind !== 'decrypted') return result;
  try {
    const json = bytesToUtf8(result.plaintext);
    return { kind: 'opened', backup: deserializeBackup(json, formatRecoveryCode(recoveryKey)) };
  } catch {
    return { kind: 'damagedFile' };
  }
}
