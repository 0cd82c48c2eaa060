/** @jsxRuntime automatic @jsxImportSource preact */
import type { AttendeeSlot } from '@rsvp/contract';
import type { VNode } from 'preact';
import { getSlotLabel } from '../form-errors';
import { MEAL_FIELD_PREFIX, NAME_FIELD_PREFIX } from '../form-fields';
import { findFieldError, type FormState } from '../form-state';
import { getGrammaticalNumber } from '../localization/language';
import { FieldError, getDescriptionIds } from './FieldError';
import { MealOptions } from './MealOptions';
import { TextField } from './TextField';

interface PersonCardProps {
  form: FormState;
  slot: AttendeeSlot;
  slotIndex: number;
}

function getPlusOneLabel({ invitation, texts }: FormState, slotIndex: number): string {
  if (slotIndex > invitation.guests.length) return texts.form.nextPlusOne;
  return texts.form.firstPlusOne[getGrammaticalNumber(invitation.guests)];
}

export function PersonCard({ form, slot, slotIndex }: PersonCardProps): VNode {
  const { draft, slots, texts } = form;
  const mealError = findFieldError(form, MEAL_FIELD_PREFIX + slot.key);
  return (
    <div class={slot.guest === null ? 'card person plus-one' : 'card person'}>
      <label class="choice">
        <input
          type="checkbox"
          id={slotIndex === 0 ? 'attendee' : undefined}
          name="attendee"
          value={slot.key}
          checked={draft.attendeeKeys.includes(slot.key)}
        />
        <bdi>{slot.guest?.name ?? getPlusOneLabel(form, slotIndex)}</bdi>
      </label>
      <div class="person-details">
        {slot.guest === null && (
          <TextField
            form={form}
            fieldName={NAME_FIELD_PREFIX + slot.key}
            label={texts.form.plusOneName}
            value={draft.plusOneNameByKey[slot.key] ?? ''}
          />
        )}
        <fieldset
          aria-label={`${texts.form.meal}: ${getSlotLabel(slots, slot.key, texts)}`}
          aria-describedby={getDescriptionIds(undefined, mealError)}
        >
          {mealError && <FieldError error={mealError} />}
          <MealOptions form={form} slot={slot} />
        </fieldset>
      </div>
    </div>
  );
}
