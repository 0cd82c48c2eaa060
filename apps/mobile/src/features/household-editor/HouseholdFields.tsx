import { LIMITS } from '@rsvp/contract';
import { useStore } from '@tanstack/react-form';
import { useRef, type ReactElement } from 'react';
import { generateId } from '../../domain/identifiers';
import { useServices } from '../../services/services-context';
import { RowGroup } from '../../ui/Card';
import { Stepper } from '../../ui/form/Stepper';
import { TextField } from '../../ui/form/TextField';
import { TextListField, type TextListHandle } from '../../ui/form/TextListField';
import { Row } from '../../ui/Row';
import { getRequiredTextError } from '../shared/text-validation';
import type { EditorForm } from '../shared/use-editor-form';
import {
  describeMaxParty,
  getGuestErrors,
  getMaxParty,
  type HouseholdFormValues,
} from './household-form-values';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

export function HouseholdFields({
  form,
}: Pick<EditorForm<HouseholdFormValues>, 'form'>): ReactElement {
  const { getRandomBytes } = useServices();
  const guestsRef = useRef<TextListHandle>(null);
  const values = useStore(form.store, (state) => state.values);

  return (
    <>
      <form.Field
        name="label"
        validators={{
          onDynamic: ({ value }) =>
            getRequiredTextError(value, LIMITS.householdLabelLength, 'Give this household a name'),
        }}
      >
        {(field) => (
          <TextField
            {...NAME_INPUT_PROPS}
            label="Household name"
            placeholder="The Webers, for example"
            hint="Guests don’t see this name."
            value={field.state.value}
            onChangeText={field.handleChange}
            error={field.state.meta.errors[0]}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => guestsRef.current?.focusFirstRow()}
          />
        )}
      </form.Field>
      <form.Field name="guests" validators={{ onDynamic: ({ value }) => getGuestErrors(value) }}>
        {(field) => (
          <TextListField
            ref={guestsRef}
            label="Invited names"
            rowLabel="Name"
            addLabel="Add a name"
            inputProps={{ ...NAME_INPUT_PROPS, placeholder: 'First and last name' }}
            maxRowCount={LIMITS.guestCount}
            createRow={() => ({ id: generateId(getRandomBytes), text: '' })}
            rows={field.state.value}
            onChange={field.handleChange}
            errors={field.state.meta.errors[0]}
          />
        )}
      </form.Field>
      <form.Field name="maxParty">
        {(field) => (
          <RowGroup>
            <Row
              title="Maximum party size"
              subtitle={describeMaxParty(values)}
              trailing={
                <Stepper
                  valueName="maximum party size"
                  value={getMaxParty(values)}
                  minimum={1}
                  maximum={LIMITS.maxParty}
                  onChange={field.handleChange}
                />
              }
            />
          </RowGroup>
        )}
      </form.Field>
    </>
  );
}
