import type { Attendee, Guest, Meal, ReplyContent } from './records';

/** A reply as it stands in a form, on the guest's page or in the couple's app. */
export interface ReplyDraft {
  attending: boolean | null;
  /** The keys of the ticked attendee slots. */
  attendeeKeys: string[];
  mealIdByKey: Record<string, string | undefined>;
  plusOneNameByKey: Record<string, string | undefined>;
  dietary: string;
  note: string;
}

/** What a reply is validated against. */
export interface ReplyContext {
  guests: readonly Guest[];
  maxParty: number;
  meals: readonly Meal[];
  previousReply: ReplyContent | null;
}

/** One person who can be ticked in a reply form. */
export interface AttendeeSlot {
  /** The guest's id, or `plus-one-N` counted from 1. */
  key: string;
  /** Null for a plus-one. */
  guest: Guest | null;
  /** This person's entry in `ReplyContext.previousReply`. */
  previousAttendee: Attendee | undefined;
  /** The visible meals, and the hidden meal that this person already has. */
  selectableMeals: Meal[];
}

/** Returns the invited guests in order, then one slot for each allowed plus-one. */
export function getAttendeeSlots(context: ReplyContext): AttendeeSlot[] {
  const previousAttendees = context.previousReply?.attendees ?? [];
  const previousPlusOnes = previousAttendees.filter((attendee) => attendee.guestId === null);

  function createSlot(key: string, guest: Guest | null, previousAttendee?: Attendee): AttendeeSlot {
    const selectableMeals = context.meals.filter(
      (meal) => !meal.hidden || meal.id === previousAttendee?.mealId,
    );
    return { key, guest, previousAttendee, selectableMeals };
  }

  const slots = context.guests.map((guest) => {
    const previousAttendee = previousAttendees.find((attendee) => attendee.guestId === guest.id);
    return createSlot(guest.id, guest, previousAttendee);
  });
  for (let index = 0; index < context.maxParty - context.guests.length; index += 1) {
    slots.push(createSlot(`plus-one-${index + 1}`, null, previousPlusOnes[index]));
  }
  return slots;
}

function getInitiallyTickedSlots(slots: AttendeeSlot[], context: ReplyContext): AttendeeSlot[] {
  const previousSlots = slots.filter((slot) => slot.previousAttendee !== undefined);
  if (previousSlots.length > 0) return previousSlots;
  if (context.guests.length > context.maxParty) return [];
  return slots.filter((slot) => slot.guest !== null);
}

function getInitialMealId({ previousAttendee, selectableMeals }: AttendeeSlot): string | undefined {
  if (previousAttendee !== undefined) return previousAttendee.mealId;
  return selectableMeals.length === 1 ? selectableMeals[0]?.id : undefined;
}

/** Returns the initial values of a reply form: `context.previousReply`, or the defaults. */
export function createReplyDraft(context: ReplyContext): ReplyDraft {
  const slots = getAttendeeSlots(context);
  const plusOneSlots = slots.filter((slot) => slot.guest === null);
  return {
    attending: context.previousReply?.attending ?? null,
    attendeeKeys: getInitiallyTickedSlots(slots, context).map((slot) => slot.key),
    mealIdByKey: Object.fromEntries(slots.map((slot) => [slot.key, getInitialMealId(slot)])),
    plusOneNameByKey: Object.fromEntries(
      plusOneSlots.map((slot) => [slot.key, slot.previousAttendee?.name ?? '']),
    ),
    dietary: context.previousReply?.dietary ?? '',
    note: context.previousReply?.note ?? '',
  };
}

/** Returns the guest's current name while they are in `guests`, else the name in the reply. */
export function getAttendeeName(attendee: Attendee, guests: readonly Guest[]): string | null {
  return guests.find((guest) => guest.id === attendee.guestId)?.name ?? attendee.name;
}
