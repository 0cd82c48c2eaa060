/** @jsxRuntime automatic @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import type { FormError } from '../form-errors';
import { FieldError, getDescriptionIds } from './FieldError';

interface QuestionProps {
  fieldName: string;
  heading: string;
  hint?: string;
  error: FormError | undefined;
  children: ComponentChildren;
}

/** A group of controls under a heading. */
export function Question({ fieldName, heading, hint, error, children }: QuestionProps): VNode {
  const hintId = hint && `${fieldName}-hint`;
  return (
    <fieldset aria-describedby={getDescriptionIds(hintId, error)}>
      <legend>
        <h2>{heading}</h2>
      </legend>
      {hint && (
        <p id={hintId} class="hint">
          {hint}
        </p>
      )}
      {error && <FieldError error={error} />}
      {children}
    </fieldset>
  );
}
