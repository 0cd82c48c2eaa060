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
function findMeal(meals: readonly Meal[], mealId: string): Meal {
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

export type ReplyConflict = 'exceedsMaxParty' | 'includesRemovedGuest';

/** Returns how the effective reply disagrees with a household that was edited afterwards. */
export function getReplyConflict(household: Household): ReplyConflict | null {
  const attendees = getEffectiveReply(household)?.attendees ?? [];
  const includesRemovedGuest = attendees.some(
    ({ guestId }) => guestId !== null && !household.guests.some((guest) => guest.id === guestId),
  );
  if (includesRemovedGuest) return 'includesRemovedGuest';
  return attendees.length > household.maxParty ? 'exceedsMaxParty' : null;
}
