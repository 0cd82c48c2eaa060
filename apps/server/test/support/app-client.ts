import type { Invite, InviteRequest, VersionedEvent } from '@rsvp/contract';
import { submitGuestReply, type ServerAddress } from './guest-client';
import { ATTENDING_REPLY, createEvent, createInvite, generateToken } from './records';

interface RequestOptions {
  secret?: string;
  body?: unknown;
}

/** Sends a request to a JSON route. `body` is undefined in the result of a 204. */
export async function sendRequest(
  server: ServerAddress,
  method: string,
  path: string,
  { secret, body }: RequestOptions = {},
) {
  const headers: Record<string, string> = {};
  if (secret !== undefined) headers.Authorization = `Bearer ${secret}`;
  if (body !== undefined) headers['Content-Type'] = 'application/json';
  const init = { method, headers, body: JSON.stringify(body) };
  const response = await (server.fetch ?? fetch)(server.url + path, init);
  const text = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    body: text === '' ? undefined : JSON.parse(text),
  };
}

function assertStatus(response: { status: number; body?: unknown }, expectedStatus: number) {
  if (response.status === expectedStatus) return;
  const body = JSON.stringify(response.body);
  throw new Error(`status must be ${expectedStatus}, received ${response.status}: ${body}`);
}

/** Returns one function for each route that the app calls with an event's secret. */
export function createEventClient(server: ServerAddress, eventId: string, adminSecret: string) {
  const eventPath = `/events/${eventId}`;

  function sendAuthorizedRequest(method: string, path: string, body?: unknown) {
    return sendRequest(server, method, path, { secret: adminSecret, body });
  }

  return {
    eventId,
    adminSecret,
    getEvent: () => sendAuthorizedRequest('GET', eventPath),
    putEvent: (overrides: Partial<VersionedEvent>) =>
      sendAuthorizedRequest('PUT', eventPath, createEvent(overrides)),
    deleteEvent: () => sendAuthorizedRequest('DELETE', eventPath),
    putInvite: (token: string, invite: InviteRequest) =>
      sendAuthorizedRequest('PUT', `/invites/${token}`, invite),
    deleteInvite: (token: string) => sendAuthorizedRequest('DELETE', `/invites/${token}`),
    getReplies: (since: number | string = 0) =>
      sendAuthorizedRequest('GET', `${eventPath}/replies?since=${since}`),
    acknowledgeReplies: (cursor: number) =>
      sendAuthorizedRequest('POST', `${eventPath}/ack`, { cursor }),
  };
}

export type EventClient = ReturnType<typeof createEventClient>;

/** Registers `createEvent(overrides)`. Throws unless the server answers 201. */
export async function registerEvent(
  server: ServerAddress,
  overrides: Partial<VersionedEvent> = {},
) {
  const response = await sendRequest(server, 'POST', '/events', { body: createEvent(overrides) });
  assertStatus(response, 201);
  return createEventClient(server, response.body.eventId, response.body.adminSecret);
}

/** Publishes `createInvite(overrides)` under a new token. Throws unless the server answers 200. */
export async function publishInvite(client: EventClient, overrides: Partial<Invite> = {}) {
  const token = generateToken();
  const invite = createInvite(overrides);
  assertStatus(await client.putInvite(token, invite), 200);
  return { token, invite };
}

/** Registers an event with one invite, whose household has submitted `ATTENDING_REPLY`. */
export async function seedReply(server: ServerAddress, overrides: Partial<VersionedEvent> = {}) {
  const client = await registerEvent(server, overrides);
  const { token, invite } = await publishInvite(client);
  assertStatus(await submitGuestReply(server, token, ATTENDING_REPLY), 303);
  return { client, token, invite };
}
