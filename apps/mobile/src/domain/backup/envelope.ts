import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes, equalBytes, utf8ToBytes, type Cipher } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type { GetRandomBytes } from '../../services/random';

// Layout: signature, format version, nonce, ciphertext, checksum. See docs/backup-format.md.
const SIGNATURE = utf8ToBytes('RSVPBKUP');
const FORMAT_VERSION = 1;
const NONCE_LENGTH = 24;
const HEADER_LENGTH = SIGNATURE.length + 1 + NONCE_LENGTH;
const CHECKSUM_LENGTH = 32;
const KEY_LENGTH = 32;
const KEY_INFO = utf8ToBytes('rsvp-backup-1');

export type DecryptionResult =
  | { kind: 'decrypted'; plaintext: Uint8Array }
  | { kind: 'wrongCode' | 'damagedFile' | 'newerVersion' };

function createCipher(recoveryKey: Uint8Array, header: Uint8Array): Cipher {
  const key = hkdf(sha256, recoveryKey, undefined, KEY_INFO, KEY_LENGTH);
  return xchacha20poly1305(key, header.subarray(-NONCE_LENGTH), header);
}

export function encryptEnvelope(
  plaintext: Uint8Array,
  recoveryKey: Uint8Array,
  getRandomBytes: GetRandomBytes,
): Uint8Array {
  const header = concatBytes(
    SIGNATURE,
    Uint8Array.of(FORMAT_VERSION),
    getRandomBytes(NONCE_LENGTH),
  );
  const body = concatBytes(header, createCipher(recoveryKey, header).encrypt(plaintext));
  return concatBytes(body, sha256(body));
}

export function decryptEnvelope(bytes: Uint8Array, recoveryKey: Uint8Array): DecryptionResult {
  const body = bytes.subarray(0, -CHECKSUM_LENGTH);
  // The checksum needs no key, so it tells a damaged file from a wrong recovery code.
  const isIntact =
    equalBytes(body.subarray(0, SIGNATURE.length), SIGNATURE) &&
    equalBytes(sha256(body), bytes.subarray(-CHECKSUM_LENGTH));
  if (!isIntact) return { kind: 'damagedFile' };
  if (body[SIGNATURE.length] !== FORMAT_VERSION) return { kind: 'newerVersion' };

  try {
    const cipher = createCipher(recoveryKey, body.subarray(0, HEADER_LENGTH));
    return { kind: 'decrypted', plaintext: cipher.decrypt(body.subarray(HEADER_LENGTH)) };
  } catch {
    return { kind: 'wrongCode' };
  }
}
