import type { FastifyReply, FastifyRequest } from 'fastify';
import type { AppDependencies } from '../app-dependencies';
import type { Invitation } from '../database/invitations';
import { submitReply } from '../operations/reply-operations';
import { createCalendarFile } from './calendar-file';
import { sendInvalidLinkPage } from './failure-responses';
import { parseReplyDraft, type FormFields } from './form-fields';
import { createFormState } from './form-state';
import { getPageContext, type PageContext } from './page-context';
import { getInvitationUrl } from './page-urls';
import { renderFormPage } from './pages/form-page';
import { renderPrivacyPage } from './pages/privacy-page';
import { renderRejectedReplyPage } from './pages/rejected-reply-page';
import { renderSummaryPage } from './pages/summary-page';
import { PRIVATE_RESPONSE_HEADERS, sendPage } from './send-page';

export interface SubmissionRoute {
  Body: FormFields | undefined;
}

export function sendInvitationPage(
  reply: FastifyReply,
  invitation: Invitation,
  context: PageContext,
): FastifyReply {
  if (invitation.event.listOpen && (invitation.reply === null || context.isEditing)) {
    const form = createFormState(invitation, context.texts);
    return sendPage(reply, 200, renderFormPage(context, form));
  }
  return sendPage(reply, 200, renderSummaryPage(context, invitation));
}

export function sendPrivacyPage(
  reply: FastifyReply,
  invitation: Invitation,
  context: PageContext,
): FastifyReply {
  return sendPage(reply, 200, renderPrivacyPage(context, invitation));
}

export function sendCalendarFile(
  reply: FastifyReply,
  invitation: Invitation,
  nowMs: number,
): FastifyReply {
  return reply
    .headers(PRIVATE_RESPONSE_HEADERS)
    .header('content-disposition', 'attachment; filename="wedding.ics"')
    .type('text/calendar; charset=utf-8')
    .send(createCalendarFile(invitation, nowMs));
}

export async function handleSubmission(
  request: FastifyRequest<SubmissionRoute>,
  reply: FastifyReply,
  { database, clock }: AppDependencies,
): Promise<FastifyReply> {
  const context = getPageContext(request);
  if (context.token === null) return sendInvalidLinkPage(reply);

  const draft = parseReplyDraft(request.body ?? {});
  const result = await submitReply(database, context.token, draft, clock.getTime());
  switch (result.kind) {
    case 'saved':
      return reply.headers(PRIVATE_RESPONSE_HEADERS).redirect(getInvitationUrl(context), 303);
    case 'notFound':
      return sendInvalidLinkPage(reply);
    case 'closed': {
      const form = createFormState(result.invitation, context.texts, { draft, errors: [] });
      return sendPage(reply, 409, renderRejectedReplyPage(context, form));
    }
    case 'invalid': {
      const { invitation, errors } = result;
      const form = createFormState(invitation, context.texts, { draft, errors });
      return sendPage(reply, 422, renderFormPage(context, form));
    }
  }
}
