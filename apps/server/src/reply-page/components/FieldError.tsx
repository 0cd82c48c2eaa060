/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import type { FormError } from '../form-errors';

/** Returns the `aria-describedby` value of a field: the ids of its hint and its error. */
export function getDescriptionIds(
  hintId: string | undefined,
  error: FormError | undefined,
): string | undefined {
  if (error === undefined) return hintId;
  return `${hintId ?? ''} ${error.fieldName}-error`.trim();
}

export function FieldError({ error }: { error: FormError }): VNode {
  return (
    <p id={`${error.fieldName}-error`} class="field-error">
      {error.message}
    </p>
  );
}
