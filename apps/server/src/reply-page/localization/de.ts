import { LIMITS, REPLY_RETENTION_DAYS } from '@rsvp/contract';
import type { Texts } from './en';

export const GERMAN_TEXTS: Texts = {
  locale: 'de-DE',
  languageName: 'Deutsch',
  invitation: {
    heading: { singular: 'Du bist eingeladen', plural: 'Ihr seid eingeladen' },
    linkPreview: 'Öffne deine Einladung und sag uns, ob du dabei bist.',
    formatDate: (date) => date,
    getConjunction: () => 'und',
    weekdaySeparator: ', ',
  },
  form: {
    attendingQuestion: { singular: 'Feierst du mit uns?', plural: 'Feiert ihr mit uns?' },
    formatReplyBy: (date) => `Wir bitten um Antwort bis zum ${date}`,
    yes: 'Ja, sehr gerne',
    no: 'Nein, leider nicht',
    attendeesQuestion: 'Wer ist dabei?',
    attendeesHint: 'Bitte Personen ankreuzen und je ein Gericht wählen',
    formatPartyLimit: (maxParty) =>
      maxParty === 1
        ? 'Diese Einladung gilt für eine Person'
        : `Diese Einladung gilt für bis zu ${maxParty} Personen`,
    mealQuestion: 'Was möchtest du essen?',
    meal: 'Gericht',
    keptMeal: 'Nicht mehr auf der Karte, bleibt aber vorgemerkt',
    firstPlusOne: { singular: 'Ich bringe jemanden mit', plural: 'Wir bringen jemanden mit' },
    nextPlusOne: 'Und noch eine Begleitung',
    formatPlusOne: (position) => `Begleitung ${position}`,
    plusOneName: 'Name der Begleitung',
    attendeeCount: 'Anzahl der Personen',
    optional: '(optional)',
    dietary: 'Allergien und Ernährungswünsche',
    dietaryHint:
      'Bitte schreib dazu, wen es betrifft. Das Paar sieht diese Angaben und kann sie ans Catering weitergeben.',
    note: 'Eine Nachricht an das Paar',
    submit: 'Antwort senden',
    submitChanges: 'Änderungen speichern',
    cancelChanges: 'Antwort beibehalten',
  },
  errors: {
    heading: 'Deine Antwort wurde noch nicht gesendet',
    attendingRequired: 'Bitte sag zu oder ab',
    attendeeRequired: 'Wähle mindestens eine Person aus',
    attendeeUnknown:
      'Das Paar hat die Einladung geändert. Bitte prüfe sie und sende deine Antwort noch einmal',
    mealRequired: 'Wähle ein Gericht',
    mealUnavailable: 'Dieses Gericht steht nicht mehr auf der Karte. Bitte wähle ein anderes',
    formatTooLong: (maxLength, length) =>
      `Verwende höchstens ${maxLength} Zeichen (zurzeit ${length})`,
  },
  reply: {
    saved: 'Danke! Du kannst die Antwort ändern, bis die Liste geschlossen wird',
    delivered: 'Deine Antwort wurde an das Paar übermittelt',
    deliveredHint:
      'Falls sich etwas geändert hat, sende unten eine neue Antwort. Sie ersetzt die bisherige.',
    closed: 'Die Gästeliste ist geschlossen',
    closedHint: 'Falls sich etwas ändert, sag dem Paar bitte direkt Bescheid.',
    closedWithoutReplyHint: 'Bitte sag direkt beim Paar zu oder ab.',
    rejected: 'Die Gästeliste ist geschlossen, deshalb wurde diese Antwort nicht gesendet',
    rejectedHint: 'Deine Angaben stehen unten. Bitte gib sie direkt an das Paar weiter.',
    savedHeading: 'Deine bisherige Antwort',
    answer: 'Antwort',
    notAttending: 'Nicht dabei',
    dietary: 'Allergien',
    note: 'Nachricht',
    addToCalendar: 'Im Kalender eintragen',
    change: 'Antwort ändern',
  },
  failures: {
    invalidLink: {
      heading: 'Dieser Link ist nicht mehr gültig',
      hint: 'Prüfe, ob du den ganzen Link geöffnet hast, oder bitte das Paar um einen neuen.',
    },
    rateLimited: {
      heading: 'Zu viele Versuche',
      hint: 'Bitte warte eine Minute und versuche es dann noch einmal.',
    },
    unavailable: {
      heading: 'Diese Seite ist gerade nicht erreichbar',
      hint: 'Bitte versuche es gleich noch einmal.',
    },
    bodyTooLarge: {
      heading: 'Diese Antwort ist zu lang',
      hint: `Bitte geh zurück und kürze sie. Für Allergien ist Platz für ${LIMITS.dietaryLength} Zeichen, für deine Nachricht für ${LIMITS.noteLength}.`,
    },
    invalidRequest: {
      heading: 'Wir konnten diese Antwort nicht lesen',
      hint: 'Bitte öffne deine Einladung und antworte noch einmal.',
    },
    draftKept: {
      heading: 'Deine Antwort ist noch nicht bestätigt',
      hint: 'Alle Angaben bleiben auf dieser Seite erhalten.',
    },
    retry: 'Erneut versuchen',
  },
  navigation: {
    privacySummary: 'Keine Cookies, kein Tracking.',
    languages: 'Sprache',
    backToInvitation: 'Zurück zur Einladung',
  },
  privacy: {
    heading: 'Was mit deiner Antwort passiert',
    storedHeading: 'Was gespeichert wird',
    stored:
      'Die Namen auf deiner Einladung, für wie viele Personen sie gilt und wie das Paar deinen Haushalt genannt hat. Dazu deine Antwort: wer kommt, Gerichte, Allergien, deine Nachricht und wann du sie gesendet hast. Nach einer E-Mail-Adresse oder Telefonnummer wirst du nie gefragt.',
    accessHeading: 'Wer es sehen kann',
    access:
      'Das Paar, in seiner App. Es kann Namen, Gerichte und Allergien ans Catering weitergeben und für die Sitzordnung verwenden. Wer deinen Link hat, kann deine Antwort sehen und ändern. Teile ihn deshalb nur in deinem Haushalt.',
    retentionHeading: 'Wann es gelöscht wird',
    formatRetention: (date) =>
      `Deine Antwort liegt auf einem Server in der EU. Sobald die Liste geschlossen ist und das Paar deine Antwort erhalten hat, wird sie dort nach ${REPLY_RETENTION_DAYS} Tagen gelöscht. Am ${date} wird alles zu dieser Hochzeit vom Server gelöscht. Das Paar behält seine eigene Kopie.`,
    removalHeading: 'Ändern oder löschen',
    removal:
      'Du kannst deine Antwort ändern, bis die Liste geschlossen wird. Sollen Namen und Antwort früher gelöscht werden, bitte das Paar, deine Einladung zu löschen.',
    trackingHeading: 'Kein Tracking',
    tracking:
      'Diese Seiten setzen keine Cookies, zeigen keine Werbung, nutzen keine Analysedienste und laden nichts von anderen Websites.',
  },
};
