import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import {
  publishInvite,
  registerEvent,
  type EventClient,
} from '../../apps/server/test/support/app-client';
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
const INVITE = { ...createInvite({ guests: [ANNA], version: 2 }), replacesToken: generateToken() };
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
  validBody?: string;
}

function describeJsonBody(value: object) {
  return { validBody: JSON.stringify(value), badBodies: createBadJsonBodies(value) };
}

const ROUTES_WITH_BODY = [
  { method: 'POST', path: '/events', ...describeJsonBody(EVENT) },
  { method: 'PUT', path: '/events/:id', ...describeJsonBody(EVENT) },
  { method: 'PUT', path: '/invites/:token', ...describeJsonBody(INVITE) },
  { method: 'POST', path: '/events/:id/ack', ...describeJsonBody({ cursor: 1 }) },
  { method: 'POST', path: '/r/:token', validBody: FORM, badBodies: createBadForms(FORM) },
];

const ROUTES: Route[] = [
  ...ROUTES_WITH_BODY,
  { method: 'GET', path: '/health' },
  { method: 'GET', path: '/events/:id' },
  { method: 'DELETE', path: '/events/:id' },
  { method: 'DELETE', path: '/invites/:token' },
  { method: 'GET', path: '/events/:id/replies' },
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

async function sendMutatedRequest(
  route: Route,
  mutation: Mutation,
  client: EventClient,
  token: string,
) {
  const path = route.path
    .replace(':id', mutation.pathParameter ?? client.eventId)
    .replace(':token', mutation.pathParameter ?? token);
  const validHeaders = route.path.startsWith('/r/')
    ? FORM_HEADERS
    : { 'Content-Type': 'application/json', Authorization: `Bearer ${client.adminSecret}` };

  const response = await fetch(`${server.url}${path}?${mutation.query ?? ''}`, {
    method: route.method,
    headers: { ...validHeaders, ...mutation.headers },
    body: mutation.body ?? route.validBody,
    redirect: 'manual',
  });
  await response.arrayBuffer();
  return response.status;
}

/** Lets the next body that passes validation reach a database write too. */
async function resetVersions() {
  await server.database.query(
    'UPDATE events SET version = 1 WHERE version > 1; UPDATE invites SET version = 1 WHERE version > 1',
  );
}

async function assertNoServerError(
  route: Route,
  arbitrary: fc.Arbitrary<Mutation>,
  edgeCases: Mutation[],
) {
  const client = await registerEvent(server);
  const { token } = await publishInvite(client, {
    householdId: INVITE.householdId,
    guests: [ANNA],
  });

  const property = fc.asyncProperty(arbitrary, async (mutation) => {
    const status = await sendMutatedRequest(route, mutation, client, token);
    expect(status).toBeLessThan(500);
    if (route.method === 'PUT' && status === 200) await resetVersions();
  });
  await fc.assert(property, {
    seed: SEED,
    examples: edgeCases.map((mutation) => [mutation]),
    numRuns: edgeCases.length + RANDOM_CASE_COUNT,
  });
}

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
