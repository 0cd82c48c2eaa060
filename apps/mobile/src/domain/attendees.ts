import { getAttendeeName, type Guest, type Meal } from '@rsvp/contract';
import { getEffectiveReply, type Household } from './household';

/** An attendee of the effective reply, with current names in place of ids. */
export interface NamedAttendee {
  /** Null for a plus-one. */
  guestId: string | null;
  /** Null for a plus-one who gave no name. */
  name: string | null;
  meal: Meal;
}

// A reply can arrive for a meal that was deleted on the phone; the next event push restores it.
export function findMeal(meals: readonly Meal[], mealId: string): Meal {
  const meal = meals.find((candidate) => candidate.id === mealId);
  return meal ?? { id: mealId, label: 'Removed meal', hidden: true };
}

export function getNamedAttendees(household: Household, meals: readonly Meal[]): NamedAttendee[] {
  const attendees = getEffectiveReply(household)?.attendees ?? [];
  return attendees.map((attendee) => ({
    guestId: attendee.guestId,
    name: getAttendeeName(attendee, household.guests),
    meal: findMeal(meals, attendee.mealId),
  }));
}

/** Returns the invited guests who are not attendees: all of them unless the household confirmed. */
export function getNonAttendingGuests(household: Household): Guest[] {
  const attendees = getEffectiveReply(household)?.attendees ?? [];
  return household.guests.filter(
    (guest) => !attendees.some((attendee) => attendee.guestId === guest.id),
  );
}

/** Returns the name to show in lists, where a plus-one may have none. */
export function getDisplayName(attendee: NamedAttendee): string {
  return attendee.name ?? 'Plus-one';
}
