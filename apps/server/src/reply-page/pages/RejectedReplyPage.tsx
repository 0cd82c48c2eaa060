/** @jsxRuntime automatic @jsxImportSource preact */
import type { Attendee } from '@rsvp/contract';
import type { VNode } from 'preact';
import { InvitationCard } from '../components/InvitationCard';
import { InvitationLayout } from '../components/InvitationLayout';
import { Notice } from '../components/Notice';
import { AttendeeRows, ReplySummary } from '../components/ReplySummary';
import { SavedReply } from '../components/SavedReply';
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
export function RejectedReplyPage({
  context,
  form,
}: {
  context: PageContext;
  form: FormState;
}): VNode {
  const { draft, invitation, texts } = form;
  return (
    <InvitationLayout context={context} invitation={invitation} hasUnsavedSubmission>
      <InvitationCard language={context.language} invitation={invitation} />
      <Notice tone="error" heading={texts.reply.rejected} autofocus>
        <p>{texts.reply.rejectedHint}</p>
      </Notice>
      <ReplySummary texts={texts} reply={draft}>
        <AttendeeRows texts={texts} invitation={invitation} attendees={getDraftAttendees(form)} />
      </ReplySummary>
      {invitation.reply !== null && <h2>{texts.reply.savedHeading}</h2>}
      <SavedReply texts={texts} invitation={invitation} />
    </InvitationLayout>
  );
}
