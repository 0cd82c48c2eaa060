import type { SampleHousehold } from './sample-wedding';

export const MEAL_LABELS = [
  'Braised beef',
  'Sea bass',
  'Wild mushroom risotto',
  'Children’s plate',
];
const [BEEF, SEA_BASS, RISOTTO, CHILD_PLATE] = [0, 1, 2, 3];

export const CONFIRMED_HOUSEHOLDS: SampleHousehold[] = [
  {
    label: 'The Almeidas',
    guestNames: ['Rui Almeida', 'Inês Almeida', 'Tomás Almeida', 'Leonor Almeida'],
    sharedDaysAgo: 24,
    reply: {
      mealIndexes: [BEEF, SEA_BASS, CHILD_PLATE, CHILD_PLATE],
      dietary: 'Leonor can’t have eggs',
    },
  },
  {
    label: 'Luca & Marta Conti',
    guestNames: ['Luca Conti', 'Marta Conti'],
    sharedDaysAgo: 23,
    reply: { mealIndexes: [BEEF, RISOTTO], note: 'Auguri! Our flights are booked.' },
  },
  {
    label: 'Grandma Rosa',
    guestNames: ['Rosa Ferreira'],
    enteredReply: { mealIndexes: [SEA_BASS], dietary: 'Low salt, and no bones in the fish please' },
  },
  {
    label: 'Sam Okafor',
    guestNames: ['Sam Okafor'],
    maxParty: 2,
    sharedDaysAgo: 24,
    remindedDaysAgo: 3,
    unseenReply: { mealIndexes: [BEEF, SEA_BASS], plusOneName: 'Jordan Ellis' },
  },
  {
    label: 'The Webers',
    guestNames: ['Anna Weber', 'Ben Weber', 'Mia Weber'],
    sharedDaysAgo: 21,
    reply: {
      mealIndexes: [SEA_BASS, BEEF, null],
      dietary: 'Anna has a nut allergy',
      note: 'We wouldn’t miss it. Save us a spot on the dance floor!',
    },
  },
  {
    label: 'Mum & Dad',
    guestNames: ['Helena Ferreira', 'Paulo Ferreira'],
    sharedDaysAgo: 14,
    reply: { mealIndexes: [SEA_BASS, BEEF], note: 'We are so proud of you both.' },
  },
  {
    label: 'Karin & Anders Lindqvist',
    guestNames: ['Karin Lindqvist', 'Anders Lindqvist'],
    sharedDaysAgo: 23,
    reply: { mealIndexes: [SEA_BASS, BEEF] },
  },
  {
    label: 'The Patels',
    guestNames: ['Priya Patel', 'Nikhil Patel', 'Anaya Patel', 'Rohan Patel'],
    sharedDaysAgo: 24,
    reply: {
      mealIndexes: [RISOTTO, RISOTTO, RISOTTO, CHILD_PLATE],
      dietary: 'We’re all vegetarian, so no gelatine or fish stock',
    },
  },
  {
    label: 'Yuki & Haruto Tanaka',
    guestNames: ['Yuki Tanaka', 'Haruto Tanaka'],
    sharedDaysAgo: 23,
    reply: { mealIndexes: [SEA_BASS, SEA_BASS] },
  },
  {
    label: 'The O’Briens',
    guestNames: ['Siobhán O’Brien', 'Declan O’Brien', 'Niamh O’Brien', 'Cian O’Brien'],
    sharedDaysAgo: 17,
    reply: {
      mealIndexes: [BEEF, BEEF, RISOTTO, BEEF],
      dietary: 'Niamh is coeliac: strictly no gluten',
    },
  },
  {
    label: 'Amara & Chidi Eze',
    guestNames: ['Amara Eze', 'Chidi Eze'],
    sharedDaysAgo: 24,
    reply: { mealIndexes: [BEEF, BEEF] },
  },
  {
    label: 'The Haddads',
    guestNames: ['Layla Haddad', 'Omar Haddad', 'Yasmin Haddad'],
    sharedDaysAgo: 21,
    reply: {
      mealIndexes: [SEA_BASS, SEA_BASS, RISOTTO],
      dietary: 'No pork, and no alcohol in the sauces',
    },
  },
  {
    label: 'Clara Jensen',
    guestNames: ['Clara Jensen'],
    maxParty: 2,
    sharedDaysAgo: 14,
    reply: {
      mealIndexes: [RISOTTO, BEEF],
      plusOneName: 'Mikkel Holm',
      note: 'From sharing a desk at school to this. I’m bringing tissues.',
    },
  },
  {
    label: 'The Garcías',
    guestNames: ['Lucía García', 'Mateo García', 'Sofía García', 'Diego García', 'Pablo García'],
    sharedDaysAgo: 23,
    reply: { mealIndexes: [BEEF, BEEF, SEA_BASS, BEEF, CHILD_PLATE] },
  },
  {
    label: 'Tom & Daniel Whitfield',
    guestNames: ['Tom Whitfield', 'Daniel Whitfield'],
    sharedDaysAgo: 24,
    reply: { mealIndexes: [BEEF, SEA_BASS] },
  },
  {
    label: 'The Nguyens',
    guestNames: ['Linh Nguyen', 'Minh Nguyen', 'An Nguyen'],
    sharedDaysAgo: 23,
    remindedDaysAgo: 2,
    unseenReply: {
      mealIndexes: [SEA_BASS, BEEF, CHILD_PLATE],
      dietary: 'Minh has a severe shellfish allergy and carries an EpiPen',
    },
  },
  {
    label: 'Zeynep & Emre Yılmaz',
    guestNames: ['Zeynep Yılmaz', 'Emre Yılmaz'],
    sharedDaysAgo: 17,
    reply: { mealIndexes: [RISOTTO, BEEF] },
  },
  {
    label: 'Aunt Beatriz',
    guestNames: ['Beatriz Ferreira'],
    maxParty: 2,
    sharedDaysAgo: 24,
    reply: { mealIndexes: [SEA_BASS] },
  },
  {
    label: 'The Janssens',
    guestNames: ['Femke Janssen', 'Bram Janssen', 'Lotte Janssen'],
    sharedDaysAgo: 21,
    reply: { mealIndexes: [RISOTTO, BEEF, RISOTTO] },
  },
  {
    label: 'Camille & Hugo Laurent',
    guestNames: ['Camille Laurent', 'Hugo Laurent'],
    sharedDaysAgo: 14,
    reply: {
      mealIndexes: [SEA_BASS, BEEF],
      note: 'Quel bonheur ! We can’t wait to see Sintra with you.',
    },
  },
  {
    label: 'The Müllers',
    guestNames: ['Katrin Müller', 'Jonas Müller', 'Felix Müller', 'Emma Müller'],
    sharedDaysAgo: 23,
    reply: { mealIndexes: [BEEF, BEEF, BEEF, RISOTTO] },
  },
  {
    label: 'Eleni Papadakis',
    guestNames: ['Eleni Papadakis'],
    maxParty: 2,
    sharedDaysAgo: 24,
    reply: { mealIndexes: [RISOTTO], dietary: 'Vegan' },
  },
  {
    label: 'The Rossis',
    guestNames: ['Giulia Rossi', 'Marco Rossi', 'Chiara Rossi'],
    sharedDaysAgo: 23,
    reply: { mealIndexes: [SEA_BASS, BEEF, RISOTTO] },
  },
  {
    label: 'Noah & Talia Cohen',
    guestNames: ['Noah Cohen', 'Talia Cohen'],
    sharedDaysAgo: 17,
    reply: { mealIndexes: [SEA_BASS, SEA_BASS] },
  },
  {
    label: 'The Virtanens',
    guestNames: ['Aino Virtanen', 'Mikko Virtanen', 'Eero Virtanen'],
    sharedDaysAgo: 24,
    reply: { mealIndexes: [SEA_BASS, BEEF, CHILD_PLATE] },
  },
  {
    label: 'Kwame & Abena Mensah',
    guestNames: ['Kwame Mensah', 'Abena Mensah'],
    sharedDaysAgo: 21,
    reply: {
      mealIndexes: [BEEF, SEA_BASS],
      note: 'Tell us if you need a hand the day before. We arrive early.',
    },
  },
  {
    label: 'The Costas',
    guestNames: ['Mariana Costa', 'João Costa', 'Duarte Costa', 'Matilde Costa'],
    sharedDaysAgo: 14,
    reply: { mealIndexes: [SEA_BASS, BEEF, BEEF, RISOTTO] },
  },
  {
    label: 'Ioana & Andrei Popescu',
    guestNames: ['Ioana Popescu', 'Andrei Popescu'],
    sharedDaysAgo: 23,
    reply: { mealIndexes: [BEEF, BEEF] },
  },
  {
    label: 'Ji-woo Kim',
    guestNames: ['Ji-woo Kim'],
    maxParty: 2,
    sharedDaysAgo: 24,
    reply: { mealIndexes: [SEA_BASS, BEEF] },
  },
  {
    label: 'The Campbells',
    guestNames: ['Isla Campbell', 'Fraser Campbell', 'Rory Campbell'],
    sharedDaysAgo: 23,
    reply: { mealIndexes: [SEA_BASS, BEEF, BEEF], dietary: 'Fraser is lactose intolerant' },
  },
  {
    label: 'Uncle Nils & Birgit',
    guestNames: ['Nils Lindqvist', 'Birgit Lindqvist'],
    sharedDaysAgo: 17,
    reply: { mealIndexes: [BEEF, SEA_BASS] },
  },
  {
    label: 'The Fernandes family',
    guestNames: ['Carla Fernandes', 'Tiago Fernandes', 'Alice Fernandes'],
    sharedDaysAgo: 24,
    reply: { mealIndexes: [RISOTTO, BEEF, CHILD_PLATE] },
  },
  {
    label: 'Maja & Luka Kovač',
    guestNames: ['Maja Kovač', 'Luka Kovač'],
    sharedDaysAgo: 21,
    reply: { mealIndexes: [RISOTTO, BEEF] },
  },
  {
    label: 'Farah & Idris Rahman',
    guestNames: ['Farah Rahman', 'Idris Rahman'],
    sharedDaysAgo: 14,
    reply: { mealIndexes: [SEA_BASS, RISOTTO] },
  },
  {
    label: 'The Eriksens',
    guestNames: ['Sigrid Eriksen', 'Lars Eriksen', 'Thea Eriksen'],
    sharedDaysAgo: 23,
    reply: { mealIndexes: [SEA_BASS, BEEF, BEEF] },
  },
  {
    label: 'Valentina & Nico Ibáñez',
    guestNames: ['Valentina Ibáñez', 'Nico Ibáñez'],
    sharedDaysAgo: 24,
    remindedDaysAgo: 2,
    unseenReply: {
      mealIndexes: [BEEF, BEEF],
      note: 'Sorry for the late answer. Of course we’re coming!',
    },
  },
  {
    label: 'The Zielińskis',
    guestNames: ['Zofia Zielińska', 'Piotr Zieliński'],
    sharedDaysAgo: 23,
    reply: { mealIndexes: [RISOTTO, BEEF] },
  },
  {
    label: 'Hannah & Grace Taylor',
    guestNames: ['Hannah Taylor', 'Grace Taylor'],
    sharedDaysAgo: 17,
    reply: { mealIndexes: [RISOTTO, SEA_BASS] },
  },
];
