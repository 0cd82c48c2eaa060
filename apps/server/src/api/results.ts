import { LIMITS } from '@rsvp/contract';
import type { FastifyReply } from 'fastify';
import type { FailureReason, Result } from '../operations/result';
import { sendError, type ErrorResponse } from './errors';

const FAILURE_RESPONSES: Record<FailureReason, ErrorResponse> = {
  secretMismatch: {
    statusCode: 401,
    code: 'unauthorized',
    message: 'adminSecret does not match the event',
  },
  eventNotFound: { statusCode: 404, code: 'event_not_found', message: 'no event has this id' },
  eventDeleted: { statusCode: 410, code: 'event_deleted', message: 'the event was deleted' },
  tokenOfOtherEvent: {
    statusCode: 401,
    code: 'unauthorized',
    message: 'the token belongs to another event',
  },
  tokenOfOtherHousehold: {
    statusCode: 409,
    code: 'invite_exists',
    message: 'the token belongs to another householdId',
  },
  tokenRevoked: { statusCode: 410, code: 'invite_revoked', message: 'the token was revoked' },
  replacedTokenRevoked: {
    statusCode: 410,
    code: 'invite_revoked',
    message: 'replacesToken was revoked, and householdId has no active invite',
  },
  householdHasInvite: {
    statusCode: 409,
    code: 'invite_exists',
    message: 'householdId has an active invite that replacesToken does not name',
  },
  staleReplacement: {
    statusCode: 409,
    code: 'invite_exists',
    message: 'version is lower than the version of the invite that replacesToken names',
  },
  inviteLimitExceeded: {
    statusCode: 422,
    code: 'invite_limit_exceeded',
    message: `an event can have at most ${LIMITS.activeInvitesPerEvent} active invites`,
  },
  tokenLimitExceeded: {
    statusCode: 422,
    code: 'token_limit_exceeded',
    message: `an event can have at most ${LIMITS.tokensPerEvent} tokens, revoked ones included`,
  },
};

export function sendFailure(reply: FastifyReply, reason: FailureReason): FastifyReply {
  return sendError(reply, FAILURE_RESPONSES[reason]);
}

/** Sends 200 with the result's value, 204 if it has none, or the failure's error response. */
export function sendResult(reply: FastifyReply, result: Result<unknown>): FastifyReply {
  if (result.kind === 'failure') return sendFailure(reply, result.reason);
  return reply.code(result.value === undefined ? 204 : 200).send(result.value);
}
