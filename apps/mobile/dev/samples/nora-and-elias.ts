import { CONFIRMED_HOUSEHOLDS, MEAL_LABELS } from './confirmed-households';
import type { SampleWedding } from './sample-wedding';
import { AWAITING_HOUSEHOLDS, DECLINED_HOUSEHOLDS } from './unconfirmed-households';

/** 62 households: 38 confirmed, 18 awaiting and 6 declined. All names are invented. */
export const WEDDING_WITH_REPLIES: SampleWedding = {
  name: 'Nora & Elias',
  daysUntilEvent: 126,
  daysUntilReplyBy: 42,
  venue: 'Quinta do Lago Azul, Sintra',
  mealLabels: MEAL_LABELS,
  isUnlocked: true,
  households: [...CONFIRMED_HOUSEHOLDS, ...DECLINED_HOUSEHOLDS, ...AWAITING_HOUSEHOLDS],
};

export const WEDDING_WITHOUT_LINKS: SampleWedding = {
  ...WEDDING_WITH_REPLIES,
  isUnlocked: false,
  households: WEDDING_WITH_REPLIES.households.map(({ label, guestNames, maxParty }) => ({
    label,
    guestNames,
    maxParty,
  })),
};
