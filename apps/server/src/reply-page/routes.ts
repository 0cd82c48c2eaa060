import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteHandlerMethod } from 'fastify';
import type { AppDependencies } from '../app-dependencies';
import { getInvitation, type Invitation } from '../database/invitations';
import { registerAssetRoutes } from './asset-routes';
import { handlePageError, sendInvalidLinkPage } from './failure-responses';
import { getPageContext, getToken, type PageContext } from './page-context';
import {
  handleSubmission,
  sendCalendarFile,
  sendInvitationPage,
  sendPrivacyPage,
  type SubmissionRoute,
} from './page-handlers';
import { INVITATION_PREFIX } from './page-urls';

type InvitationResponder = (
  reply: FastifyReply,
  invitation: Invitation,
  context: PageContext,
) => FastifyReply;

async function registerInvitationRoutes(
  app: FastifyInstance,
  dependencies: AppDependencies,
): Promise<void> {
  const { database, clock, config } = dependencies;
  const rateLimit = {
    max: config.maxRepliesPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request: FastifyRequest) => getToken(request) ?? '',
    // The limiter runs after body parsing, so that the 429 page can keep the submitted fields.
    hook: 'preHandler' as const,
  };

  function createReadHandler(sendResponse: InvitationResponder): RouteHandlerMethod {
    return async (request, reply) => {
      const context = getPageContext(request);
      const invitation =
        context.token === null ? null : await getInvitation(database, context.token);
      if (invitation === null) return sendInvalidLinkPage(reply);
      return sendResponse(reply, invitation, context);
    };
  }

  app.removeAllContentTypeParsers();
  await app.register(formBody);
  app.setErrorHandler(handlePageError);
  app.setNotFoundHandler((_request, reply) => sendInvalidLinkPage(reply));

  for (const path of ['/:token', '/:token/']) {
    app.get(path, createReadHandler(sendInvitationPage));
  }
  app.get('/:token/privacy', createReadHandler(sendPrivacyPage));
  app.get(
    '/:token/calendar.ics',
    createReadHandler((reply, invitation) => sendCalendarFile(reply, invitation, clock.getTime())),
  );
  app.post<SubmissionRoute>('/:token', { config: { rateLimit } }, (request, reply) =>
    handleSubmission(request, reply, dependencies),
  );
}

/** The guests' pages under `/r`, and their static files under `/assets`. */
export async function registerReplyPageRoutes(
  app: FastifyInstance,
  dependencies: AppDependencies,
): Promise<void> {
  registerAssetRoutes(app);
  await app.register(registerInvitationRoutes, { ...dependencies, prefix: INVITATION_PREFIX });
}
