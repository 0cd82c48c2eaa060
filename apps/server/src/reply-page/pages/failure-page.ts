import { html, type SafeHtml } from '@remix-run/html-template';
import type { IconName } from '../assets/images';
import { renderDocument } from '../components/document';
import { renderLanguageLinks } from '../components/language-links';
import { renderRetryForm } from '../components/retry-form';
import { renderStatusHeader } from '../components/status-header';
import type { FormFields } from '../form-fields';
import type { PageContext } from '../page-context';
import { getInvitationUrl } from '../page-urls';

const ICON_BY_FAILURE = {
  invalidLink: 'unlink',
  invalidRequest: 'circle-alert',
  bodyTooLarge: 'pen-line',
  rateLimited: 'hourglass',
  unavailable: 'cloud-off',
} satisfies Record<string, IconName>;

export type Failure = keyof typeof ICON_BY_FAILURE;

function renderInvitationLink(context: PageContext, failure: Failure): SafeHtml | null {
  // After `bodyTooLarge`, a link would open an empty form. The browser's history still has the text.
  if (failure === 'invalidLink' || failure === 'bodyTooLarge') return null;

  const { failures, navigation } = context.texts;
  const label = failure === 'invalidRequest' ? navigation.backToInvitation : failures.retry;
  return html`<a class="button" href="${getInvitationUrl(context)}">${label}</a>`;
}

/** `submittedFields` are those of a submission that may succeed if it is sent again. */
export function renderFailurePage(
  context: PageContext,
  failure: Failure,
  submittedFields?: FormFields,
): SafeHtml {
  const { heading, hint } = context.texts.failures[failure];
  const header = renderStatusHeader({ icon: ICON_BY_FAILURE[failure], heading, hint });
  const action =
    submittedFields === undefined
      ? renderInvitationLink(context, failure)
      : renderRetryForm(context, submittedFields);
  const hasUnsavedSubmission = submittedFields !== undefined || failure === 'bodyTooLarge';
  const body = html`<main><div class="stack status">${header}${action}</div></main>
    ${hasUnsavedSubmission ? null : html`<footer>${renderLanguageLinks(context)}</footer>`}`;
  return renderDocument(context, { title: heading, body });
}
