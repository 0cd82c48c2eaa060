import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import {
  createEventClient,
  registerEvent,
  sendRequest,
  type EventClient,
} from '../support/app-client';
import { createEvent, createInvite, generateSecret, generateToken } from '../support/records';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.close);

type RouteCase = [route: string, callRoute: (client: EventClient) => Promise<unknown>];

const EVENT_ROUTES: RouteCase[] = [
  ['GET /events/:id', (client) => client.getEvent()],
  ['PUT /events/:id', (client) => client.putEvent({ version: 2 })],
  ['DELETE /events/:id', (client) => client.deleteEvent()],
  ['GET /events/:id/replies', (client) => client.getReplies()],
  ['POST /events/:id/ack', (client) => client.acknowledgeReplies(1)],
];
const INVITE_ROUTES: RouteCase[] = [
  ['PUT /invites/:token', (client) => client.putInvite(generateToken(), createInvite())],
  ['DELETE /invites/:token', (client) => client.deleteInvite(generateToken())],
];

const UNAUTHORIZED = { status: 401, body: { code: 'unauthorized' } };
const EVENT_DELETED = { status: 410, body: { code: 'event_deleted' } };

test.each(EVENT_ROUTES)("%s refuses another event's secret", async (_route, callRoute) => {
  const { eventId } = await registerEvent(server);
  const { adminSecret } = await registerEvent(server);

  const response = await callRoute(createEventClient(server, eventId, adminSecret));

  expect(response).toMatchObject(UNAUTHORIZED);
});

test.each(INVITE_ROUTES)('%s refuses an unknown secret', async (_route, callRoute) => {
  const response = await callRoute(createEventClient(server, randomUUID(), generateSecret()));

  expect(response).toMatchObject(UNAUTHORIZED);
});

test.each(EVENT_ROUTES)('%s answers 404 for an unknown event id', async (_route, callRoute) => {
  const { adminSecret } = await registerEvent(server);

  const response = await callRoute(createEventClient(server, randomUUID(), adminSecret));

  expect(response).toMatchObject({ status: 404, body: { code: 'event_not_found' } });
});

test.each([...EVENT_ROUTES, ...INVITE_ROUTES])(
  '%s answers 410 for a deleted event',
  async (_route, callRoute) => {
    const client = await registerEvent(server);
    await client.deleteEvent();

    expect(await callRoute(client)).toMatchObject(EVENT_DELETED);
  },
);

test('the secret of a deleted event cannot register it again', async () => {
  const client = await registerEvent(server);
  await client.deleteEvent();

  const response = await sendRequest(server, 'POST', '/events', {
    secret: client.adminSecret,
    body: createEvent({ version: 2 }),
  });

  expect(response).toMatchObject(EVENT_DELETED);
});

test('a request without a bearer token is refused', async () => {
  const { eventId } = await registerEvent(server);

  expect(await sendRequest(server, 'GET', `/events/${eventId}`)).toMatchObject(UNAUTHORIZED);
});
