/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import { findFieldError, type FormState } from '../form-state';
import { FieldError, getDescriptionIds } from './FieldError';

interface TextFieldProps {
  form: FormState;
  fieldName: string;
  label: string;
  hint?: string;
  value: string;
  multiline?: boolean;
}

/** An optional field. It has no `maxlength`, which would truncate pasted text without a message. */
export function TextField({
  form,
  fieldName,
  label,
  hint,
  value,
  multiline,
}: TextFieldProps): VNode {
  const error = findFieldError(form, fieldName);
  const hintId = hint && `${fieldName}-hint`;
  const Control = multiline ? 'textarea' : 'input';
  return (
    <div class="field">
      <label class="field-label" for={fieldName}>
        {label} <span class="footnote">{form.texts.form.optional}</span>
      </label>
      {hint && (
        <p id={hintId} class="footnote">
          {hint}
        </p>
      )}
      {error && <FieldError error={error} />}
      <Control
        class="text-input"
        id={fieldName}
        name={fieldName}
        dir="auto"
        aria-describedby={getDescriptionIds(hintId, error)}
        aria-invalid={error && 'true'}
        value={value}
      />
    </div>
  );
}
