/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import { findFieldError, type FormState } from '../form-state';
import { getGrammaticalNumber } from '../localization/language';
import type { PageContext } from '../page-context';
import { getInvitationUrl, REPLY_FORM_ID } from '../page-urls';
import { AttendeeFields } from './AttendeeFields';
import { Question } from './Question';
import { TextField } from './TextField';

export function ReplyForm({ context, form }: { context: PageContext; form: FormState }): VNode {
  const { draft, invitation } = form;
  const { replyByDate } = invitation.event;
  const texts = context.texts.form;
  const invitationUrl = getInvitationUrl(context);
  return (
    <form id={REPLY_FORM_ID} class="stack" method="post" action={invitationUrl}>
      <Question
        fieldName="attending"
        heading={texts.attendingQuestion[getGrammaticalNumber(invitation.guests)]}
        hint={replyByDate && texts.formatReplyBy(context.language.formatDate(replyByDate))}
        error={findFieldError(form, 'attending')}
      >
        <label class="choice option">
          <input
            type="radio"
            id="attending"
            name="attending"
            value="yes"
            checked={draft.attending === true}
          />
          {texts.yes}
        </label>
        <label class="choice option">
          <input type="radio" name="attending" value="no" checked={draft.attending === false} />
          {texts.no}
        </label>
      </Question>
      <div class="stack attending-details">
        <AttendeeFields form={form} />
        <TextField
          form={form}
          fieldName="dietary"
          label={texts.dietary}
          hint={texts.dietaryHint}
          value={draft.dietary}
          multiline
        />
      </div>
      <TextField form={form} fieldName="note" label={texts.note} value={draft.note} multiline />
      <div class="actions">
        <button class="button" type="submit">
          {invitation.reply === null ? texts.submit : texts.submitChanges}
        </button>
        {invitation.reply !== null && (
          <a class="button secondary" href={invitationUrl}>
            {texts.cancelChanges}
          </a>
        )}
      </div>
    </form>
  );
}
