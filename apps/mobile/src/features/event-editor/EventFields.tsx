import { getCalendarDate, getEventDateRange, LIMITS } from '@rsvp/contract';
import { useRef, type ReactElement } from 'react';
import { getUsedMealIds } from '../../domain/meal-usage';
import { getLocalDate } from '../../domain/time-format';
import { DateField } from '../../ui/form/DateField';
import { TextField } from '../../ui/form/TextField';
import type { TextListHandle } from '../../ui/form/TextListField';
import { useHouseholds } from '../session/session-context';
import { getRequiredTextError } from '../shared/text-validation';
import { useCurrentTime } from '../shared/use-current-time';
import { getMealErrors } from './event-form-values';
import { MealsField } from './MealsField';
import type { EventForm } from './use-event-form';

/** The fields that creating and editing an event share. */
export function EventFields({ form }: { form: EventForm }): ReactElement {
  const now = useCurrentTime();
  const usedMealIds = getUsedMealIds(useHouseholds());
  const mealsRef = useRef<TextListHandle>(null);

  return (
    <>
      <form.Field
        name="name"
        validators={{
          onDynamic: ({ value }) =>
            getRequiredTextError(value, LIMITS.eventNameLength, 'Give your event a name'),
        }}
      >
        {(field) => (
          <TextField
            label="Event name"
            placeholder="Nora & Elias, for example"
            value={field.state.value}
            onChangeText={field.handleChange}
            error={field.state.meta.errors[0]}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => mealsRef.current?.focusFirstRow()}
          />
        )}
      </form.Field>
      <form.Field
        name="date"
        validators={{
          onDynamic: ({ value }) => (value === null ? 'Choose the date of your event' : undefined),
        }}
      >
        {(field) => (
          <DateField
            label="Date"
            value={field.state.value}
            defaultDate={getLocalDate(now)}
            range={getEventDateRange(getCalendarDate(now, 'utc'))}
            onChange={field.handleChange}
            error={field.state.meta.errors[0]}
          />
        )}
      </form.Field>
      <form.Field
        name="meals"
        validators={{ onDynamic: ({ value }) => getMealErrors(value, usedMealIds) }}
      >
        {(field) => (
          <MealsField
            ref={mealsRef}
            rows={field.state.value}
            onChange={field.handleChange}
            usedMealIds={usedMealIds}
            errors={field.state.meta.errors[0]}
          />
        )}
      </form.Field>
    </>
  );
}
