import { createHash } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createEventClient, registerEvent, sendRequest } from '../support/app-client';
import { dumpDatabase } from '../support/database-inspection';
import { BEEF, createEvent, generateSecret } from '../support/records';
import { createTestClock } from '../support/test-clock';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({ clock: createTestClock('2025-06-01T11:00:00Z') });
afterAll(server.close);

function postEvent(overrides: object, secret?: string) {
  return sendRequest(server, 'POST', '/events', { secret, body: createEvent(overrides) });
}

async function getStoredEvent(registration: { eventId: string; adminSecret: string }) {
  const client = createEventClient(server, registration.eventId, registration.adminSecret);
  return (await client.getEvent()).body.event;
}

function createMeals(mealCount: number) {
  return Array.from({ length: mealCount }, () => ({ ...BEEF, id: crypto.randomUUID() }));
}

test('a registration without a bearer token gets a generated secret', async () => {
  const response = await postEvent({});

  expect(response.status).toBe(201);
  expect(response.body.adminSecret).toMatch(/^[\w-]{43}$/);
});

test('a registration keeps the secret that the app chose', async () => {
  const secret = generateSecret();

  const response = await postEvent({}, secret);

  expect(response.body.adminSecret).toBe(secret);
});

test('a secret shorter than 32 bytes is refused', async () => {
  expect(await postEvent({}, 'short')).toMatchObject({
    status: 401,
    body: { message: 'adminSecret must be 32 bytes in base64url' },
  });
});

test('the database holds the SHA-256 hash instead of the secret', async () => {
  const { adminSecret } = await registerEvent(server);

  const dump = await dumpDatabase(server.database);

  expect(dump).toContain(createHash('sha256').update(adminSecret).digest('hex'));
  expect(dump).not.toContain(adminSecret);
});

test('a registration stores every field', async () => {
  const optionalFields = {
    venue: 'Lakeside barn',
    replyByDate: '2025-08-01',
    replyPageMessage: 'Hello\nagain',
  };

  const response = await postEvent(optionalFields);

  expect(await getStoredEvent(response.body)).toEqual(createEvent(optionalFields));
});

test('concurrent registrations with one secret return the same event', async () => {
  const secret = generateSecret();

  const [first, second] = await Promise.all([postEvent({}, secret), postEvent({}, secret)]);

  expect(second).toMatchObject({ status: 201, body: first.body });
});

test.each([
  { version: 3, expectedName: 'Retry' },
  { version: 1, expectedName: 'Original' },
])(
  'a retry of version 2 with version $version leaves $expectedName',
  async ({ version, expectedName }) => {
    const secret = generateSecret();
    await postEvent({ name: 'Original', version: 2 }, secret);

    const response = await postEvent({ name: 'Retry', version }, secret);

    expect((await getStoredEvent(response.body)).name).toBe(expectedName);
  },
);

test.each([
  ['80 emoji as the name', { name: '💍'.repeat(80) }],
  ['12 meals', { meals: createMeals(12) }],
  ['the earliest date', { date: '2000-01-01' }],
  ['the latest date that a phone in UTC+14 offers', { date: '2030-06-02' }],
  ['500 characters with CRLF line breaks', { replyPageMessage: `${'abcd\r\n'.repeat(99)}abcde` }],
])('an event with %s is accepted', async (_description, overrides) => {
  expect((await postEvent(overrides)).status).toBe(201);
});

test.each([
  ['name: must be at most 80 characters, received 81', { name: 'x'.repeat(81) }],
  ['name: Too small', { name: ' ' }],
  ['venue: must be at most 120 characters', { venue: 'x'.repeat(121) }],
  ['replyPageMessage: must be at most 500 characters', { replyPageMessage: 'x'.repeat(501) }],
  ['date: Invalid ISO date', { date: '2025-02-29' }],
  ['date: must be between 2000-01-01 and 2030-06-02, received 1999-12-31', { date: '1999-12-31' }],
  ['date: must be between 2000-01-01 and 2030-06-02, received 2030-06-03', { date: '2030-06-03' }],
  ['replyByDate: must be between', { replyByDate: '0000-01-01' }],
  ['listOpen: Invalid input: expected boolean, received null', { listOpen: null }],
  ['meals: Too big: expected array to have <=12 items', { meals: createMeals(13) }],
  ['meals: must have unique ids', { meals: [BEEF, BEEF] }],
  ['meals: must include a meal that is not hidden', { meals: [{ ...BEEF, hidden: true }] }],
  ['version: Too big', { version: 2 ** 63 }],
])('an invalid event is refused with "%s"', async (expectedMessage, overrides) => {
  expect(await postEvent(overrides)).toMatchObject({
    status: 400,
    body: { code: 'invalid_request', message: expect.stringContaining(expectedMessage) },
  });
});

test('text is normalized before it is stored', async () => {
  const response = await postEvent({ replyPageMessage: ' one\r\ntw\u0000o \ud83d ' });

  expect((await getStoredEvent(response.body)).replyPageMessage).toBe('one\ntwo \ufffd');
});
