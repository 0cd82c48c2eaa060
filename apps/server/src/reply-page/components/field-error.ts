import { html, type SafeHtml } from '@remix-run/html-template';
import type { FormError } from '../form-errors';
import { renderAttribute } from './attributes';

/** Returns the `aria-describedby` attribute of a field, with the ids of its hint and its error. */
export function renderDescribedBy(
  hintId: string | undefined,
  error: FormError | undefined,
): SafeHtml | null {
  const ids = error === undefined ? hintId : `${hintId ?? ''} ${error.fieldName}-error`.trim();
  return renderAttribute('aria-describedby', ids);
}

export function renderFieldError(error: FormError | undefined): SafeHtml | null {
  if (error === undefined) return null;
  return html`<p id="${error.fieldName}-error" class="field-error">${error.message}</p>`;
}
