import { html, type SafeHtml } from '@remix-run/html-template';
import type { Invitation } from '../../database/invitations';
import { renderCoupleMessage } from '../components/couple-message';
import { renderIcon } from '../components/icon';
import { renderInvitationCard } from '../components/invitation-card';
import { renderInvitationLayout } from '../components/invitation-layout';
import { renderNotice } from '../components/notice';
import { renderSavedReply } from '../components/reply-summary';
import type { PageContext } from '../page-context';
import { getCalendarUrl, getEditUrl } from '../page-urls';
import { getReplyStatus } from '../reply-status';

function renderReplyNotice(context: PageContext, invitation: Invitation): SafeHtml {
  const texts = context.texts.reply;
  if (invitation.event.listOpen) {
    return renderNotice({ tone: 'success', heading: texts.saved, autofocus: true });
  }

  const replyStatus = getReplyStatus(invitation);
  const isDelivered = replyStatus === 'delivered';
  const hint = replyStatus === 'awaiting' ? texts.closedWithoutReplyHint : texts.closedHint;
  return renderNotice({
    tone: isDelivered ? 'success' : 'neutral',
    heading: isDelivered ? texts.delivered : texts.closed,
    details: html`<p>${hint}</p>`,
  });
}

function renderCalendarLink(context: PageContext, { reply }: Invitation): SafeHtml | null {
  if (reply?.attending === false) return null;
  const className = reply === null ? 'button secondary' : 'button';
  const label = [renderIcon('calendar-plus'), context.texts.reply.addToCalendar];
  return html`<a class="${className}" href="${getCalendarUrl(context)}">${label}</a>`;
}

function renderEditLink(context: PageContext, { event }: Invitation): SafeHtml | null {
  if (!event.listOpen) return null;
  const label = context.texts.reply.change;
  return html`<a class="button secondary" href="${getEditUrl(context)}">${label}</a>`;
}

/** The invitation without a form: its reply is saved, or its list is closed. */
export function renderSummaryPage(context: PageContext, invitation: Invitation): SafeHtml {
  const links = [renderCalendarLink(context, invitation), renderEditLink(context, invitation)];
  return renderInvitationLayout(context, {
    invitation,
    sections: [
      renderInvitationCard(context.language, invitation),
      renderReplyNotice(context, invitation),
      renderSavedReply(context.texts, invitation),
      html`<div class="actions">${links}</div>`,
      renderCoupleMessage(invitation.event),
    ],
  });
}
