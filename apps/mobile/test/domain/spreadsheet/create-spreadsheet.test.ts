import { randomUUID } from 'node:crypto';
import { normalizeLine } from '@rsvp/contract';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { readXlsx } from 'hucre/xlsx';
import { describe, expect, test } from 'vitest';
import { createSpreadsheet } from '../../../src/domain/spreadsheet/create-spreadsheet';
import { previewFile } from '../../support/guest-lists';
import { buildPickedFile } from '../../support/picked-file';
import {
  ANNA,
  BEEF,
  buildAttendee,
  buildEvent,
  buildGuestReply,
  buildHousehold,
  DECLINED,
  FISH,
} from '../../support/records';

const REPLY_WITH_PLUS_ONE = buildGuestReply({
  attendees: [buildAttendee(ANNA, BEEF), { guestId: null, name: 'Tom Reid', mealId: FISH.id }],
  dietary: 'Nuts',
  note: 'Hooray',
});

function buildNamedHousehold(names, overrides = {}) {
  return buildHousehold({
    guests: names.map((name) => ({ id: randomUUID(), name })),
    ...overrides,
  });
}

async function readRows(households) {
  const { content } = await createSpreadsheet(buildEvent(), households);
  return (await readXlsx(content)).sheets[0].rows;
}

async function expectRoundTrip(households) {
  const { fileName, content } = await createSpreadsheet(buildEvent(), households);

  const preview = await previewFile(buildPickedFile(fileName, content));

  expect(preview.households).toMatchObject(
    households.map(({ id, label, guests, maxParty }) => {
      return { householdId: id, label, names: guests.map(({ name }) => name), maxParty };
    }),
  );
}

test('each guest and each plus-one has a row', async () => {
  const household = buildHousehold({ maxParty: 3, guestReply: REPLY_WITH_PLUS_ONE });
  const { id } = household;

  const [, ...rows] = await readRows([household]);

  expect(rows).toEqual([
    ['The Webers', 'Anna Weber', 'Confirmed', 'Braised beef', 'Nuts', 'Hooray', null, 3, id],
    ['The Webers', 'Ben Weber', 'Not attending', null, 'Nuts', 'Hooray', null, 3, id],
    ['The Webers', 'Tom Reid', 'Confirmed', 'Sea bass', 'Nuts', 'Hooray', 'Yes', 3, id],
  ]);
});

test.each([
  ['Awaiting', null],
  ['Declined', buildGuestReply(DECLINED)],
])('a household can have the status %s', async (status, guestReply) => {
  const [, firstRow] = await readRows([buildHousehold({ guestReply })]);

  expect(firstRow[2]).toBe(status);
});

test.each(['=1+1', '#N/A', '007', 'TRUE'])('the name %s is a text cell', async (name) => {
  const { content } = await createSpreadsheet(buildEvent(), [buildNamedHousehold([name])]);

  const worksheetXml = strFromU8(unzipSync(content)['xl/worksheets/sheet1.xml']);

  expect(worksheetXml).toMatch(/<c r="B2" t="(s|inlineStr)"[^>]*><(v|is)>/);
});

test('a row is as tall as its dietary note', async () => {
  const household = buildHousehold({
    guestReply: buildGuestReply({ dietary: 'Nuts\nMilk\nEggs' }),
  });
  const { content } = await createSpreadsheet(buildEvent(), [household]);

  const { sheets } = await readXlsx(content);

  expect(sheets[0].rowDefs.get(1).height).toBe(45);
});

describe('importing the spreadsheet', () => {
  test('keeps every name as written', async () => {
    const names = [
      'Anna & Ben',
      'Smith, John',
      'Guest',
      'Total',
      '=1+1',
      '#N/A',
      '_x0041_',
      '<b>&amp;</b>',
      '👰‍♀️',
      'ليلى',
    ];

    await expectRoundTrip([buildNamedHousehold(names, { maxParty: 10 })]);
  });

  test('does not turn a plus-one into a guest', async () => {
    await expectRoundTrip([buildHousehold({ maxParty: 3, guestReply: REPLY_WITH_PLUS_ONE })]);
  });

  test('does not restore a guest who was removed after replying', async () => {
    await expectRoundTrip([buildHousehold({ guests: [ANNA], guestReply: buildGuestReply() })]);
  });

  test('keeps two identical households apart', async () => {
    await expectRoundTrip([buildHousehold(), buildHousehold()]);
  });

  test('keeps a party size below the number of guests', async () => {
    await expectRoundTrip([buildHousehold({ maxParty: 1 })]);
  });

  test('restores generated households', async () => {
    const line = fc.string({ unit: 'binary', maxLength: 60 }).map(normalizeLine).filter(Boolean);
    const household = fc
      .tuple(fc.array(line, { minLength: 1, maxLength: 20 }), line, fc.integer({ min: 1, max: 20 }))
      .map(([names, label, maxParty]) => buildNamedHousehold(names, { label, maxParty }));

    await fc.assert(fc.asyncProperty(fc.array(household, { minLength: 1 }), expectRoundTrip), {
      seed: 4,
      numRuns: 25,
    });
  });
});
