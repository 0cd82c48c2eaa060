import { expect, test } from 'vitest';
import { calculateTotals, getMealTally, getRepliedPercentage } from '../../src/domain/totals';
import {
  BEEF,
  buildEnteredReply,
  buildGuestReply,
  buildHousehold,
  DECLINED,
  FISH,
  RISOTTO,
} from '../support/records';

const CONFIRMED_HOUSEHOLD = buildHousehold({ guestReply: buildGuestReply() });

function getTallyEntries(meals) {
  return getMealTally(calculateTotals([CONFIRMED_HOUSEHOLD]), meals).map(({ meal, count }) => [
    meal.label,
    count,
  ]);
}

test('only confirmed households add attendees', () => {
  const declinedHousehold = buildHousehold({ guestReply: buildGuestReply(DECLINED) });

  expect(calculateTotals([CONFIRMED_HOUSEHOLD, declinedHousehold, buildHousehold()])).toMatchObject(
    {
      householdCountByStatus: { confirmed: 1, declined: 1, awaiting: 1 },
      attendeeCount: 2,
      invitedCount: 6,
    },
  );
});

test('an entered reply counts in place of the guest’s', () => {
  const household = { ...CONFIRMED_HOUSEHOLD, enteredReply: buildEnteredReply(DECLINED) };

  expect(calculateTotals([household]).attendeeCount).toBe(0);
});

test('a declined household’s retained dietary text is not counted', () => {
  const household = buildHousehold({
    guestReply: buildGuestReply(DECLINED),
    enteredReply: buildEnteredReply({ dietary: 'Vegan', isSuperseded: true }),
  });

  expect(calculateTotals([household]).dietaryHouseholdCount).toBe(0);
});

test('the tally leaves out a hidden meal that nobody chose', () => {
  expect(getTallyEntries([BEEF, FISH, { ...RISOTTO, hidden: true }])).toEqual([
    ['Braised beef', 1],
    ['Sea bass', 1],
  ]);
});

test('the tally counts a meal that the event no longer has', () => {
  expect(getTallyEntries([BEEF])).toEqual([
    ['Braised beef', 1],
    ['Removed meal', 1],
  ]);
});

test.each([
  [0, 0, 0],
  [1, 999, 1],
  [44, 18, 71],
  [999, 1, 99],
  [3, 0, 100],
])('%i replies with %i awaiting are %i percent', (confirmed, awaiting, expected) => {
  expect(
    getRepliedPercentage({ householdCountByStatus: { confirmed, awaiting, declined: 0 } }),
  ).toBe(expected);
});
