import { html, type SafeHtml } from '@remix-run/html-template';
import type { FormError } from '../form-errors';
import type { FormState } from '../form-state';
import { renderNotice } from './notice';

function renderErrorLink({ fieldName, subject, message }: FormError): SafeHtml {
  const prefix = subject && html`<bdi>${subject}</bdi> – `;
  return html`<li><a href="#${fieldName}">${prefix}${message}</a></li>`;
}

export function renderErrorSummary({ errors, texts }: FormState): SafeHtml | null {
  if (errors.length === 0) return null;
  return renderNotice({
    tone: 'error',
    heading: texts.errors.heading,
    autofocus: true,
    details: html`<ul>
      ${errors.map(renderErrorLink)}
    </ul>`,
  });
}
