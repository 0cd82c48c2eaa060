import { z } from 'zod';
import type { SharedFile } from '../services/sharing';
import { getNamedAttendees } from './attendees';
import type { WeddingEvent } from './event';
import { getConfirmedHouseholds, getDietaryText, type Household } from './household';

const personSchema = z.object({
  name: z.string().optional().describe('Absent for a plus-one who gave no name.'),
  mealLabel: z.string(),
});

const seatingHouseholdSchema = z.object({
  householdId: z.guid().describe('The same in every export of this guest list.'),
  label: z.string(),
  people: z.array(personSchema).min(1).describe('Invited guests in list order, then plus-ones.'),
  dietary: z.string().describe('Allergies and dietary notes. Empty if there are none.'),
});

export const seatingExportSchema = z
  .object({
    format: z.literal('rsvp-seating-1'),
    eventName: z.string(),
    date: z.iso.date().describe('A calendar date without a time zone.'),
    exportedAt: z.iso.datetime(),
    households: z.array(seatingHouseholdSchema).describe('Confirmed households, by householdId.'),
  })
  .meta({ title: 'Seating export' });

type SeatingExport = z.infer<typeof seatingExportSchema>;

export function createSeatingFile(
  event: WeddingEvent,
  households: readonly Household[],
  now: number,
): SharedFile {
  const seatingExport: SeatingExport = {
    format: 'rsvp-seating-1',
    eventName: event.name,
    date: event.date,
    exportedAt: new Date(now).toISOString(),
    households: getConfirmedHouseholds(households)
      .sort((first, second) => (first.id < second.id ? -1 : 1))
      .map((household) => ({
        householdId: household.id,
        label: household.label,
        people: getNamedAttendees(household, event.meals).map(({ name, meal }) => ({
          name: name ?? undefined,
          mealLabel: meal.label,
        })),
        dietary: getDietaryText(household),
      })),
  };
  return {
    fileName: 'seating-export.json',
    mimeType: 'application/json',
    content: JSON.stringify(seatingExport, null, 2),
  };
}
