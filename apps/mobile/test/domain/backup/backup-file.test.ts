import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createBackupFile, readBackupFile } from '../../../src/domain/backup/backup-file';
import { encryptEnvelope } from '../../../src/domain/backup/envelope';
import { generateEventSecrets, parseRecoveryCode } from '../../../src/domain/backup/secrets';
import { setBackupFormatVersion } from '../../support/backup-files';
import { RECOVERY_CODE, SAMPLE_BACKUP } from './sample-backup';

// Couples keep files of this version, so this fixture is never regenerated.
const VERSION_1_BYTES = readFileSync(
  new URL('../../fixtures/backups/version-1.rsvpbackup', import.meta.url),
);

function createBytes(backup = SAMPLE_BACKUP) {
  return createBackupFile(backup, randomBytes).content;
}

test.each([
  ['a file of format version 1', VERSION_1_BYTES],
  ['a new file', createBytes()],
])('%s opens with all its content', (_description, bytes) => {
  expect(readBackupFile(bytes, RECOVERY_CODE)).toEqual({ kind: 'opened', backup: SAMPLE_BACKUP });
});

test("a file is named after the phone's date", () => {
  const backup = { ...SAMPLE_BACKUP, createdAt: new Date(2025, 5, 15, 23, 30).getTime() };

  expect(createBackupFile(backup, randomBytes).fileName).toBe(
    'wedding-backup-2025-06-15.rsvpbackup',
  );
});

test('a file contains no readable content', () => {
  expect(Buffer.from(createBytes()).toString('latin1')).not.toMatch(/allergy|Haddad|A{43}|a{32}/);
});

test('two files of the same content differ', () => {
  expect(createBytes()).not.toEqual(createBytes());
});

test('a household that the server would reject does not spoil a backup', () => {
  const households = [{ ...SAMPLE_BACKUP.households[0], label: 'x'.repeat(61) }];

  const { backup } = readBackupFile(createBytes({ ...SAMPLE_BACKUP, households }), RECOVERY_CODE);

  expect(backup.households).toEqual(households);
});

test('a recovery code encodes 120 random bits in six groups', () => {
  const getCountingBytes = (length) => Uint8Array.from({ length }, (_, index) => index);

  expect(generateEventSecrets(getCountingBytes).recoveryCode).toBe('000G-40R4-0M30-E209-185G-R38E');
});

test.each([
  ['in lower case', '01ab-cdef-ghjk-mnpq-rstv-wxyz'],
  ['without separators', '01ABCDEFGHJKMNPQRSTVWXYZ'],
  ['with spaces or line breaks', ' 01AB CDEF GHJK\nMNPQ\u00a0RSTV WXYZ\n'],
  ['with smart punctuation', '01AB–CDEF—GHJK‑MNPQ-RSTV-WXYZ. '],
  ['with O for 0, I for 1', 'OIAB-CDEF-GHJK-MNPQ-RSTV-WXYZ'],
  ['with l for 1', '0lAB-CDEF-GHJK-MNPQ-RSTV-WXYZ'],
])('the code is accepted %s', (_description, recoveryCode) => {
  expect(readBackupFile(VERSION_1_BYTES, recoveryCode).kind).toBe('opened');
});

test.each([
  ['', 'malformedCode'],
  ['01AB-CDEF-GHJK-MNPQ-RSTV-WXY', 'malformedCode'],
  ['01AB-CDEF-GHJK-MNPQ-RSTV-WXYZ2', 'malformedCode'],
  ['01AB-CDEF-GHJK-MNPQ-RSTU-WXYZ', 'malformedCode'],
  ['01ÄB-CDEF-GHJK-MNPQ-RSTV-WXYZ', 'malformedCode'],
  ['01AB-CDEF-GHJK-MNPQ-RSTV-WXYY', 'wrongCode'],
])('the code "%s" gives %s', (recoveryCode, kind) => {
  expect(readBackupFile(VERSION_1_BYTES, recoveryCode)).toEqual({ kind });
});

test.each([
  [
    'a changed bit',
    (index) => Uint8Array.from(VERSION_1_BYTES).with(index, VERSION_1_BYTES[index] ^ 2),
  ],
  ['truncation', (index) => VERSION_1_BYTES.subarray(0, index)],
])('%s at any byte gives damagedFile', (_description, damageFile) => {
  const results = [...VERSION_1_BYTES.keys()].map(
    (index) => readBackupFile(damageFile(index), RECOVERY_CODE).kind,
  );

  expect(new Set(results)).toEqual(new Set(['damagedFile']));
});

test.each([
  ['a file of another type', Buffer.from('Name,Household\nAnna Weber,The Webers\n'.repeat(5))],
  [
    'a valid envelope with other content',
    encryptEnvelope(Buffer.from('{}'), parseRecoveryCode(RECOVERY_CODE), randomBytes),
  ],
])('%s gives damagedFile', (_description, bytes) => {
  expect(readBackupFile(bytes, RECOVERY_CODE)).toEqual({ kind: 'damagedFile' });
});

test('a file of format version 2 gives newerVersion', () => {
  const bytes = setBackupFormatVersion(VERSION_1_BYTES, 2);

  expect(readBackupFile(bytes, RECOVERY_CODE)).toEqual({ kind: 'newerVersion' });
});
