import { expect, test } from 'vitest';
import { getHouseholdInitial, sortHouseholds } from '../../src/domain/household-order';
import { filterHouseholds } from '../../src/domain/household-search';
import { describeHousehold, describeReplyChange } from '../../src/domain/household-summary';
import { getLatestReplies } from '../../src/domain/latest-replies';
import { getReminderRecipients } from '../../src/domain/recipients';
import {
  ANNA,
  BEEF,
  buildAttendee,
  buildEnteredReply,
  buildGuestReply,
  buildHousehold,
  DECLINED,
} from '../support/records';

const buildNamedHousehold = (label, name = label) =>
  buildHousehold({ label, guests: [{ id: ANNA.id, name }] });
const getLabels = (households) => households.map((household) => household.label);

test.each([
  ['The Webers', 'Anna Weber', 'W'],
  ['Luca & Marta Conti', 'Luca Conti', 'C'],
  ['Grandma Rosa', 'Rosa Marin', 'G'],
  ['Familie Özdemir', 'Ela Özdemir', 'O'],
  ['김민준', '김민준', '김'],
])('"%s" with the guest %s is filed under %s', (label, name, expected) => {
  expect(getHouseholdInitial(buildNamedHousehold(label, name))).toBe(expected);
});

test('households are sorted by the name under which they are filed', () => {
  const households = ['The Webers', 'Zoe Ábel', 'Ingrid Berg'].map((label) =>
    buildNamedHousehold(label),
  );

  expect(getLabels(sortHouseholds(households))).toEqual(['Zoe Ábel', 'Ingrid Berg', 'The Webers']);
});

test.each([
  ['muller', 'Jörg Müller'],
  ['STRAUSS', 'Eva Strauß'],
  ['lukasz', 'Łukasz Nowak'],
  ["o'brien", 'Aoife O’Brien'],
  ['peña', 'Jose Pena'],
  ['weber anna', 'Anna Weber'],
  ['由紀', '田中 由紀'],
])('the search for "%s" finds %s', (query, name) => {
  const households = [buildNamedHousehold('Match', name), buildNamedHousehold('Other')];

  expect(getLabels(filterHouseholds(households, 'all', query))).toEqual(['Match']);
});

test('the search finds a named plus-one', () => {
  const guestReply = buildGuestReply({
    attendees: [{ guestId: null, name: 'Tom', mealId: BEEF.id }],
  });

  expect(getLabels(filterHouseholds([buildHousehold({ guestReply })], 'all', 'tom'))).toEqual([
    'The Webers',
  ]);
});

test.each([
  ['1 of 2 attending', { guestReply: buildGuestReply({ attendees: [buildAttendee(ANNA, BEEF)] }) }],
  ['2 attending · entered by you', { enteredReply: buildEnteredReply() }],
  [
    'Replied 20 June',
    { guestReply: buildGuestReply({ ...DECLINED, updatedAt: new Date(2025, 5, 20).getTime() }) },
  ],
])('a row can read "%s"', (expected, overrides) => {
  expect(describeHousehold(buildHousehold(overrides))).toBe(expected);
});

test('a change that keeps the count is described as an update', () => {
  const reply = buildGuestReply({
    previousAnswer: { attendeeCount: 2, wasEnteredByCouple: false },
  });

  expect(describeReplyChange(reply)).toBe('Updated, still 2 attending');
});

test('the latest replies start with the unseen ones', () => {
  const households = [
    buildHousehold({ label: 'Older', guestReply: buildGuestReply({ updatedAt: 2, isSeen: true }) }),
    buildHousehold({ label: 'Newer', enteredReply: buildEnteredReply({ updatedAt: 3 }) }),
    buildHousehold({ label: 'Unseen', guestReply: buildGuestReply({ updatedAt: 1 }) }),
  ];

  expect(getLatestReplies(households).map((entry) => entry.household.label)).toEqual([
    'Unseen',
    'Newer',
    'Older',
  ]);
});

test('reminders start with the households that have waited longest', () => {
  const households = [2, null, 1].map((lastReminderAt) =>
    buildHousehold({ linkPublished: true, lastReminderAt }),
  );

  expect(getReminderRecipients(households).map((household) => household.lastReminderAt)).toEqual([
    null,
    1,
    2,
  ]);
});
