import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import { WEDDING_WITH_REPLIES } from './nora-and-elias';
import type { SampleHousehold, SampleWedding } from './sample-wedding';

const TEMPLATES = WEDDING_WITH_REPLIES.households;
const GUEST_NAMES = TEMPLATES.flatMap((household) => household.guestNames);
const FIRST_NAMES = GUEST_NAMES.map((name) => name.slice(0, name.indexOf(' ')));
const LAST_NAMES = [...new Set(GUEST_NAMES.map((name) => name.slice(name.indexOf(' ') + 1)))];

function pickItem<Item>(random: RandomGenerator, items: readonly Item[]): Item {
  const item = items[uniformInt(random, 0, items.length - 1)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

function generateHousehold(random: RandomGenerator): SampleHousehold {
  const template = pickItem(random, TEMPLATES);
  const lastName = pickItem(random, LAST_NAMES);
  const firstNames = template.guestNames.map(() => pickItem(random, FIRST_NAMES));
  return {
    ...template,
    label: `${firstNames.slice(0, 2).join(' & ')} ${lastName}`,
    guestNames: firstNames.map((firstName) => `${firstName} ${lastName}`),
  };
}

/**
 * Draws households from `WEDDING_WITH_REPLIES` and renames them, so that sizes, statuses and notes
 * keep its proportions. The same arguments give the same wedding.
 */
export function generateWedding(householdCount: number, seed = 1): SampleWedding {
  const random = mersenne(seed);
  return {
    ...WEDDING_WITH_REPLIES,
    name: 'Amara & Nikhil',
    households: Array.from({ length: householdCount }, () => generateHousehold(random)),
  };
}
