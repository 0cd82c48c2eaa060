import {
  revalidateLogic,
  useForm,
  useStore,
  type ReactFormExtendedApi,
} from '@tanstack/react-form';
import { useState } from 'react';
import { useAction, type Action } from './use-action';
import { useDiscardGuard } from './use-discard-guard';

/** A form whose ten form-level validators are unset: its fields validate themselves. */
// prettier-ignore
type Form<Values> = ReactFormExtendedApi<Values, undefined, undefined, undefined, undefined,
  undefined, undefined, undefined, undefined, undefined, undefined, unknown>;

export interface EditorForm<Values> {
  form: Form<Values>;
  submitAction: Action;
  /** Call it before leaving the screen after a save or a deletion. */
  disableDiscardGuard: () => void;
}

/** The form of an editor screen. Its `onDynamic` validators run on submit, then on each change. */
export function useEditorForm<Values>(
  getInitialValues: () => Values,
  saveValues: (values: Values, initialValues: Values) => Promise<void>,
): EditorForm<Values> {
  // Read once, so that a sync during editing does not reset the fields.
  const [initialValues] = useState(getInitialValues);
  const form: Form<Values> = useForm({
    defaultValues: initialValues,
    validationLogic: revalidateLogic(),
    canSubmitWhenInvalid: true,
    onSubmit: ({ value }) => saveValues(value, initialValues),
  });
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const disableDiscardGuard = useDiscardGuard(hasChanges);
  const submitAction = useAction('Your changes weren’t saved', () => form.handleSubmit());
  return { form, submitAction, disableDiscardGuard };
}
