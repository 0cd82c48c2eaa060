import { expect, test } from 'vitest';
import { findDuplicates } from '../../../src/domain/import/find-duplicates';
import { previewLines } from '../../support/guest-lists';
import { ANNA, buildHousehold } from '../../support/records';

function listDuplicateFlags(lines, existingHouseholds) {
  const { households } = previewLines(lines);
  const duplicates = findDuplicates(households, existingHouseholds);
  return households.map((household) => duplicates.has(household));
}

test('the same guests match in any order, case or accents', () => {
  expect(listDuplicateFlags(['BEN & ANNA WÉBER'], [buildHousehold()])).toEqual([true]);
});

test('a household that shares one guest’s name is new', () => {
  expect(listDuplicateFlags(['Anna Weber & Tom Reid'], [buildHousehold()])).toEqual([false]);
});

test('of two namesakes, only the closer one matches an existing household', () => {
  const existing = buildHousehold({ label: 'Anna Weber', guests: [ANNA], maxParty: 2 });

  expect(listDuplicateFlags(['Anna Weber', 'Anna Weber + 1'], [existing])).toEqual([false, true]);
});

test('a household that has since gained a guest matches by its label', () => {
  const lines = ['Household;Name', 'The Webers;Anna Weber'];

  expect(listDuplicateFlags(lines, [buildHousehold()])).toEqual([true]);
});

test('a renamed household matches by its exported id', () => {
  const existing = buildHousehold();
  const imported = { householdId: existing.id, label: 'Tom', names: ['Tom Reid'], maxParty: 1 };

  expect(findDuplicates([imported], [existing])).toEqual(new Set([imported]));
});
