import type { SampleHousehold } from './sample-wedding';

export const DECLINED_HOUSEHOLDS: SampleHousehold[] = [
  {
    label: 'The Dubois family',
    guestNames: ['Élodie Dubois', 'Antoine Dubois', 'Jules Dubois'],
    sharedDaysAgo: 24,
    reply: { mealIndexes: [], note: 'We’re so sorry to miss it. The baby is due that very week!' },
  },
  {
    label: 'Oskar & Freya Nyström',
    guestNames: ['Oskar Nyström', 'Freya Nyström'],
    sharedDaysAgo: 23,
    reply: { mealIndexes: [0, 1] },
    unseenReply: {
      mealIndexes: [],
      note: 'Our plans have changed, and we can’t travel. So sorry!',
    },
  },
  { label: 'Wei Chen', guestNames: ['Wei Chen'], sharedDaysAgo: 17, reply: { mealIndexes: [] } },
  {
    label: 'The Steiners',
    guestNames: ['Ursula Steiner', 'Reto Steiner'],
    sharedDaysAgo: 24,
    reply: { mealIndexes: [] },
  },
  {
    label: 'Dr Adaeze Obi',
    guestNames: ['Adaeze Obi'],
    sharedDaysAgo: 21,
    reply: { mealIndexes: [], note: 'I’ll raise a glass to you from Lagos.' },
  },
  {
    label: 'Ruth & Peter Ashworth',
    guestNames: ['Ruth Ashworth', 'Peter Ashworth'],
    sharedDaysAgo: 14,
    reply: { mealIndexes: [] },
  },
];

export const AWAITING_HOUSEHOLDS: SampleHousehold[] = [
  { label: 'Ingrid Berg', guestNames: ['Ingrid Berg'], maxParty: 2, sharedDaysAgo: 24 },
  {
    label: 'The Horváths',
    guestNames: ['Eszter Horváth', 'Gábor Horváth', 'Bence Horváth'],
    sharedDaysAgo: 23,
  },
  { label: 'Aoife Murphy', guestNames: ['Aoife Murphy'], maxParty: 2, sharedDaysAgo: 17 },
  {
    label: 'Jan & Eva Novák',
    guestNames: ['Jan Novák', 'Eva Nováková'],
    sharedDaysAgo: 24,
    remindedDaysAgo: 9,
  },
  {
    label: 'The Silvas',
    guestNames: ['Teresa Silva', 'Miguel Silva', 'Rita Silva'],
    sharedDaysAgo: 21,
    remindedDaysAgo: 2,
  },
  {
    label: 'Pieter de Vries',
    guestNames: ['Pieter de Vries'],
    sharedDaysAgo: 14,
    remindedDaysAgo: 0,
  },
  { label: 'Mei & Jun Wong', guestNames: ['Mei Wong', 'Jun Wong'], sharedDaysAgo: 23 },
  { label: 'Leila Amini', guestNames: ['Leila Amini'], sharedDaysAgo: 24 },
  {
    label: 'The Petrovs',
    guestNames: ['Elena Petrova', 'Georgi Petrov'],
    sharedDaysAgo: 23,
    remindedDaysAgo: 9,
  },
  {
    label: 'Rafael & Bruna Teixeira',
    guestNames: ['Rafael Teixeira', 'Bruna Teixeira'],
    sharedDaysAgo: 17,
  },
  {
    label: 'Cousin Viktor',
    guestNames: ['Viktor Lindqvist'],
    maxParty: 2,
    sharedDaysAgo: 24,
    remindedDaysAgo: 5,
  },
  {
    label: 'Fatou & Moussa Diallo',
    guestNames: ['Fatou Diallo', 'Moussa Diallo'],
    sharedDaysAgo: 21,
  },
  { label: 'Sólveig Jónsdóttir', guestNames: ['Sólveig Jónsdóttir'], sharedDaysAgo: 14 },
  { label: 'Arjun & Meera Iyer', guestNames: ['Arjun Iyer', 'Meera Iyer'], sharedDaysAgo: 23 },
  {
    label: 'The Kowalskis',
    guestNames: ['Agnieszka Kowalska', 'Marek Kowalski', 'Ola Kowalska', 'Kuba Kowalski'],
  },
  { label: 'Martín Quiroga', guestNames: ['Martín Quiroga'], maxParty: 2 },
  { label: 'Liis & Kaarel Tamm', guestNames: ['Liis Tamm', 'Kaarel Tamm'] },
  {
    label: 'The Bianchis',
    guestNames: [
      'Elisa Bianchi',
      'Davide Bianchi',
      'Pietro Bianchi',
      'Viola Bianchi',
      'Leo Bianchi',
    ],
  },
];
