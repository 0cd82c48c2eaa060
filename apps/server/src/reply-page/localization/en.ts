import { LIMITS, REPLY_RETENTION_DAYS } from '@rsvp/contract';

/** Returns the word that precedes the last name of a list. */
const getConjunction: (nextName: string) => string = () => 'and';

/** The source catalogue. `singular` and `plural` follow the number of invited guests. */
export const ENGLISH_TEXTS = {
  locale: 'en-GB',
  languageName: 'English',
  invitation: {
    heading: { singular: 'You’re invited', plural: 'You’re invited' },
    linkPreview: 'Open your invitation and let us know if you can come.',
    formatDate: (date: string) => date,
    getConjunction,
    weekdaySeparator: ' ',
  },
  form: {
    attendingQuestion: { singular: 'Will you join us?', plural: 'Will you join us?' },
    formatReplyBy: (date: string) => `Please reply by ${date}`,
    yes: 'Yes, with pleasure',
    no: 'No, with regret',
    attendeesQuestion: 'Who’s coming?',
    attendeesHint: 'Tick each person and choose their meal',
    formatPartyLimit: (maxParty: number): string =>
      maxParty === 1
        ? 'This invitation is for one person'
        : `This invitation is for up to ${maxParty} people`,
    mealQuestion: 'What would you like to eat?',
    meal: 'Meal',
    keptMeal: 'No longer on the menu, but kept for you',
    firstPlusOne: { singular: 'I’m bringing a guest', plural: 'We’re bringing a guest' },
    nextPlusOne: 'And another guest',
    formatPlusOne: (position: number) => `Guest ${position}`,
    plusOneName: 'Your guest’s name',
    attendeeCount: 'Number of people',
    optional: '(optional)',
    dietary: 'Allergies and dietary needs',
    dietaryHint:
      'Please say who each one is for. The couple will see this and may pass it to their caterer.',
    note: 'A note for the couple',
    submit: 'Send reply',
    submitChanges: 'Save changes',
    cancelChanges: 'Keep my reply as it is',
  },
  errors: {
    heading: 'Your reply hasn’t been sent yet',
    attendingRequired: 'Let us know if you can come',
    attendeeRequired: 'Tick at least one person',
    attendeeUnknown:
      'The couple has updated your invitation. Please check it and send your reply again',
    mealRequired: 'Choose a meal',
    mealUnavailable: 'That meal is no longer on the menu. Please choose another',
    formatTooLong: (maxLength: number, length: number) =>
      `Use ${maxLength} characters or fewer (you have ${length})`,
  },
  reply: {
    saved: 'Thanks, you can change this until the list closes',
    delivered: 'Your reply has been passed to the couple',
    deliveredHint:
      'If your plans have changed, send a new reply below. It replaces the earlier one.',
    closed: 'The guest list is closed',
    closedHint: 'If your plans change, please tell the couple directly.',
    closedWithoutReplyHint: 'Please tell the couple directly whether you can come.',
    rejected: 'The guest list is closed, so this reply wasn’t sent',
    rejectedHint: 'What you wrote is below. Please pass it on to the couple directly.',
    savedHeading: 'Your earlier reply',
    answer: 'Your reply',
    notAttending: 'Not coming',
    dietary: 'Allergies',
    note: 'Your note',
    addToCalendar: 'Add to calendar',
    change: 'Change reply',
  },
  failures: {
    invalidLink: {
      heading: 'This link is no longer valid',
      hint: 'Check that you opened the whole link, or ask the couple to send you a new one.',
    },
    rateLimited: {
      heading: 'Too many attempts',
      hint: 'Please wait a minute, then try again.',
    },
    unavailable: {
      heading: 'This page is temporarily unavailable',
      hint: 'Please try again in a moment.',
    },
    bodyTooLarge: {
      heading: 'That reply is too long to send',
      hint: `Please go back and shorten it. There’s room for ${LIMITS.dietaryLength} characters about allergies and ${LIMITS.noteLength} in your note.`,
    },
    invalidRequest: {
      heading: 'We couldn’t read that reply',
      hint: 'Please open your invitation and send it again.',
    },
    draftKept: {
      heading: 'Your reply hasn’t been confirmed yet',
      hint: 'Everything you entered is kept on this page.',
    },
    retry: 'Try again',
  },
  navigation: {
    privacySummary: 'No cookies, no tracking.',
    languages: 'Language',
    backToInvitation: 'Back to your invitation',
  },
  privacy: {
    heading: 'How your reply is kept',
    storedHeading: 'What is stored',
    stored:
      'The names on your invitation, how many people it is for and the name the couple gave your household. Then your reply: who is coming, meals, allergies, your note and when you sent it. You are never asked for an email address or a phone number.',
    accessHeading: 'Who can see it',
    access:
      'The couple, in their app. They may pass names, meals and allergies to their caterer and use them for the seating plan. Anyone with your link can see and change your reply, so keep it within your household.',
    retentionHeading: 'When it is deleted',
    formatRetention: (date: string) =>
      `Your reply is held on a server in the EU. Once the list is closed and the couple has received your reply, it is deleted there after ${REPLY_RETENTION_DAYS} days. Everything about this wedding is deleted from the server on ${date}. The couple keeps their own copy.`,
    removalHeading: 'Changing or removing it',
    removal:
      'You can change your reply until the list closes. To have your names and reply erased sooner, ask the couple to delete your invitation.',
    trackingHeading: 'No tracking',
    tracking:
      'These pages set no cookies, show no ads, use no analytics and load nothing from other sites.',
  },
};

/** Every catalogue has this type, so a missing translation fails the type check. */
export type Texts = typeof ENGLISH_TEXTS;
