import { describe, expect, test } from 'vitest';
import { previewLines, summarizeHouseholds } from '../../support/guest-lists';

describe('an empty household cell', () => {
  const FIRST_ROW_LABELS = ['Household;Name', 'Flat 3;Amy Poe', ';Rob Tan', 'Best man;Cal Orr'];
  const REPEATED_LABELS = ['Household;Name', 'Flat 3;Amy Poe', 'Flat 3;Rob Tan', ';Cal Orr'];

  test('means "same as above" where labels are written once', () => {
    expect(previewLines(FIRST_ROW_LABELS).emptyHouseholdRule).toBe('sameAsAbove');
  });

  test('means "alone" where labels are repeated', () => {
    expect(previewLines(REPEATED_LABELS).emptyHouseholdRule).toBe('alone');
  });

  test('can be switched to "alone"', () => {
    const preview = previewLines(FIRST_ROW_LABELS, { emptyHouseholdRule: 'alone' });

    expect(summarizeHouseholds(preview)).toEqual(['Amy Poe | 1', 'Rob Tan | 1', 'Cal Orr | 1']);
  });

  test('can be switched to "same as above"', () => {
    const preview = previewLines(REPEATED_LABELS, { emptyHouseholdRule: 'sameAsAbove' });

    expect(summarizeHouseholds(preview)).toEqual(['Amy Poe | Rob Tan | Cal Orr | 3']);
  });

  test('reaches across a stray empty row between relatives', () => {
    const preview = previewLines(['Household;Name', 'Poes;Amy Poe', ';Rob Poe', ';', ';Tim Poe']);

    expect(summarizeHouseholds(preview)).toEqual(['Amy Poe | Rob Poe | Tim Poe | 3']);
  });

  test('does not reach across an empty row that separates households', () => {
    const preview = previewLines(['Household;Name', 'Poes;Amy Poe', ';Rob Poe', ';', ';Cal Orr']);

    expect(summarizeHouseholds(preview)).toEqual(['Amy Poe | Rob Poe | 2', 'Cal Orr | 1']);
  });
});

test.each([
  ['a label on a row of its own', ['Household;Name', 'Flat 3;', ';Amy Poe', ';Rob Tan']],
  ['a ditto mark', ['Household;Name', 'Flat 3;Amy Poe', 'ditto;Rob Tan']],
  ['labels that differ in case', ['Household;Name', 'Flat 3;Amy Poe', 'FLAT 3;Rob Tan']],
  ['a "Group" named after a member', ['Group;Name', 'Amy & Rob;Amy Poe', 'Amy & Rob;Rob Tan']],
  ['a repeated code', ['Code;Name', 'AB12;Amy Poe', 'AB12;Rob Tan']],
])('rows are grouped by %s', (_, lines) => {
  expect(summarizeHouseholds(previewLines(lines))).toEqual(['Amy Poe | Rob Tan | 2']);
});

test.each([
  ['Group', 'Rugby'],
  ['Party', 'Bride'],
  ['Party', '1'],
  ['Invitation', 'Sent'],
  ['Address', '12 Elm Street'],
])('rows are not grouped by "%s: %s"', (heading, value) => {
  const rows = ['Amy Poe', 'Rob Tan', 'Cal Orr'].map((name) => `${name};${value}`);

  expect(previewLines([`Name;${heading}`, ...rows]).households).toHaveLength(3);
});

test.each([
  ['their ids differ', ['Household;Household ID;Name', 'Smiths;1;Jo Smith', 'Smiths;2;Al Smith']],
  ['each row is a household', ['Household;Names', 'Smiths;Jo & Ed Smith', 'Smiths;Al & Bo Smith']],
  [
    'each label opens a block',
    ['Household;Name', 'Smiths;Jo Smith', ';Ed Smith', 'Smiths;Al Smith', ';Bo Smith'],
  ],
  ['they are namesakes', ['Party;Name', 'John Smith;John Smith', 'John Smith;John Smith']],
])('two households with one label stay two if %s', (_, lines) => {
  expect(previewLines(lines).households).toHaveLength(2);
});

test('two members of one household may share a name', () => {
  const preview = previewLines(['Household;Name', 'Smiths;John Smith', 'Smiths;John Smith']);

  expect(summarizeHouseholds(preview)).toEqual(['John Smith | John Smith | 2']);
});

test('a party size that is repeated on each row counts once', () => {
  const preview = previewLines(['Party;Name;Seats', 'Poes;Amy Poe;3', 'Poes;Rob Poe;3']);

  expect(preview.households[0].maxParty).toBe(3);
});

test('a plus-one on a row of their own joins the guest above', () => {
  const preview = previewLines(['First name;Last name', 'Amy;Poe', "Amy's;Guest", 'Cal;Orr']);

  expect(summarizeHouseholds(preview)).toEqual(['Amy Poe | 2', 'Cal Orr | 1']);
});

test('a numbered placeholder counts as a plus-one', () => {
  const preview = previewLines(['Household;Name', 'Poes;Amy Poe', 'Poes;Guest 2']);

  expect(summarizeHouseholds(preview)).toEqual(['Amy Poe | 2']);
});
