import type { SampleHousehold, SampleWedding } from '../../../dev/samples/sample-wedding';

/** On a phone at `START_TIME`, the date is 13 September 2025 and the reply-by date 1 August. */
export const SUMMER_WEDDING: SampleWedding = {
  name: 'Summer wedding',
  daysUntilEvent: 93,
  daysUntilReplyBy: 50,
  venue: 'Lakeside Hall',
  mealLabels: ['Beef', 'Fish', 'Risotto'],
  isUnlocked: false,
  households: [],
};

export const [BEEF, FISH, RISOTTO] = [0, 1, 2];
export const BOTH_ATTENDING = { mealIndexes: [BEEF, FISH] };
export const DECLINED = { mealIndexes: [] };

export const WEBERS: SampleHousehold = {
  label: 'The Webers',
  guestNames: ['Anna Weber', 'Ben Weber'],
};
export const INVITED_WEBERS = { ...WEBERS, sharedDaysAgo: 2 };
export const CONFIRMED_WEBERS = { ...INVITED_WEBERS, reply: BOTH_ATTENDING };

/** Returns "Household 1" and so on, with one guest each. */
export function buildHouseholds(count: number, overrides: Partial<SampleHousehold> = {}) {
  return Array.from({ length: count }, (_, index) => ({
    label: `Household ${index + 1}`,
    guestNames: [`Person ${index + 1}`],
    ...overrides,
  }));
}
