import type { FastifyInstance } from 'fastify';
import { destination, pino, type Logger } from 'pino';

declare module 'fastify' {
  interface FastifyRequest {
    /** Written to the request's log line. */
    errorCode: string | undefined;
  }
}

const LOG_BUFFER_BYTES = 4096;
/** Further lines are dropped while nothing reads standard output. */
const MAX_LOG_BUFFER_BYTES = 16_000_000;
const LOG_FLUSH_INTERVAL_MS = 250;

/** Buffers standard output instead of blocking on a write for each request. pino flushes at exit. */
export function createLogger(): Logger {
  return pino(
    destination({
      sync: false,
      minLength: LOG_BUFFER_BYTES,
      maxLength: MAX_LOG_BUFFER_BYTES,
      periodicFlush: LOG_FLUSH_INTERVAL_MS,
    }),
  );
}

/**
 * Returns the codes of `error` and its causes, such as `database_unavailable/55P03`. Messages and
 * other fields can contain tokens, addresses or reply text, so they are never logged.
 */
export function getErrorCode(error: unknown): string {
  if (!(error instanceof Error)) return 'unknown';
  const code = 'code' in error && typeof error.code === 'string' ? error.code : error.name;
  return error.cause === undefined ? code : `${code}/${getErrorCode(error.cause)}`;
}

/** Logs one line for each response, with the route pattern instead of the URL. */
export function registerRequestLog(app: FastifyInstance, logger: Logger): void {
  app.decorateRequest('errorCode');
  app.addHook('onError', (request, _reply, error, done) => {
    request.errorCode = getErrorCode(error);
    done();
  });
  app.addHook('onResponse', ({ method, routeOptions, errorCode }, { statusCode }, done) => {
    const level = statusCode >= 500 ? 'error' : 'info';
    logger[level]({ method, route: routeOptions.url, statusCode, errorCode });
    done();
  });
}
