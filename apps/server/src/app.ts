import { maxHeaderSize, type IncomingMessage } from 'node:http';
import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '@rsvp/contract';
import { fastify, type FastifyInstance } from 'fastify';
import { pino, type Logger } from 'pino';
import { handleApiError, handleUnknownRoute } from './api/errors';
import { registerApiRoutes } from './api/routes';
import type { AppDependencies } from './app-dependencies';
import { registerRequestLog } from './logging';
import { registerReplyPageRoutes } from './reply-page/routes';

const REQUEST_TIMEOUT_MS = 30_000;

/** Treats every `%` as text if `url` is not valid percent-encoding. */
function escapeMalformedUrl({ url = '/' }: IncomingMessage): string {
  try {
    decodeURI(url);
    return url;
  } catch {
    return url.replaceAll('%', '%25');
  }
}

export function createApp(dependencies: AppDependencies, logger: Logger = pino()): FastifyInstance {
  const app = fastify({
    // Fastify's own log lines contain URLs, IP addresses and error messages.
    logger: false,
    bodyLimit: LIMITS.requestBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: dependencies.config.trustProxy,
    // During shutdown, a reply that arrives on an open connection is saved instead of refused.
    return503OnClosing: false,
    // With these two, a damaged link reaches its route, which answers in the route's own format.
    rewriteUrl: escapeMalformedUrl,
    routerOptions: { maxParamLength: maxHeaderSize },
  });

  // By default, a DELETE with a JSON content type and no body is refused.
  app.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  registerRequestLog(app, logger);
  app.setErrorHandler(handleApiError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.register(rateLimit, { global: false });
  app.register(registerApiRoutes, dependencies);
  app.register(registerReplyPageRoutes, dependencies);
  return app;
}
