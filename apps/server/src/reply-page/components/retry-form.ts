import { html, type SafeHtml } from '@remix-run/html-template';
import { getFieldValues, parseReplyDraft, type FormFields } from '../form-fields';
import type { PageContext } from '../page-context';
import { getInvitationUrl } from '../page-urls';
import { renderNotice } from './notice';
import { renderReplySummary } from './reply-summary';

/** Submits `fields` again. It renders without the invitation, which may be unreadable. */
export function renderRetryForm(context: PageContext, fields: FormFields): SafeHtml {
  const { draftKept, retry } = context.texts.failures;
  const hiddenInputs = Object.keys(fields).flatMap((name) =>
    getFieldValues(fields, name).map(
      (value) => html`<input type="hidden" name="${name}" value="${value}" />`,
    ),
  );
  const notice = renderNotice({
    tone: 'warning',
    heading: draftKept.heading,
    details: html`<p>${draftKept.hint}</p>`,
  });
  return html`<form class="stack" method="post" action="${getInvitationUrl(context)}">
    ${hiddenInputs}${notice}
    <button class="button" type="submit">${retry}</button>
    ${renderReplySummary(context.texts, parseReplyDraft(fields))}
  </form>`;
}
