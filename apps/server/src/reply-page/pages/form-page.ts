import { html, type SafeHtml } from '@remix-run/html-template';
import { renderCoupleMessage } from '../components/couple-message';
import { renderErrorSummary } from '../components/error-summary';
import { renderInvitationCard } from '../components/invitation-card';
import { renderInvitationLayout } from '../components/invitation-layout';
import { renderNotice } from '../components/notice';
import { renderReplyForm } from '../components/reply-form';
import type { FormState } from '../form-state';
import type { PageContext } from '../page-context';
import { getReplyStatus } from '../reply-status';

function renderDeliveredNotice({ invitation, errors, texts }: FormState): SafeHtml | null {
  if (getReplyStatus(invitation) !== 'delivered' || errors.length > 0) return null;
  return renderNotice({
    tone: 'success',
    heading: texts.reply.delivered,
    details: html`<p>${texts.reply.deliveredHint}</p>`,
  });
}

export function renderFormPage(context: PageContext, form: FormState): SafeHtml {
  const { invitation } = form;
  return renderInvitationLayout(context, {
    invitation,
    hasForm: true,
    hasUnsavedSubmission: form.errors.length > 0,
    sections: [
      renderErrorSummary(form),
      renderInvitationCard(context.language, invitation),
      renderCoupleMessage(invitation.event),
      renderDeliveredNotice(form),
      renderReplyForm(context, form),
    ],
  });
}
