import { LIMITS, type ErrorCode } from '@rsvp/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailableError, RETRY_AFTER_SECONDS } from '../database/errors';

export interface ErrorResponse {
  statusCode: number;
  code: ErrorCode;
  message: string;
}

/** Ends a request before its operation runs. */
export class ApiError extends Error implements ErrorResponse {
  override name = 'ApiError';

  constructor(
    readonly statusCode: number,
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function sendError(
  reply: FastifyReply,
  { statusCode, code, message }: ErrorResponse,
): FastifyReply {
  reply.request.errorCode ??= code;
  if (statusCode === 401) reply.header('WWW-Authenticate', 'Bearer');
  if (statusCode === 503) reply.header('Retry-After', RETRY_AFTER_SECONDS);
  return reply.code(statusCode).send({ code, message });
}

function toErrorResponse(error: FastifyError): ErrorResponse {
  const { statusCode = 500, message } = error;
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) {
    return { statusCode: 503, code: error.code, message };
  }
  if (statusCode === 413) {
    const limitMessage = `body must be at most ${LIMITS.requestBodyBytes} bytes (64 KB)`;
    return { statusCode, code: 'body_too_large', message: limitMessage };
  }
  if (statusCode < 500) return { statusCode, code: 'invalid_request', message };
  return { statusCode: 500, code: 'internal_error', message: 'the request failed unexpectedly' };
}

export function handleApiError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  sendError(reply, toErrorResponse(error));
}

export function handleUnknownRoute(_request: FastifyRequest, reply: FastifyReply): void {
  sendError(reply, {
    statusCode: 404,
    code: 'route_not_found',
    message: 'no route matches the method and path',
  });
}
