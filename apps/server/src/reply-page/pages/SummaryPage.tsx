/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import type { Invitation } from '../../database/invitations';
import { CoupleMessage } from '../components/CoupleMessage';
import { Icon } from '../components/Icon';
import { InvitationCard } from '../components/InvitationCard';
import { InvitationLayout } from '../components/InvitationLayout';
import { Notice } from '../components/Notice';
import { SavedReply } from '../components/SavedReply';
import type { PageContext } from '../page-context';
import { getCalendarUrl, getEditUrl } from '../page-urls';
import { getReplyStatus } from '../reply-status';

interface SummaryPageProps {
  context: PageContext;
  invitation: Invitation;
}

function ReplyNotice({ context, invitation }: SummaryPageProps): VNode {
  const texts = context.texts.reply;
  if (invitation.event.listOpen) return <Notice tone="success" heading={texts.saved} autofocus />;

  const replyStatus = getReplyStatus(invitation);
  const isDelivered = replyStatus === 'delivered';
  return (
    <Notice
      tone={isDelivered ? 'success' : 'neutral'}
      heading={isDelivered ? texts.delivered : texts.closed}
    >
      <p>{replyStatus === 'awaiting' ? texts.closedWithoutReplyHint : texts.closedHint}</p>
    </Notice>
  );
}

/** The invitation without a form: its reply is saved, or its list is closed. */
export function SummaryPage({ context, invitation }: SummaryPageProps): VNode {
  const { language, texts } = context;
  const hasDeclined = invitation.reply?.attending === false;
  return (
    <InvitationLayout context={context} invitation={invitation}>
      <InvitationCard language={language} invitation={invitation} />
      <ReplyNotice context={context} invitation={invitation} />
      <SavedReply texts={texts} invitation={invitation} />
      <div class="actions">
        {!hasDeclined && (
          <a
            class={invitation.reply === null ? 'button secondary' : 'button'}
            href={getCalendarUrl(context)}
          >
            <Icon name="calendar-plus" />
            {texts.reply.addToCalendar}
          </a>
        )}
        {invitation.event.listOpen && (
          <a class="button secondary" href={getEditUrl(context)}>
            {texts.reply.change}
          </a>
        )}
      </div>
      <CoupleMessage event={invitation.event} />
    </InvitationLayout>
  );
}
