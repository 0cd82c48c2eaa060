import { expect, test } from 'vitest';
import { ConfigError, parseConfig } from '../src/config';

const DATABASE_URL = 'postgres://rsvp:password@localhost:5432/rsvp';
const DATABASE_URL_MESSAGE =
  'DATABASE_URL must be a URL such as postgres://USER:PASSWORD@HOST:5432/DATABASE';

test('only DATABASE_URL is required', () => {
  expect(parseConfig({ DATABASE_URL })).toEqual({
    databaseUrl: DATABASE_URL,
    port: 3000,
    host: '127.0.0.1',
    trustProxy: false,
    maxRegistrationsPerHour: 20,
    maxRepliesPerMinute: 30,
    maxRequestsPerMinute: 6000,
  });
});

test('an empty variable counts as unset', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' }).port).toBe(3000);
});

test('DATABASE_URL can name a Unix socket', () => {
  const databaseUrl = 'postgresql://rsvp@/rsvp?host=/var/run/postgresql';

  expect(parseConfig({ DATABASE_URL: databaseUrl }).databaseUrl).toBe(databaseUrl);
});

test.each([
  ['true', true],
  ['false', false],
  ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
])('TRUST_PROXY accepts "%s"', (value, expectedValue) => {
  expect(parseConfig({ DATABASE_URL, TRUST_PROXY: value }).trustProxy).toEqual(expectedValue);
});

test.each([
  [{ DATABASE_URL: undefined }, DATABASE_URL_MESSAGE],
  [{ DATABASE_URL: 'mysql://rsvp:password@localhost/rsvp' }, DATABASE_URL_MESSAGE],
  [{ PORT: '70000' }, 'PORT must be an integer between 0 and 65535, received "70000"'],
  [
    { MAX_REPLIES_PER_MINUTE: '0' },
    'MAX_REPLIES_PER_MINUTE must be a positive integer, received "0"',
  ],
  [
    { TRUST_PROXY: '1' },
    'TRUST_PROXY must be true, false, or comma-separated IP addresses and CIDR ranges, received "1"',
  ],
])('%o is refused', (overrides, expectedMessage) => {
  expect(() => parseConfig({ DATABASE_URL, ...overrides })).toThrow(
    new ConfigError(expectedMessage),
  );
});

test('the error has one line for each invalid variable', () => {
  expect(() => parseConfig({ PORT: 'http' })).toThrow(/^DATABASE_URL .+\nPORT .+$/);
});
