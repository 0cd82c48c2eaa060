import { html, type SafeHtml } from '@remix-run/html-template';
import type { FormState } from '../form-state';
import { getGrammaticalNumber } from '../localization/language';
import type { PageContext } from '../page-context';
import { getInvitationUrl, REPLY_FORM_ID } from '../page-urls';
import { renderAttendeeFields } from './attendee-fields';
import { renderQuestion } from './question';
import { renderTextField } from './text-field';

function renderAttendingOptions({ draft, texts }: FormState): SafeHtml {
  const yesChecked = draft.attending === true ? 'checked' : null;
  const noChecked = draft.attending === false ? 'checked' : null;
  return html`<label class="choice option">
      <input type="radio" id="attending" name="attending" value="yes" ${yesChecked} />
      ${texts.form.yes}
    </label>
    <label class="choice option">
      <input type="radio" name="attending" value="no" ${noChecked} />
      ${texts.form.no}
    </label>`;
}

function renderActions(context: PageContext, { invitation }: FormState): SafeHtml {
  const texts = context.texts.form;
  if (invitation.reply === null) {
    return html`<button class="button" type="submit">${texts.submit}</button>`;
  }
  return html`<button class="button" type="submit">${texts.submitChanges}</button>
    <a class="button secondary" href="${getInvitationUrl(context)}">${texts.cancelChanges}</a>`;
}

export function renderReplyForm(context: PageContext, form: FormState): SafeHtml {
  const { event, guests } = form.invitation;
  const texts = context.texts.form;
  const attendingQuestion = renderQuestion(form, {
    fieldName: 'attending',
    heading: texts.attendingQuestion[getGrammaticalNumber(guests)],
    hint: event.replyByDate && texts.formatReplyBy(context.language.formatDate(event.replyByDate)),
    controls: renderAttendingOptions(form),
  });
  const dietaryField = renderTextField(form, {
    fieldName: 'dietary',
    label: texts.dietary,
    hint: texts.dietaryHint,
    value: form.draft.dietary,
    multiline: true,
  });
  const noteField = renderTextField(form, {
    fieldName: 'note',
    label: texts.note,
    value: form.draft.note,
    multiline: true,
  });
  const invitationUrl = getInvitationUrl(context);
  return html`<form id="${REPLY_FORM_ID}" class="stack" method="post" action="${invitationUrl}">
    ${attendingQuestion}
    <div class="stack attending-details">${renderAttendeeFields(form)}${dietaryField}</div>
    ${noteField}
    <div class="actions">${renderActions(context, form)}</div>
  </form>`;
}
