import { html, type SafeHtml } from '@remix-run/html-template';
import type { AttendeeSlot } from '@rsvp/contract';
import { MEAL_FIELD_PREFIX } from '../form-fields';
import { findFieldError, type FormState } from '../form-state';
import { renderFieldError } from './field-error';
import { renderMealOptions } from './meal-options';
import { renderPersonCard } from './person-card';
import { renderQuestion } from './question';

function renderSingleGuestFields(form: FormState, slot: AttendeeSlot): SafeHtml {
  const mealQuestion = renderQuestion(form, {
    fieldName: MEAL_FIELD_PREFIX + slot.key,
    heading: form.texts.form.mealQuestion,
    controls: renderMealOptions(form, slot),
  });
  return html`<div id="attendee">
    ${renderFieldError(findFieldError(form, 'attendee'))}
    <input type="hidden" name="attendee" value="${slot.key}" />
    ${mealQuestion}
  </div>`;
}

/** Asks who is coming and what each person eats. The stylesheet fills in the count. */
export function renderAttendeeFields(form: FormState): SafeHtml {
  const [firstSlot] = form.slots;
  if (firstSlot !== undefined && form.slots.length === 1) {
    return renderSingleGuestFields(form, firstSlot);
  }

  const texts = form.texts.form;
  const { guests, maxParty } = form.invitation;
  const attendeeQuestion = renderQuestion(form, {
    fieldName: 'attendee',
    heading: texts.attendeesQuestion,
    hint: guests.length > maxParty ? texts.formatPartyLimit(maxParty) : texts.attendeesHint,
    controls: form.slots.map((slot, slotIndex) => renderPersonCard(form, slot, slotIndex)),
  });
  return html`${attendeeQuestion}
    <p class="attendee-count">${texts.attendeeCount}</p>`;
}
