import { createHash } from 'node:crypto';

const FORMAT_VERSION_OFFSET = 8;
const CHECKSUM_LENGTH = 32;

/** Returns an intact copy of a backup file that declares `formatVersion`. */
export function setBackupFormatVersion(bytes: Uint8Array, formatVersion: number): Uint8Array {
  const body = Uint8Array.from(bytes.subarray(0, -CHECKSUM_LENGTH));
  body[FORMAT_VERSION_OFFSET] = formatVersion;
  return Uint8Array.from([...body, ...createHash('sha256').update(body).digest()]);
}
