import {
  revalidateLogic,
  useForm,
  useStore,
  type ReactFormExtendedApi,
} from '@tanstack/react-form';
import { useState } from 'react';
import { useServices } from '../../services/services-context';
import { closeScreen } from '../navigation/navigation';
import { useAction, type Action } from './use-action';
import { useDiscardGuard } from './use-discard-guard';

/** A form whose ten form-level validators are unset: its fields validate themselves. */
// prettier-ignore
type Form<Values> = ReactFormExtendedApi<Values, undefined, undefined, undefined, undefined,
  undefined, undefined, undefined, undefined, undefined, undefined, unknown>;

export interface EditorForm<Values> {
  form: Form<Values>;
  submitAction: Action;
  /** Call it before leaving the screen other than by saving. */
  disableDiscardGuard: () => void;
}

export interface EditorFormOptions<Values> {
  /** Called once, so that a sync during editing does not reset the fields. */
  getInitialValues: () => Values;
  /** Receives valid values. Resolves to false if they were not saved and the form stays open. */
  saveValues: (values: Values, initialValues: Values) => Promise<boolean>;
  /** Closes the screen by default. */
  onSaved?: (values: Values, initialValues: Values) => void | Promise<void>;
}

/** The form of an editor screen. Its `onDynamic` validators run on submit, then on each change. */
export function useEditorForm<Values>({
  getInitialValues,
  saveValues,
  onSaved = closeScreen,
}: EditorFormOptions<Values>): EditorForm<Values> {
  const { haptics } = useServices();
  const [initialValues] = useState(getInitialValues);
  const form: Form<Values> = useForm({
    defaultValues: initialValues,
    validationLogic: revalidateLogic(),
    canSubmitWhenInvalid: true,
  });
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const disableDiscardGuard = useDiscardGuard(hasChanges);

  const submitAction = useAction('Your changes weren’t saved', async () => {
    await form.handleSubmit();
    const { isValid, values } = form.state;
    if (!isValid || !(await saveValues(values, initialValues))) return;
    haptics.notifySuccess();
    disableDiscardGuard();
    await onSaved(values, initialValues);
  });
  return { form, submitAction, disableDiscardGuard };
}
