import { html, type SafeHtml } from '@remix-run/html-template';
import type { AttendeeSlot } from '@rsvp/contract';
import { MEAL_FIELD_PREFIX } from '../form-fields';
import type { FormState } from '../form-state';
import { renderAttribute } from './attributes';

/** A kept hidden meal is not `disabled`, because browsers do not submit disabled controls. */
export function renderMealOptions({ draft, texts }: FormState, slot: AttendeeSlot): SafeHtml[] {
  const fieldName = MEAL_FIELD_PREFIX + slot.key;
  const selectedMealId = draft.mealIdByKey[slot.key];
  return slot.selectableMeals.map((meal, index) => {
    const id = renderAttribute('id', index === 0 ? fieldName : undefined);
    const checked = meal.id === selectedMealId ? 'checked' : null;
    const footnote = meal.hidden
      ? html`<span class="footnote" dir="ltr">${texts.form.keptMeal}</span>`
      : null;
    const input = html`<input
      type="radio"
      name="${fieldName}"
      value="${meal.id}"
      ${id}
      ${checked}
    />`;
    const className = meal.hidden ? 'choice option kept-meal' : 'choice option';
    return html`<label class="${className}">${input}<bdi>${meal.label}${footnote}</bdi></label>`;
  });
}
