import { LIMITS } from '@rsvp/contract';
import type { SampleWedding } from './sample-wedding';

/** Repeats or cuts `text` to `length` characters, the last of which is not trimmable. */
function fitToLength(text: string, length: number): string {
  return ''.padEnd(length, `${text} `).replace(/\s$/, '.');
}

const MEAL_LABELS = [
  'Slow-braised beef cheek with red cabbage',
  'Pan-roasted sea bass with saffron fennel',
  'Wild mushroom risotto with aged parmesan',
  'Corn-fed chicken with tarragon and leeks',
  'Herb-crusted rack of lamb with new beans',
  'Butternut squash ravioli with sage cream',
  'Miso-glazed aubergine with coconut broth',
  'Confit duck leg with cherries and barley',
  'Grilled king prawns with garlic and lime',
  'Roast cauliflower with chickpeas (vegan)',
  'Kalbsrahmgeschnetzeltes mit Butternudeln',
  'Children’s plate: fish fingers and chips',
];

const LONGEST_NAME = fitToLength(
  'Maria da Conceição Albuquerque de Vasconcelos e Meneses Featherstonehaugh-Wright',
  LIMITS.guestNameLength,
);

const LARGEST_HOUSEHOLD_NAMES = [
  LONGEST_NAME,
  ...`Alexandrina Bartholomew Clementine Demetrius Evangeline Ferdinand Gwendolyn Hieronymus Isadora
    Jo Konstantin Leopoldine Maximilian Nathaniel Ottoline Persephone Quentin Rosalind Sebastian`
    .split(/\s+/)
    .map((firstName) => `${firstName} Featherstonehaugh`),
];

/** Every text and count is at its limit, and names use several scripts and both directions. */
export const EXTREME_WEDDING: SampleWedding = {
  name: fitToLength(
    'The wedding of Alexandrina Featherstonehaugh and Maximilian von Hohenberg-Lindau',
    LIMITS.eventNameLength,
  ),
  daysUntilEvent: 1200,
  daysUntilReplyBy: 1100,
  venue: fitToLength(
    'The Orangery and Walled Garden at Schloss Hohenberg-Lindau, Obere Seepromenade 128, 88131 Lindau am Bodensee, in Germany',
    LIMITS.venueLength,
  ),
  replyPageMessage: fitToLength(
    'The ceremony begins at three in the walled garden, followed by dinner and dancing by the lake.',
    LIMITS.replyPageMessageLength,
  ),
  mealLabels: MEAL_LABELS.map((label) => fitToLength(label, LIMITS.mealLabelLength)),
  isUnlocked: true,
  households: [
    {
      label: fitToLength(
        'Featherstonehaugh-Wright family and cousins from Northampton',
        LIMITS.householdLabelLength,
      ),
      guestNames: LARGEST_HOUSEHOLD_NAMES,
      sharedDaysAgo: 400,
      unseenReply: {
        mealIndexes: LARGEST_HOUSEHOLD_NAMES.map((_, index) => index % MEAL_LABELS.length),
        dietary: fitToLength(
          'Clementine has a severe allergy to peanuts, sesame and lupin. Quentin is coeliac, and Jo avoids all dairy.',
          LIMITS.dietaryLength,
        ),
        note: fitToLength(
          'All twenty of us are delighted to come, and we have hired a coach so that nobody is left behind.',
          LIMITS.noteLength,
        ),
      },
    },
    {
      label: 'Wolfeschlegelsteinhausenbergerdorff'.padEnd(LIMITS.householdLabelLength, 'hausen'),
      guestNames: [LONGEST_NAME],
      maxParty: LIMITS.maxParty,
      sharedDaysAgo: 400,
      remindedDaysAgo: 120,
    },
    {
      label: 'عائلة الحداد',
      guestNames: ['ليلى الحداد', 'عمر الحداد'],
      sharedDaysAgo: 12,
      reply: { mealIndexes: [1, 4], dietary: 'ليلى لديها حساسية من الفستق', note: 'ألف مبروك!' },
    },
    { label: 'משפחת כהן', guestNames: ['נועה כהן', 'דוד כהן'], sharedDaysAgo: 1 },
    {
      label: '田中家',
      guestNames: ['田中 由紀', '田中 陽翔'],
      sharedDaysAgo: 12,
      unseenReply: { mealIndexes: [6, 8], note: 'ご結婚おめでとうございます 🎉' },
    },
    {
      label: 'Родина Шевченків',
      guestNames: ['Олена Шевченко', 'Тарас Шевченко'],
      sharedDaysAgo: 12,
      reply: { mealIndexes: [] },
    },
    { label: 'शर्मा परिवार', guestNames: ['प्रिया शर्मा', 'अर्जुन शर्मा'] },
    {
      label: '🎻 <b>"The band"</b>',
      guestNames: ['=1+1', 'X'],
      maxParty: 4,
      enteredReply: { mealIndexes: [0, 0, 9, 9], plusOneName: 'Ελένη Παπαδάκη' },
    },
  ],
};
