import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createSeatingFile, seatingExportSchema } from '../../src/domain/seating-export';
import {
  ANNA,
  BEEF,
  buildAttendee,
  buildEvent,
  buildGuestReply,
  buildHousehold,
  DECLINED,
  FISH,
} from '../support/records';

function exportHouseholds(households) {
  return JSON.parse(
    createSeatingFile(buildEvent(), households, Date.parse('2025-08-01T10:00Z')).content,
  );
}

const attendees = [buildAttendee(ANNA, BEEF), { guestId: null, name: null, mealId: FISH.id }];
const HOUSEHOLD = buildHousehold({
  guestReply: buildGuestReply({ attendees, dietary: 'No nuts', note: 'Private' }),
});

test('the file has exactly the documented fields', () => {
  expect(exportHouseholds([HOUSEHOLD])).toStrictEqual({
    format: 'rsvp-seating-1',
    eventName: 'Summer wedding',
    date: '2025-09-13',
    exportedAt: '2025-08-01T10:00:00.000Z',
    households: [
      {
        householdId: HOUSEHOLD.id,
        label: 'The Webers',
        people: [{ name: 'Anna Weber', mealLabel: 'Braised beef' }, { mealLabel: 'Sea bass' }],
        dietary: 'No nuts',
      },
    ],
  });
});

test('the file satisfies its schema', () => {
  expect(seatingExportSchema.safeParse(exportHouseholds([HOUSEHOLD])).error).toBeUndefined();
});

test('only confirmed households are exported', () => {
  const households = [buildHousehold(), buildHousehold({ guestReply: buildGuestReply(DECLINED) })];

  expect(exportHouseholds(households).households).toEqual([]);
});

test('a corrected name replaces the one in the reply', () => {
  const household = { ...HOUSEHOLD, guests: [{ ...ANNA, name: 'Anna Berg' }] };

  expect(exportHouseholds([household]).households[0].people[0].name).toBe('Anna Berg');
});

test('households are ordered by id', () => {
  const { households } = exportHouseholds(['b', 'c', 'a'].map((id) => ({ ...HOUSEHOLD, id })));

  expect(households.map((household) => household.householdId)).toEqual(['a', 'b', 'c']);
});

test('the published JSON Schema is what `npm run generate:schema` writes', () => {
  const schemaUrl = new URL('../../../../docs/seating-export.schema.json', import.meta.url);

  expect(JSON.parse(readFileSync(schemaUrl, 'utf8'))).toEqual(z.toJSONSchema(seatingExportSchema));
});
