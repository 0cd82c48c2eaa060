import { createHash, randomBytes } from 'node:crypto';
import { idSchema } from '@rsvp/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Credentials } from '../database/events';
import { ApiError } from './errors';
import { parseInput } from './validation';

const SECRET_BYTE_COUNT = 32;
const SECRET_PATTERN = /^[\w-]{43}=?$/;
const BEARER_PATTERN = /^Bearer +(\S+)$/i;

const paramsSchema = z.object({ id: idSchema.optional() });

function getBearerToken(request: FastifyRequest): string {
  const bearerToken = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
  if (bearerToken === undefined) {
    throw new ApiError(401, 'unauthorized', 'Authorization must be "Bearer <adminSecret>"');
  }
  return bearerToken;
}

export function hashSecret(adminSecret: string): Buffer {
  return createHash('sha256').update(adminSecret).digest();
}

/** Returns the hash of the bearer token, and the route's `id` parameter if it has one. */
export function getCredentials(request: FastifyRequest): Credentials {
  const secretHash = hashSecret(getBearerToken(request));
  return { eventId: parseInput(paramsSchema, request.params).id, secretHash };
}

/** Returns the secret that the app chose, or a new one if there is no `Authorization` header. */
export function getRegistrationSecret(request: FastifyRequest): string {
  if (request.headers.authorization === undefined) {
    return randomBytes(SECRET_BYTE_COUNT).toString('base64url');
  }
  const adminSecret = getBearerToken(request);
  if (!SECRET_PATTERN.test(adminSecret)) {
    const message = `adminSecret must be ${SECRET_BYTE_COUNT} bytes in base64url`;
    throw new ApiError(401, 'unauthorized', message);
  }
  return adminSecret;
}
