import { inviteRequestSchema, tokenSchema } from '@rsvp/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { AppDependencies } from '../app-dependencies';
import { publishInvite, revokeInvite } from '../operations/invite-operations';
import { getCredentials } from './credentials';
import { sendResult } from './results';
import { parseInput } from './validation';

const paramsSchema = z.object({ token: tokenSchema });

export function addInviteRoutes(api: FastifyInstance, { database, clock }: AppDependencies): void {
  api.put('/invites/:token', async (request, reply) => {
    const credentials = getCredentials(request);
    const { token } = parseInput(paramsSchema, request.params);
    const invite = { ...parseInput(inviteRequestSchema, request.body), token };
    return sendResult(reply, await publishInvite(database, credentials, invite, clock.getTime()));
  });

  api.delete('/invites/:token', async (request, reply) => {
    const credentials = getCredentials(request);
    const { token } = parseInput(paramsSchema, request.params);
    return sendResult(reply, await revokeInvite(database, credentials, token));
  });
}
