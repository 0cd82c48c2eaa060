import { html, type SafeHtml } from '@remix-run/html-template';
import type { AttendeeSlot } from '@rsvp/contract';
import { getSlotLabel } from '../form-errors';
import { MEAL_FIELD_PREFIX, NAME_FIELD_PREFIX } from '../form-fields';
import { findFieldError, type FormState } from '../form-state';
import { getGrammaticalNumber } from '../localization/language';
import { renderAttribute } from './attributes';
import { renderDescribedBy, renderFieldError } from './field-error';
import { renderMealOptions } from './meal-options';
import { renderTextField } from './text-field';

function getPlusOneLabel({ invitation, texts }: FormState, slotIndex: number): string {
  if (slotIndex > invitation.guests.length) return texts.form.nextPlusOne;
  return texts.form.firstPlusOne[getGrammaticalNumber(invitation.guests)];
}

function renderPlusOneNameField(form: FormState, slot: AttendeeSlot): SafeHtml {
  return renderTextField(form, {
    fieldName: NAME_FIELD_PREFIX + slot.key,
    label: form.texts.form.plusOneName,
    value: form.draft.plusOneNameByKey[slot.key] ?? '',
  });
}

function renderMealFieldset(form: FormState, slot: AttendeeSlot): SafeHtml {
  const label = `${form.texts.form.meal}: ${getSlotLabel(form.slots, slot.key, form.texts)}`;
  const error = findFieldError(form, MEAL_FIELD_PREFIX + slot.key);
  return html`<fieldset aria-label="${label}" ${renderDescribedBy(undefined, error)}>
    ${renderFieldError(error)}${renderMealOptions(form, slot)}
  </fieldset>`;
}

export function renderPersonCard(form: FormState, slot: AttendeeSlot, slotIndex: number): SafeHtml {
  const id = renderAttribute('id', slotIndex === 0 ? 'attendee' : undefined);
  const checked = form.draft.attendeeKeys.includes(slot.key) ? 'checked' : null;
  const nameField = slot.guest === null ? renderPlusOneNameField(form, slot) : null;
  return html`<div class="card person${slot.guest === null ? ' plus-one' : null}">
    <label class="choice">
      <input type="checkbox" name="attendee" value="${slot.key}" ${id} ${checked} />
      <bdi>${slot.guest?.name ?? getPlusOneLabel(form, slotIndex)}</bdi>
    </label>
    <div class="person-details">${nameField}${renderMealFieldset(form, slot)}</div>
  </div>`;
}
