import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { registerEvent } from '../../apps/server/test/support/app-client';
import { encodeReplyForm, FORM_HEADERS } from '../../apps/server/test/support/guest-client';
import {
  ANNA,
  ATTENDING_REPLY,
  BEEF,
  createEvent,
  createInvite,
  generateToken,
} from '../../apps/server/test/support/records';
import { startTestServer } from '../../apps/server/test/support/test-server';
import {
  createBadForms,
  createBadJsonBodies,
  headersArbitrary,
  urlTextArbitrary,
} from './support/bad-input';

const SEED = 20_250_913;
const RANDOM_CASE_COUNT = 20;

const server = await startTestServer({ config: { trustProxy: true } });
afterAll(server.close);

const EVENT = createEvent({
  meals: [BEEF],
  venue: 'Barn',
  replyByDate: '2025-08-01',
  replyPageMessage: 'Hello',
  version: 2,
});
const INVITE = createInvite({ guests: [ANNA], version: 2 });
const PUBLISHED_TOKEN = generateToken();
const UNUSED_TOKEN = generateToken();
const NEW_INVITE = createInvite({ guests: [ANNA] });
const REPLACEMENT = { ...INVITE, replacesToken: PUBLISHED_TOKEN };
const FORM = encodeReplyForm({
  ...ATTENDING_REPLY,
  attendees: [
    { key: ANNA.id, mealId: BEEF.id },
    { key: 'plus-one-1', mealId: BEEF.id, name: 'Chris' },
  ],
});

interface Route {
  method: string;
  path: string;
  validQuery?: string;
  validBody?: string;
}

function describeJsonBody(value: object) {
  return { validBody: JSON.stringify(value), badBodies: createBadJsonBodies(value) };
}

const ROUTES_WITH_BODY = [
  { method: 'POST', path: '/events', ...describeJsonBody(EVENT) },
  { method: 'PUT', path: '/events/:id', ...describeJsonBody(EVENT) },
  { method: 'PUT', path: '/invites/:token', ...describeJsonBody(INVITE) },
  { method: 'PUT', path: '/invites/:newToken', ...describeJsonBody(NEW_INVITE) },
  { method: 'PUT', path: '/invites/:replacementToken', ...describeJsonBody(REPLACEMENT) },
  { method: 'POST', path: '/events/:id/ack', ...describeJsonBody({ cursor: 1 }) },
  { method: 'POST', path: '/r/:token', validBody: FORM, badBodies: createBadForms(FORM) },
];

const ROUTES: Route[] = [
  ...ROUTES_WITH_BODY,
  { method: 'GET', path: '/health' },
  { method: 'GET', path: '/events/:id' },
  { method: 'DELETE', path: '/events/:id' },
  { method: 'DELETE', path: '/invites/:token' },
  { method: 'GET', path: '/events/:id/replies', validQuery: 'since=0' },
  { method: 'GET', path: '/r/:token' },
  { method: 'GET', path: '/r/:token/privacy' },
  { method: 'GET', path: '/r/:token/calendar.ics' },
];

/** The part of a valid request that is replaced. */
interface Mutation {
  pathParameter?: string;
  query?: string;
  headers?: Record<string, string>;
  body?: string;
}

const queryArbitrary = fc
  .array(fc.tuple(fc.constantFrom('since', 'lang', 'edit'), urlTextArbitrary), {
    minLength: 1,
    maxLength: 3,
  })
  .map((parameters) => parameters.map((parameter) => parameter.join('=')).join('&'));

/** Leaves one event with one invite in the database, and returns the event's client. */
async function resetDatabase() {
  await server.database.query('DELETE FROM events');
  const eventClient = await registerEvent(server);
  const { status } = await eventClient.putInvite(PUBLISHED_TOKEN, { ...INVITE, version: 1 });
  expect(status).toBe(200);
  return eventClient;
}

let client = await resetDatabase();

/** Resets the database after a write, so that every request meets the same state. */
async function sendMutatedRequest(route: Route, mutation: Mutation) {
  const path = route.path
    .replace(':id', mutation.pathParameter ?? client.eventId)
    .replace(':token', mutation.pathParameter ?? PUBLISHED_TOKEN)
    .replace(/:newToken|:replacementToken/, mutation.pathParameter ?? UNUSED_TOKEN);
  const validHeaders = route.path.startsWith('/r/')
    ? FORM_HEADERS
    : { 'Content-Type': 'application/json', Authorization: `Bearer ${client.adminSecret}` };

  const response = await fetch(`${server.url}${path}?${mutation.query ?? route.validQuery ?? ''}`, {
    method: route.method,
    headers: { ...validHeaders, ...mutation.headers },
    body: mutation.body ?? route.validBody,
    redirect: 'manual',
  });
  await response.arrayBuffer();
  if (route.method !== 'GET' && response.status < 400) client = await resetDatabase();
  return response.status;
}

async function assertNoServerError(
  route: Route,
  arbitrary: fc.Arbitrary<Mutation>,
  edgeCases: Mutation[],
) {
  const property = fc.asyncProperty(arbitrary, async (mutation) => {
    expect(await sendMutatedRequest(route, mutation)).toBeLessThan(500);
  });
  await fc.assert(property, {
    seed: SEED,
    examples: edgeCases.map((mutation) => [mutation]),
    numRuns: edgeCases.length + RANDOM_CASE_COUNT,
  });
}

test.each(ROUTES)('$method $path accepts the unchanged request', async (route) => {
  expect(await sendMutatedRequest(route, {})).toBeOneOf([200, 201, 204, 303]);
});

test.each(ROUTES)('$method $path gives no 5xx for a generated URL or header', async (route) => {
  const arbitrary = fc.oneof(
    fc.record({ pathParameter: urlTextArbitrary }),
    fc.record({ query: queryArbitrary }),
    fc.record({ headers: headersArbitrary }),
  );

  await assertNoServerError(route, arbitrary, [{ pathParameter: '%00' }, { query: 'since=1e30' }]);
});

test.each(ROUTES_WITH_BODY)('$method $path gives no 5xx for a generated body', async (route) => {
  const { arbitrary, edgeCases } = route.badBodies;
  const toMutation = (body: string) => ({ body });

  await assertNoServerError(route, arbitrary.map(toMutation), edgeCases.map(toMutation));
});
