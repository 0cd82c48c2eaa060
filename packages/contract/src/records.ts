import { z } from 'zod';
import {
  calendarDateSchema,
  counterSchema,
  createLineSchema,
  createMultilineSchema,
  hasUniqueIds,
  idSchema,
  tokenSchema,
} from './field-schemas';
import { LIMITS } from './limits';

const mealSchema = z.object({
  id: idSchema,
  label: createLineSchema(LIMITS.mealLabelLength).min(1),
  hidden: z.boolean(),
});
export type Meal = z.infer<typeof mealSchema>;

/** What the couple edits and guests see. */
export const eventDetailsSchema = z.object({
  name: createLineSchema(LIMITS.eventNameLength).min(1),
  date: calendarDateSchema,
  listOpen: z.boolean(),
  meals: z
    .array(mealSchema)
    .min(1)
    .max(LIMITS.mealCount)
    .refine(hasUniqueIds, 'must have unique ids')
    .refine(
      (meals) => meals.some((meal) => !meal.hidden),
      'must include a meal that is not hidden',
    ),
  venue: createLineSchema(LIMITS.venueLength).optional(),
  replyByDate: calendarDateSchema.optional(),
  replyPageMessage: createMultilineSchema(LIMITS.replyPageMessageLength).optional(),
});
export type EventDetails = z.infer<typeof eventDetailsSchema>;

export const eventSchema = eventDetailsSchema.extend({ version: counterSchema });
export type VersionedEvent = z.infer<typeof eventSchema>;

/** The server keeps an omitted meal that a reply uses, so `meals` can exceed `LIMITS.mealCount`. */
export const storedEventSchema = eventSchema.extend({ meals: z.array(mealSchema).min(1) });

export const guestSchema = z.object({
  id: idSchema,
  name: createLineSchema(LIMITS.guestNameLength).min(1),
});
export type Guest = z.infer<typeof guestSchema>;

export const householdDetailsSchema = z.object({
  label: createLineSchema(LIMITS.householdLabelLength).min(1),
  guests: z
    .array(guestSchema)
    .min(1)
    .max(LIMITS.guestCount)
    .refine(hasUniqueIds, 'must have unique ids'),
  maxParty: z.int().min(1).max(LIMITS.maxParty),
});
export type HouseholdDetails = z.infer<typeof householdDetailsSchema>;

export const inviteSchema = householdDetailsSchema.extend({
  householdId: idSchema,
  version: counterSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

const attendeeSchema = z.object({
  /** Null for a plus-one. */
  guestId: idSchema.nullable(),
  /** A snapshot for an invited guest. Null for a plus-one who gave no name. */
  name: z.string().nullable(),
  mealId: idSchema,
});
export type Attendee = z.infer<typeof attendeeSchema>;

/** What a household answered. A declined reply has no attendees and no dietary text. */
export const replyContentSchema = z.object({
  attending: z.boolean(),
  attendees: z.array(attendeeSchema),
  dietary: z.string(),
  note: z.string(),
});
export type ReplyContent = z.infer<typeof replyContentSchema>;

export const replySchema = replyContentSchema.extend({
  token: tokenSchema,
  householdId: idSchema,
  count: counterSchema,
  meals: z.array(idSchema),
  updatedAt: z.iso.datetime(),
  serverRevision: counterSchema,
});
export type Reply = z.infer<typeof replySchema>;
