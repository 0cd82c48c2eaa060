import { base32crockford, base64urlnopad } from '@scure/base';
import type { GetRandomBytes } from '../../services/random';

const ADMIN_SECRET_BYTE_COUNT = 32;
/** 120 bits, which are 24 characters of Crockford's Base32. */
const RECOVERY_KEY_BYTE_COUNT = 15;
/** The alphabet has no U. Decoding reads O as 0, and I and L as 1. */
const RECOVERY_CODE_PATTERN = /^[0-9A-TV-Z]{24}$/i;
/** Includes the dashes that smart punctuation substitutes for a hyphen. */
const GROUP_SEPARATORS = /[\s.\-\u2010-\u2015]/g;

export interface EventSecrets {
  /** The bearer token for the server. */
  adminSecret: string;
  /** The key of the event's backups, as it is displayed. */
  recoveryCode: string;
}

export function formatRecoveryCode(recoveryKey: Uint8Array): string {
  return base32crockford.encode(recoveryKey).replace(/.{4}(?=.)/g, '$&-');
}

/** Returns the key that `recoveryCode` encodes, or null if it is malformed. */
export function parseRecoveryCode(recoveryCode: string): Uint8Array | null {
  const characters = recoveryCode.replace(GROUP_SEPARATORS, '');
  return RECOVERY_CODE_PATTERN.test(characters) ? base32crockford.decode(characters) : null;
}

export function generateEventSecrets(getRandomBytes: GetRandomBytes): EventSecrets {
  return {
    adminSecret: base64urlnopad.encode(getRandomBytes(ADMIN_SECRET_BYTE_COUNT)),
    recoveryCode: formatRecoveryCode(getRandomBytes(RECOVERY_KEY_BYTE_COUNT)),
  };
}
