import { html, type SafeHtml } from '@remix-run/html-template';
import { findFieldError, type FormState } from '../form-state';
import { renderAttribute } from './attributes';
import { renderDescribedBy, renderFieldError } from './field-error';

interface TextField {
  fieldName: string;
  label: string;
  hint?: string;
  value: string;
  multiline?: boolean;
}

/** An optional field. It has no `maxlength`, which would truncate pasted text without a message. */
export function renderTextField(form: FormState, field: TextField): SafeHtml {
  const { fieldName, label, hint, value } = field;
  const error = findFieldError(form, fieldName);
  const hintId = hint && `${fieldName}-hint`;
  const describedBy = renderDescribedBy(hintId, error);
  const invalid = renderAttribute('aria-invalid', error && 'true');
  const attributes = html`id="${fieldName}" name="${fieldName}" ${describedBy} ${invalid}`;
  const control = field.multiline
    ? html`<textarea class="text-input" dir="auto" ${attributes}>${value}</textarea>`
    : html`<input class="text-input" dir="auto" ${attributes} value="${value}" />`;
  return html`<div class="field">
    <label class="field-label" for="${fieldName}">
      ${label} <span class="footnote">${form.texts.form.optional}</span>
    </label>
    ${hint && html`<p id="${hintId}" class="footnote">${hint}</p>`}
    ${renderFieldError(error)}${control}
  </div>`;
}
