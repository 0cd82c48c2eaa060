import { TOKEN_LENGTH } from '@rsvp/contract';
import { v4 as formatUuid } from 'uuid';
import type { GetRandomBytes } from '../services/random';

const TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

export function generateId(getRandomBytes: GetRandomBytes): string {
  return formatUuid({ random: getRandomBytes(16) });
}

export function generateLinkToken(getRandomBytes: GetRandomBytes): string {
  let token = '';
  while (token.length < TOKEN_LENGTH) {
    // Indexes 62 and 63 are discarded, so that every character is equally likely.
    for (const byte of getRandomBytes(TOKEN_LENGTH)) token += TOKEN_ALPHABET[byte % 64] ?? '';
  }
  return token.slice(0, TOKEN_LENGTH);
}

export function getReplyLink(serverUrl: string, linkToken: string): string {
  return `${serverUrl}/r/${linkToken}`;
}
