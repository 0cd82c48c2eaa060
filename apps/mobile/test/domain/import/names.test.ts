import { describe, expect, test } from 'vitest';
import { previewLines, summarizeHouseholds } from '../../support/guest-lists';

function summarizeLine(line) {
  return summarizeHouseholds(previewLines([line])).join('\n');
}

describe('a shared surname', () => {
  test.each([
    ['Anna & Ben Weber', 'Anna Weber | Ben Weber | 2'],
    ['Jens u. Katrin Albers', 'Jens Albers | Katrin Albers | 2'],
    ['Daan en Fleur van der Wal', 'Daan van der Wal | Fleur van der Wal | 2'],
    ['Juan Carlos y Lola Vega Ríos', 'Juan Carlos Vega Ríos | Lola Vega Ríos | 2'],
    ['Rob & Mary Ann Tan', 'Rob Tan | Mary Ann Tan | 2'],
    ['Mr. and Mrs. John Carter', 'Mr. John Carter | Mrs. Carter | 2'],
    ['Mr. and Mrs. John and Jane Carter', 'Mr. John Carter | Mrs. Jane Carter | 2'],
    ['Herr und Frau von Stein', 'Herr von Stein | Frau von Stein | 2'],
  ])('is copied in "%s"', (line, expected) => {
    expect(summarizeLine(line)).toBe(expected);
  });

  test.each([
    ['Aunt Sue & Uncle Bob', 'Aunt Sue | Uncle Bob | 2'],
    ['Grandma & Tom Reid', 'Grandma | Tom Reid | 2'],
    ['Luca Conti e Marta Riva', 'Luca Conti | Marta Riva | 2'],
  ])('is not invented in "%s"', (line, expected) => {
    expect(summarizeLine(line)).toBe(expected);
  });
});

test.each([
  ['Tom Reid+1', 2],
  ['Tom Reid plus one', 2],
  ['Tom Reid (and guest)', 2],
  ['Tom Reid et sa femme', 2],
  ['Tom Reid mit 2 Kindern', 3],
  ['Tom Reid and 2 guests', 3],
  ['Tom Reid (4)', 4],
  ['Tom Reid x4', 4],
  ['Tom Reid - 4 people', 4],
  ['Tom Reid, 4', 4],
  ['Tom Reid, 2 adults, 3 kids', 5],
  ['Tom Reid and family (5)', 5],
  ['Tom Reid (no plus one)', 1],
  ['Tom Reid (friend)', 1],
  ['Tom Reid - owes us money', 1],
])('"%s" invites Tom Reid with a party of %i', (line, maxParty) => {
  expect(summarizeLine(line)).toBe(`Tom Reid | ${maxParty}`);
});

test.each([
  'Christopher Guest',
  'Julia Child',
  'Li En Tan',
  'John E Smith',
  'Robert (Bob) Lee',
  'Sum Li',
])('"%s" stays one name', (name) => {
  expect(summarizeLine(name)).toBe(`${name} | 1`);
});

test.each([
  ['Tom Reid 🎉🎉', 'Tom Reid | 1'],
  ['Tom Reid❤️ 👍🏽 🇮🇪', 'Tom Reid | 1'],
  ['🌟 Tom Reid', 'Tom Reid | 1'],
  ['Amy 👰 & Tom Reid', 'Amy Reid | Tom Reid | 2'],
  ['The Reids x4 👨‍👩‍👧‍👦', 'The Reids | 4'],
])('the emoji in "%s" are not part of a name', (line, expected) => {
  expect(summarizeLine(line)).toBe(expected);
});

test('a column of "Surname, First name" cells is inverted throughout', () => {
  const preview = previewLines(['Poe, Amy', 'King, Martin Jr.', 'García López, María José']);

  expect(summarizeHouseholds(preview)).toEqual([
    'Amy Poe | 1',
    'Martin King Jr. | 1',
    'María José García López | 1',
  ]);
});

test('first names beside a family label are not inverted', () => {
  const preview = previewLines(['Household;Names', 'The Poes;Amy, Rob', 'The Orrs;Cal, Dee']);

  expect(summarizeHouseholds(preview)).toEqual(['Amy | Rob | 2', 'Cal | Dee | 2']);
});

test.each(['The Okafors', 'Tom Reid and family'])('"%s" has an uncertain party size', (line) => {
  expect(previewLines([line]).households[0].isMaxPartyUncertain).toBe(true);
});

describe('the label', () => {
  test.each([
    ['Ingrid Berg + 1', 'Ingrid Berg'],
    ['Luca Conti & Marta Conti', 'Luca & Marta Conti'],
    ['Cal Orr & Dee Fox', 'Cal Orr & Dee Fox'],
    ['Hélène, François et Zoé Dubois', 'The Dubois family'],
    ['Cal Orr, Dee Fox and Ed Yu', 'Cal, Dee and Ed'],
    ['The Poes: Amy, Rob and Tim', 'The Poes'],
  ])('of "%s" is "%s"', (line, label) => {
    expect(previewLines([line]).households[0].label).toBe(label);
  });

  test('of a 70-character name is cut to 60 characters', () => {
    expect(previewLines(['A'.repeat(70)]).households[0].label).toBe(`${'A'.repeat(59)}…`);
  });
});
