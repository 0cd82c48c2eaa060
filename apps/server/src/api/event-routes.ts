import type { Registration } from '@rsvp/contract';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../app-dependencies';
import {
  deleteEvent,
  getEventSnapshot,
  registerEvent,
  saveEvent,
} from '../operations/event-operations';
import { getCredentials, getRegistrationSecret, hashSecret } from './credentials';
import { sendFailure, sendResult } from './results';
import { parseEvent } from './validation';

export function addRegistrationRoute(
  api: FastifyInstance,
  { database, clock }: AppDependencies,
): void {
  api.post('/events', async (request, reply) => {
    const now = clock.getTime();
    const adminSecret = getRegistrationSecret(request);
    const event = parseEvent(request.body, now);
    const result = await registerEvent(database, hashSecret(adminSecret), event, now);
    if (result.kind === 'failure') return sendFailure(reply, result.reason);
    return reply.code(201).send({ eventId: result.value, adminSecret } satisfies Registration);
  });
}

export function addEventRoutes(api: FastifyInstance, { database, clock }: AppDependencies): void {
  api.get('/events/:id', async (request, reply) => {
    return sendResult(reply, await getEventSnapshot(database, getCredentials(request)));
  });

  api.put('/events/:id', async (request, reply) => {
    const now = clock.getTime();
    const credentials = getCredentials(request);
    const event = parseEvent(request.body, now);
    return sendResult(reply, await saveEvent(database, credentials, event, now));
  });

  api.delete('/events/:id', async (request, reply) => {
    return sendResult(reply, await deleteEvent(database, getCredentials(request)));
  });
}
