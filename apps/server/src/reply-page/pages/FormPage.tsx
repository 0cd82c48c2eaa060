/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import { CoupleMessage } from '../components/CoupleMessage';
import { ErrorSummary } from '../components/ErrorSummary';
import { InvitationCard } from '../components/InvitationCard';
import { InvitationLayout } from '../components/InvitationLayout';
import { Notice } from '../components/Notice';
import { ReplyForm } from '../components/ReplyForm';
import type { FormState } from '../form-state';
import type { PageContext } from '../page-context';
import { getReplyStatus } from '../reply-status';

export function FormPage({ context, form }: { context: PageContext; form: FormState }): VNode {
  const { invitation, texts } = form;
  const hasErrors = form.errors.length > 0;
  return (
    <InvitationLayout
      context={context}
      invitation={invitation}
      hasForm
      hasUnsavedSubmission={hasErrors}
    >
      {hasErrors && <ErrorSummary form={form} />}
      <InvitationCard language={context.language} invitation={invitation} />
      <CoupleMessage event={invitation.event} />
      {getReplyStatus(invitation) === 'delivered' && !hasErrors && (
        <Notice tone="success" heading={texts.reply.delivered}>
          <p>{texts.reply.deliveredHint}</p>
        </Notice>
      )}
      <ReplyForm context={context} form={form} />
    </InvitationLayout>
  );
}
