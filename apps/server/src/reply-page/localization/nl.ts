import { LIMITS, REPLY_RETENTION_DAYS } from '@rsvp/contract';
import type { Texts } from './en';

export const DUTCH_TEXTS: Texts = {
  locale: 'nl-NL',
  languageName: 'Nederlands',
  invitation: {
    heading: { singular: 'Je bent uitgenodigd', plural: 'Jullie zijn uitgenodigd' },
    linkPreview: 'Open je uitnodiging en laat ons weten of je erbij bent.',
    formatDate: (date) => date,
    getConjunction: () => 'en',
    weekdaySeparator: ' ',
  },
  form: {
    attendingQuestion: {
      singular: 'Vier je het met ons mee?',
      plural: 'Vieren jullie het met ons mee?',
    },
    formatReplyBy: (date) => `We horen het graag uiterlijk ${date}`,
    yes: 'Ja, heel graag',
    no: 'Nee, helaas niet',
    attendeesQuestion: 'Wie komen er?',
    attendeesHint: 'Vink aan wie er komt en kies per persoon een gerecht',
    formatPartyLimit: (maxParty) =>
      maxParty === 1
        ? 'Deze uitnodiging is voor één persoon'
        : `Deze uitnodiging is voor maximaal ${maxParty} personen`,
    mealQuestion: 'Wat wil je graag eten?',
    meal: 'Gerecht',
    keptMeal: 'Niet meer op het menu, maar blijft voor je staan',
    firstPlusOne: { singular: 'Ik neem iemand mee', plural: 'We nemen iemand mee' },
    nextPlusOne: 'En nog iemand',
    formatPlusOne: (position) => `Gast ${position}`,
    plusOneName: 'Naam van je gast',
    attendeeCount: 'Aantal personen',
    optional: '(optioneel)',
    dietary: 'Allergieën en dieetwensen',
    dietaryHint:
      'Zet erbij om wie het gaat. Het bruidspaar ziet dit en kan het doorgeven aan de cateraar.',
    note: 'Een berichtje voor het bruidspaar',
    submit: 'Antwoord versturen',
    submitChanges: 'Wijzigingen opslaan',
    cancelChanges: 'Antwoord zo laten',
  },
  errors: {
    heading: 'Je antwoord is nog niet verstuurd',
    attendingRequired: 'Laat ons weten of je erbij bent',
    attendeeRequired: 'Vink minstens één persoon aan',
    attendeeUnknown:
      'Het bruidspaar heeft je uitnodiging aangepast. Controleer die en verstuur je antwoord opnieuw',
    mealRequired: 'Kies een gerecht',
    mealUnavailable: 'Dit gerecht staat niet meer op het menu. Kies een ander gerecht',
    formatTooLong: (maxLength, length) => `Gebruik maximaal ${maxLength} tekens (nu ${length})`,
  },
  reply: {
    saved: 'Bedankt! Je kunt je antwoord wijzigen totdat de lijst sluit',
    delivered: 'Je antwoord is doorgegeven aan het bruidspaar',
    deliveredHint:
      'Zijn je plannen veranderd? Verstuur hieronder een nieuw antwoord. Dat vervangt het vorige.',
    closed: 'De gastenlijst is gesloten',
    closedHint: 'Verandert er iets? Laat het het bruidspaar dan rechtstreeks weten.',
    closedWithoutReplyHint: 'Laat het bruidspaar rechtstreeks weten of je erbij bent.',
    rejected: 'De gastenlijst is gesloten, dus dit antwoord is niet verstuurd',
    rejectedHint:
      'Hieronder staat wat je hebt ingevuld. Geef het rechtstreeks door aan het bruidspaar.',
    savedHeading: 'Je eerdere antwoord',
    answer: 'Je antwoord',
    notAttending: 'Komt niet',
    dietary: 'Allergieën',
    note: 'Je berichtje',
    addToCalendar: 'In je agenda zetten',
    change: 'Antwoord wijzigen',
  },
  failures: {
    invalidLink: {
      heading: 'Deze link is niet meer geldig',
      hint: 'Controleer of je de hele link hebt geopend, of vraag het bruidspaar om een nieuwe.',
    },
    rateLimited: {
      heading: 'Te veel pogingen',
      hint: 'Wacht een minuut en probeer het dan opnieuw.',
    },
    unavailable: {
      heading: 'Deze pagina is even niet beschikbaar',
      hint: 'Probeer het zo meteen opnieuw.',
    },
    bodyTooLarge: {
      heading: 'Dit antwoord is te lang',
      hint: `Ga terug en kort het in. Je hebt ${LIMITS.dietaryLength} tekens voor allergieën en ${LIMITS.noteLength} voor je berichtje.`,
    },
    invalidRequest: {
      heading: 'We konden dit antwoord niet lezen',
      hint: 'Open je uitnodiging en antwoord opnieuw.',
    },
    draftKept: {
      heading: 'Je antwoord is nog niet bevestigd',
      hint: 'Alles wat je hebt ingevuld, blijft op deze pagina bewaard.',
    },
    retry: 'Opnieuw proberen',
  },
  navigation: {
    privacySummary: 'Geen cookies, geen tracking.',
    languages: 'Taal',
    backToInvitation: 'Terug naar de uitnodiging',
  },
  privacy: {
    heading: 'Zo wordt je antwoord bewaard',
    storedHeading: 'Wat er wordt bewaard',
    stored:
      'De namen op je uitnodiging, voor hoeveel personen die geldt en de naam die het bruidspaar je huishouden heeft gegeven. Daarnaast je antwoord: wie er komen, gerechten, allergieën, je berichtje en wanneer je het verstuurde. Er wordt nooit om een e-mailadres of telefoonnummer gevraagd.',
    accessHeading: 'Wie het kan zien',
    access:
      'Het bruidspaar, in de app. Zij kunnen namen, gerechten en allergieën doorgeven aan de cateraar en gebruiken voor de tafelschikking. Iedereen met jouw link kan je antwoord zien en wijzigen, dus deel hem alleen binnen je huishouden.',
    retentionHeading: 'Wanneer het wordt verwijderd',
    formatRetention: (date) =>
      `Je antwoord staat op een server in de EU. Zodra de lijst gesloten is en het bruidspaar je antwoord heeft ontvangen, wordt het daar na ${REPLY_RETENTION_DAYS} dagen verwijderd. Op ${date} wordt alles over deze bruiloft van de server verwijderd. Het bruidspaar houdt een eigen kopie.`,
    removalHeading: 'Wijzigen of wissen',
    removal:
      'Je kunt je antwoord wijzigen totdat de lijst sluit. Wil je dat de namen en het antwoord eerder worden gewist, vraag het bruidspaar dan je uitnodiging te verwijderen.',
    trackingHeading: 'Geen tracking',
    tracking:
      'Deze pagina’s plaatsen geen cookies, tonen geen advertenties, gebruiken geen analysetools en laden niets van andere sites.',
  },
};
