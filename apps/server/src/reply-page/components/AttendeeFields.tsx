/** @jsxRuntime automatic @jsxImportSource preact */
import type { AttendeeSlot } from '@rsvp/contract';
import type { VNode } from 'preact';
import { MEAL_FIELD_PREFIX } from '../form-fields';
import { findFieldError, type FormState } from '../form-state';
import { FieldError } from './FieldError';
import { MealOptions } from './MealOptions';
import { PersonCard } from './PersonCard';
import { Question } from './Question';

function SingleGuestFields({ form, slot }: { form: FormState; slot: AttendeeSlot }): VNode {
  const attendeeError = findFieldError(form, 'attendee');
  const mealFieldName = MEAL_FIELD_PREFIX + slot.key;
  return (
    <div id="attendee">
      {attendeeError && <FieldError error={attendeeError} />}
      <input type="hidden" name="attendee" value={slot.key} />
      <Question
        fieldName={mealFieldName}
        heading={form.texts.form.mealQuestion}
        error={findFieldError(form, mealFieldName)}
      >
        <MealOptions form={form} slot={slot} />
      </Question>
    </div>
  );
}

/** Asks who is coming and what each person eats. The stylesheet fills in the count. */
export function AttendeeFields({ form }: { form: FormState }): VNode {
  const { invitation, slots, texts } = form;
  const [firstSlot] = slots;
  if (firstSlot !== undefined && slots.length === 1)
    return <SingleGuestFields form={form} slot={firstSlot} />;

  const { guests, maxParty } = invitation;
  return (
    <>
      <Question
        fieldName="attendee"
        heading={texts.form.attendeesQuestion}
        hint={
          guests.length > maxParty
            ? texts.form.formatPartyLimit(maxParty)
            : texts.form.attendeesHint
        }
        error={findFieldError(form, 'attendee')}
      >
        {slots.map((slot, slotIndex) => (
          <PersonCard key={slot.key} form={form} slot={slot} slotIndex={slotIndex} />
        ))}
      </Question>
      <p class="attendee-count">{texts.form.attendeeCount}</p>
    </>
  );
}
