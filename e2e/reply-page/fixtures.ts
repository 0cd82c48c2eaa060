import { LIMITS } from '@rsvp/contract';
import {
  createGuests,
  createMeals,
  type InvitationOptions,
} from '../../apps/server/test/reply-page/support/invitations';
import type { GuestReply } from '../../apps/server/test/support/guest-client';

const [BEEF, SEA_BASS, RISOTTO] = createMeals([
  'Braised beef',
  'Sea bass',
  'Wild mushroom risotto',
]);
const [ANNA, BEN, MIA] = createGuests(['Anna Weber', 'Ben Weber', 'Mia Weber']);

/** Three guests, one plus-one and three meals. */
export const TYPICAL_INVITATION = {
  event: {
    name: 'Nora & Elias',
    date: '2027-09-11',
    venue: 'Quinta do Lago Azul, Sintra',
    replyByDate: '2027-08-01',
    meals: [BEEF, SEA_BASS, RISOTTO],
  },
  invite: { guests: [ANNA, BEN, MIA], maxParty: 4 },
} satisfies InvitationOptions;

export const MEALS_WITH_HIDDEN_SEA_BASS = [BEEF, { ...SEA_BASS, hidden: true }, RISOTTO];

export const TYPICAL_REPLY: GuestReply = {
  attending: true,
  attendees: [
    { key: ANNA.id, mealId: SEA_BASS.id },
    { key: BEN.id, mealId: BEEF.id },
  ],
  dietary: 'Anna has a nut allergy',
};

function repeatToLength(text: string, length: number) {
  return ''.padEnd(length, text);
}

const LONGEST_MEALS = createMeals(
  Array.from({ length: LIMITS.mealCount }, (_, index) =>
    repeatToLength(`${index + 1}. Slow-roasted lamb with rosemary gravy`, LIMITS.mealLabelLength),
  ),
);

const MOST_GUESTS = createGuests([
  repeatToLength('Wolfeschlegelsteinhausenbergerdorff', LIMITS.guestNameLength),
  repeatToLength('María de los Ángeles Fernández de Córdoba y ', LIMITS.guestNameLength),
  ...Array.from({ length: LIMITS.guestCount - 2 }, (_, index) => `Cousin ${index + 1} Okafor`),
]);

/** Every count and every length at its limit. */
export const LARGEST_INVITATION = {
  event: {
    ...TYPICAL_INVITATION.event,
    name: 'The 2027 wedding of Alexandrina Featherstonehaugh and Maximilian von Hohenbergen',
    venue: repeatToLength(
      'The Orangery, Great Fosters Estate, 120 Stroude Road, ',
      LIMITS.venueLength,
    ),
    replyPageMessage: repeatToLength(
      'We can’t wait to celebrate with you all. ',
      LIMITS.replyPageMessageLength,
    ),
    meals: LONGEST_MEALS,
  },
  invite: { guests: MOST_GUESTS, maxParty: LIMITS.maxParty },
} satisfies InvitationOptions;

export const LARGEST_REPLY: GuestReply = {
  attending: true,
  attendees: MOST_GUESTS.map(({ id }, index) => ({
    key: id,
    mealId: LONGEST_MEALS[index % LIMITS.mealCount].id,
  })),
  dietary: repeatToLength('María cannot eat gluten or shellfish. ', LIMITS.dietaryLength),
  note: repeatToLength('We are so happy for you both, and would not miss it. ', LIMITS.noteLength),
};

export const NON_LATIN_INVITATION = {
  event: {
    ...TYPICAL_INVITATION.event,
    name: 'Małgorzata & Дмитрий',
    venue: 'قصر الزهراء، مراكش',
    meals: createMeals(['كسكس بالخضار (نباتي)', '寿司の盛り合わせ', 'Gołąbki']),
  },
  invite: {
    guests: createGuests(['ليلى حداد', 'נועה כהן', '王小明', 'Nguyễn Thị Hường', 'Ольга Орлова']),
    maxParty: 5,
  },
} satisfies InvitationOptions;
