import { html, type SafeHtml } from '@remix-run/html-template';
import { findFieldError, type FormState } from '../form-state';
import { renderDescribedBy, renderFieldError } from './field-error';

interface Question {
  fieldName: string;
  heading: string;
  hint?: string;
  controls: SafeHtml | SafeHtml[];
}

/** A group of controls under a heading. */
export function renderQuestion(form: FormState, question: Question): SafeHtml {
  const { fieldName, heading, hint, controls } = question;
  const error = findFieldError(form, fieldName);
  const hintId = hint && `${fieldName}-hint`;
  return html`<fieldset ${renderDescribedBy(hintId, error)}>
    <legend><h2>${heading}</h2></legend>
    ${hint && html`<p id="${hintId}" class="hint">${hint}</p>`}${renderFieldError(error)}${controls}
  </fieldset>`;
}
