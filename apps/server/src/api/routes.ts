import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../app-dependencies';
import { runQuery } from '../database/pool';
import { addEventRoutes, addRegistrationRoute } from './event-routes';
import { addInviteRoutes } from './invite-routes';
import { addRateLimit } from './rate-limits';
import { addReplyRoutes } from './reply-routes';

/** A Fastify plugin with the JSON routes. */
export async function registerApiRoutes(
  api: FastifyInstance,
  dependencies: AppDependencies,
): Promise<void> {
  const { database, config } = dependencies;

  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('Cache-Control', 'no-store');
    done();
  });

  api.get('/health', async () => {
    await runQuery(database, 'SELECT 1');
    return { status: 'ok' };
  });

  await api.register(async (scope) => {
    addRateLimit(scope, config.maxRegistrationsPerHour, 'hour');
    addRegistrationRoute(scope, dependencies);
  });

  await api.register(async (scope) => {
    addRateLimit(scope, config.maxRequestsPerMinute, 'minute');
    addEventRoutes(scope, dependencies);
    addInviteRoutes(scope, dependencies);
    addReplyRoutes(scope, dependencies);
  });
}
