import {
  errorResponseSchema,
  eventSnapshotSchema,
  inviteSchema,
  registrationSchema,
  replyBatchSchema,
  storedEventSchema,
  type EventSnapshot,
  type Invite,
  type InviteRequest,
  type Registration,
  type ReplyBatch,
  type VersionedEvent,
} from '@rsvp/contract';
import { z } from 'zod';
import { EventMissingError, TransientError } from './api-errors';
import type { HttpResponse, HttpTransport } from './http-transport';

/** `rejected` is a 4xx that concerns this request alone. */
export type ApiResult<Body> =
  { kind: 'accepted'; body: Body } | { kind: 'rejected'; status: number; code: string };

/** A failure that ends the whole run is thrown: a `TransientError` or an `EventMissingError`. */
export interface ApiClient {
  registerEvent(event: VersionedEvent): Promise<ApiResult<Registration>>;
  getSnapshot(eventId: string): Promise<ApiResult<EventSnapshot>>;
  putEvent(eventId: string, event: VersionedEvent): Promise<ApiResult<VersionedEvent>>;
  deleteEvent(eventId: string): Promise<ApiResult<undefined>>;
  putInvite(token: string, invite: InviteRequest): Promise<ApiResult<Invite>>;
  deleteInvite(token: string): Promise<ApiResult<undefined>>;
  getReplies(eventId: string, since: number): Promise<ApiResult<ReplyBatch>>;
  acknowledgeReplies(eventId: string, cursor: number): Promise<ApiResult<undefined>>;
}

interface ExpectedResponse<Body> {
  status: number;
  schema: z.ZodType<Body>;
}

const NO_CONTENT = { status: 204, schema: z.undefined() };

/** Returns undefined if `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseResponse<Body>(
  { status, headers, text }: HttpResponse,
  expected: ExpectedResponse<Body>,
): ApiResult<Body> {
  if (status === expected.status) {
    const body = expected.schema.safeParse(parseJson(text));
    if (body.success) return { kind: 'accepted', body: body.data };
  }
  if (status >= 400 && status < 500 && status !== 429) {
    const code = errorResponseSchema.safeParse(parseJson(text)).data?.code;
    if (code === 'event_not_found' || code === 'event_deleted') throw new EventMissingError(code);
    if (code !== undefined) return { kind: 'rejected', status, code };
  }
  // This includes a response of any status from a proxy or a captive portal.
  const retryAfterMs = (Number(headers.get('Retry-After')) || 0) * 1000;
  const message = `expected a valid ${expected.status} response, received status ${status}`;
  throw new TransientError('serverUnavailable', message, retryAfterMs);
}

/** For a request that has no record on which a rejection could be shown. */
export function requireBody<Body>(result: ApiResult<Body>): Body {
  if (result.kind === 'accepted') return result.body;
  throw new Error(`request was rejected with status ${result.status} and code ${result.code}`);
}

export function createApiClient(transport: HttpTransport, adminSecret: string): ApiClient {
  async function callRoute<Body>(
    method: string,
    path: string,
    expected: ExpectedResponse<Body>,
    body?: object,
  ): Promise<ApiResult<Body>> {
    const headers: Record<string, string> = { Authorization: `Bearer ${adminSecret}` };
    if (body !== undefined) headers['Content-Type'] = 'application/json';
    const init = { method, headers, body: JSON.stringify(body) };
    return parseResponse(await transport.sendRequest(path, init), expected);
  }

  return {
    registerEvent: (event) =>
      callRoute('POST', '/events', { status: 201, schema: registrationSchema }, event),
    getSnapshot: (eventId) =>
      callRoute('GET', `/events/${eventId}`, { status: 200, schema: eventSnapshotSchema }),
    putEvent: (eventId, event) =>
      callRoute('PUT', `/events/${eventId}`, { status: 200, schema: storedEventSchema }, event),
    deleteEvent: (eventId) => callRoute('DELETE', `/events/${eventId}`, NO_CONTENT),
    putInvite: (token, invite) =>
      callRoute('PUT', `/invites/${token}`, { status: 200, schema: inviteSchema }, invite),
    deleteInvite: (token) => callRoute('DELETE', `/invites/${token}`, NO_CONTENT),
    getReplies: (eventId, since) =>
      callRoute('GET', `/events/${eventId}/replies?since=${since}`, {
        status: 200,
        schema: replyBatchSchema,
      }),
    acknowledgeReplies: (eventId, cursor) =>
      callRoute('POST', `/events/${eventId}/ack`, NO_CONTENT, { cursor }),
  };
}
