import type { Household } from './household';

/** Covers every stored reply: a guest reply counts again when the entered one is removed. */
export function getUsedMealIds(households: readonly Household[]): Set<string> {
  const mealIds = new Set<string>();
  for (const { guestReply, enteredReply } of households) {
    for (const attendee of guestReply?.attendees ?? []) mealIds.add(attendee.mealId);
    for (const attendee of enteredReply?.attendees ?? []) mealIds.add(attendee.mealId);
  }
  return mealIds;
}
