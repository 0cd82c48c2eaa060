import { html, type SafeHtml } from '@remix-run/html-template';
import type { Attendee } from '@rsvp/contract';
import { renderInvitationCard } from '../components/invitation-card';
import { renderInvitationLayout } from '../components/invitation-layout';
import { renderNotice } from '../components/notice';
import {
  renderAttendeeRows,
  renderReplySummary,
  renderSavedReply,
} from '../components/reply-summary';
import type { FormState } from '../form-state';
import type { PageContext } from '../page-context';

function getDraftAttendees({ draft, slots }: FormState): Attendee[] {
  return slots
    .filter((slot) => draft.attendeeKeys.includes(slot.key))
    .map(({ key, guest }) => ({
      guestId: guest?.id ?? null,
      name: draft.plusOneNameByKey[key] || null,
      mealId: draft.mealIdByKey[key] ?? '',
    }));
}

/** Answers a submission to a closed list. It shows the draft, so the guest can pass it on. */
export function renderRejectedReplyPage(context: PageContext, form: FormState): SafeHtml {
  const { draft, invitation, texts } = form;
  const attendeeRows = renderAttendeeRows(texts, invitation, getDraftAttendees(form));
  return renderInvitationLayout(context, {
    invitation,
    hasUnsavedSubmission: true,
    sections: [
      renderInvitationCard(context.language, invitation),
      renderNotice({
        tone: 'error',
        heading: texts.reply.rejected,
        autofocus: true,
        details: html`<p>${texts.reply.rejectedHint}</p>`,
      }),
      renderReplySummary(texts, draft, attendeeRows),
      invitation.reply && html`<h2>${texts.reply.savedHeading}</h2>`,
      renderSavedReply(texts, invitation),
    ],
  });
}
