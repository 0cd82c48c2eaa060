import { acknowledgementSchema, counterSchema } from '@rsvp/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { AppDependencies } from '../app-dependencies';
import { acknowledgeReplies, getReplyBatch } from '../operations/reply-operations';
import { getCredentials } from './credentials';
import { sendResult } from './results';
import { parseInput } from './validation';

const querySchema = z.object({ since: z.coerce.number().pipe(counterSchema).default(0) });

export function addReplyRoutes(api: FastifyInstance, { database, clock }: AppDependencies): void {
  api.get('/events/:id/replies', async (request, reply) => {
    const credentials = getCredentials(request);
    const { since } = parseInput(querySchema, request.query);
    return sendResult(reply, await getReplyBatch(database, credentials, since));
  });

  api.post('/events/:id/ack', async (request, reply) => {
    const now = clock.getTime();
    const credentials = getCredentials(request);
    const { cursor } = parseInput(acknowledgementSchema, request.body);
    return sendResult(reply, await acknowledgeReplies(database, credentials, cursor, now));
  });
}
