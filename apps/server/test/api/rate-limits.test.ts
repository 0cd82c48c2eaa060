import { randomUUID } from 'node:crypto';
import { LIMITS } from '@rsvp/contract';
import type { InjectOptions } from 'fastify';
import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import { createApp } from '../../src/app';
import { systemClock } from '../../src/clock';
import { parseConfig } from '../../src/config';
import { registerEvent } from '../support/app-client';
import { createEvent, createInvite, generateToken } from '../support/records';
import { startTestServer } from '../support/test-server';

const { url, database, databaseUrl, close } = await startTestServer();
afterAll(close);

const REGISTRATION: InjectOptions = { method: 'POST', url: '/events', body: createEvent() };

/** Returns an app with new counters that allows one registration. Requests are injected in process. */
function createLimitedApp(environment: Record<string, string> = {}) {
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    MAX_REGISTRATIONS_PER_HOUR: '1',
    ...environment,
  });
  return createApp({ database, clock: systemClock, config }, pino({ enabled: false }));
}

function createForwardedRegistration(clientAddress: string): InjectOptions {
  return { ...REGISTRATION, headers: { 'X-Forwarded-For': clientAddress } };
}

test('a registration past the hourly limit is refused', async () => {
  const app = createLimitedApp();
  await app.inject(REGISTRATION);

  const response = await app.inject(REGISTRATION);

  expect(response.statusCode).toBe(429);
  expect(response.json()).toEqual({
    code: 'rate_limited',
    message: 'an IP address can send at most 1 of these requests per hour',
  });
});

test('a refused registration says when to retry', async () => {
  const app = createLimitedApp();
  await app.inject(REGISTRATION);

  const response = await app.inject(REGISTRATION);

  expect(Number(response.headers['retry-after'])).toBeGreaterThan(3500);
});

test('clients behind a trusted proxy are counted separately', async () => {
  const app = createLimitedApp({ TRUST_PROXY: '127.0.0.1' });
  await app.inject(createForwardedRegistration('192.0.2.1'));

  const response = await app.inject(createForwardedRegistration('192.0.2.2'));

  expect(response.statusCode).toBe(201);
});

test('X-Forwarded-For is ignored by default', async () => {
  const app = createLimitedApp();
  await app.inject(createForwardedRegistration('192.0.2.1'));

  const response = await app.inject(createForwardedRegistration('192.0.2.2'));

  expect(response.statusCode).toBe(429);
});

test('the other app routes share one limit', async () => {
  const app = createLimitedApp({ MAX_REQUESTS_PER_MINUTE: '1' });
  await app.inject(`/events/${randomUUID()}`);

  const response = await app.inject(`/events/${randomUUID()}/replies`);

  expect(response.statusCode).toBe(429);
});

test('the default limit admits the last of 2,000 invites', async () => {
  const app = createLimitedApp();
  const { adminSecret } = await registerEvent({ url });
  const publication: InjectOptions = { method: 'PUT', url: `/invites/${generateToken()}` };
  // A request without a secret counts towards the limit too, and needs no transaction.
  for (let count = 1; count < LIMITS.activeInvitesPerEvent; count += 1) {
    await app.inject(publication);
  }

  const response = await app.inject({
    ...publication,
    headers: { Authorization: `Bearer ${adminSecret}` },
    body: createInvite(),
  });

  expect(response.statusCode).toBe(200);
  expect(response.headers['x-ratelimit-remaining']).toBe('4000');
});

test('the health check has no limit', async () => {
  const app = createLimitedApp({ MAX_REQUESTS_PER_MINUTE: '1' });
  await app.inject('/health');

  expect((await app.inject('/health')).statusCode).toBe(200);
});
