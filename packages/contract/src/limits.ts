/** Text lengths are counted in Unicode code points, after `normalizeText`. */
export const LIMITS = {
  eventNameLength: 80,
  venueLength: 120,
  replyPageMessageLength: 500,
  mealCount: 12,
  mealLabelLength: 40,
  householdLabelLength: 60,
  guestCount: 20,
  guestNameLength: 80,
  maxParty: 20,
  dietaryLength: 500,
  noteLength: 1000,
  activeInvitesPerEvent: 2000,
  tokensPerEvent: 10_000,
  requestBodyBytes: 64 * 1024,
} as const;

export const TOKEN_LENGTH = 32;
