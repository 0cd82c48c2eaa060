import type { ReactElement } from 'react';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export function TextField({
  label,
  isOptional,
  labelAccessory,
  hint,
  error,
  ...inputProps
}: FieldProps & InputProps): ReactElement {
  return (
    <Field {...{ label, isOptional, labelAccessory, hint, error }}>
      <Input aria-label={label} isInvalid={error !== undefined} {...inputProps} />
    </Field>
  );
}
