/** @jsxRuntime automatic @jsxImportSource preact */
import type { AttendeeSlot } from '@rsvp/contract';
import type { VNode } from 'preact';
import { MEAL_FIELD_PREFIX } from '../form-fields';
import type { FormState } from '../form-state';

/** A kept hidden meal is not `disabled`, because browsers do not submit disabled controls. */
export function MealOptions({ form, slot }: { form: FormState; slot: AttendeeSlot }): VNode[] {
  const fieldName = MEAL_FIELD_PREFIX + slot.key;
  const selectedMealId = form.draft.mealIdByKey[slot.key];
  return slot.selectableMeals.map((meal, index) => (
    <label key={meal.id} class={meal.hidden ? 'choice option kept-meal' : 'choice option'}>
      <input
        type="radio"
        id={index === 0 ? fieldName : undefined}
        name={fieldName}
        value={meal.id}
        checked={meal.id === selectedMealId}
      />
      <bdi>
        {meal.label}
        {meal.hidden && (
          <span class="footnote" dir="ltr">
            {form.texts.form.keptMeal}
          </span>
        )}
      </bdi>
    </label>
  ));
}
