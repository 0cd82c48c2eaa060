import type { FastifyInstance } from 'fastify';
import { ApiError } from './errors';

/** Applies one shared limit for each IP address to every route in `scope`. */
export function addRateLimit(
  scope: FastifyInstance,
  maxRequestCount: number,
  interval: 'minute' | 'hour',
): void {
  const message = `an IP address can send at most ${maxRequestCount} of these requests per ${interval}`;
  scope.addHook(
    'onRequest',
    scope.rateLimit({
      max: maxRequestCount,
      timeWindow: `1 ${interval}`,
      errorResponseBuilder: () => new ApiError(429, 'rate_limited', message),
    }),
  );
}
