import type { Meal } from '@rsvp/contract';

export function formatMealLabel(meal: Meal): string {
  return meal.hidden ? `${meal.label} (hidden)` : meal.label;
}
