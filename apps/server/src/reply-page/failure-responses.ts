import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailableError, RETRY_AFTER_SECONDS } from '../database/errors';
import type { FormFields } from './form-fields';
import { getPageContext } from './page-context';
import { renderFailurePage, type Failure } from './pages/failure-page';
import { sendPage } from './send-page';

function sendFailurePage(
  reply: FastifyReply,
  statusCode: number,
  failure: Failure,
  submittedFields?: FormFields,
): FastifyReply {
  const context = getPageContext(reply.request);
  return sendPage(reply, statusCode, renderFailurePage(context, failure, submittedFields));
}

/** The page is identical for a malformed, an unknown and a revoked token. */
export function sendInvalidLinkPage(reply: FastifyReply): FastifyReply {
  return sendFailurePage(reply, 404, 'invalidLink');
}

export function handlePageError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const submittedFields = request.body as FormFields | undefined;
  const { statusCode = 500 } = error;

  if (error instanceof DatabaseUnavailableError) {
    reply.header('retry-after', RETRY_AFTER_SECONDS);
    return sendFailurePage(reply, 503, 'unavailable', submittedFields);
  }
  if (statusCode === 429) return sendFailurePage(reply, 429, 'rateLimited', submittedFields);
  if (statusCode === 413) return sendFailurePage(reply, 413, 'bodyTooLarge');
  if (statusCode < 500) return sendFailurePage(reply, statusCode, 'invalidRequest');
  return sendFailurePage(reply, 500, 'unavailable', submittedFields);
}
