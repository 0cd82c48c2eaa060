import { LIMITS, REPLY_RETENTION_DAYS } from '@rsvp/contract';
import type { Texts } from './en';

/** The article is elided before the days whose names start with a vowel: otto and undici. */
function addArticle(date: string): string {
  return /^(8|11) /.test(date) ? `l’${date}` : `il ${date}`;
}

export const ITALIAN_TEXTS: Texts = {
  locale: 'it-IT',
  languageName: 'Italiano',
  invitation: {
    heading: { singular: 'Un invito per te', plural: 'Un invito per voi' },
    linkPreview: 'Apri il tuo invito e facci sapere se ci sarai.',
    // Intl omits the ordinal indicator of the first day of a month.
    formatDate: (date) => date.replace(/^1 /, '1º '),
    getConjunction: () => 'e',
    weekdaySeparator: ' ',
  },
  form: {
    attendingQuestion: { singular: 'Sarai dei nostri?', plural: 'Sarete dei nostri?' },
    formatReplyBy: (date) => `È gradita conferma entro ${addArticle(date)}`,
    yes: 'Sì, con piacere',
    no: 'No, purtroppo',
    attendeesQuestion: 'Chi ci sarà?',
    attendeesHint: 'Seleziona ogni persona e scegli il suo piatto',
    formatPartyLimit: (maxParty) =>
      maxParty === 1
        ? 'Questo invito è per una persona'
        : `Questo invito è per un massimo di ${maxParty} persone`,
    mealQuestion: 'Cosa ti piacerebbe mangiare?',
    meal: 'Piatto',
    keptMeal: 'Non è più nel menù, ma resta riservato per te',
    firstPlusOne: { singular: 'Porto una persona con me', plural: 'Portiamo una persona con noi' },
    nextPlusOne: 'E un’altra persona',
    formatPlusOne: (position) => `Ospite ${position}`,
    plusOneName: 'Nome dell’ospite',
    attendeeCount: 'Numero di persone',
    optional: '(facoltativo)',
    dietary: 'Allergie ed esigenze alimentari',
    dietaryHint: 'Indica chi riguardano. Gli sposi le vedranno e potranno comunicarle al catering.',
    note: 'Un messaggio per gli sposi',
    submit: 'Invia la risposta',
    submitChanges: 'Salva le modifiche',
    cancelChanges: 'Mantieni la risposta',
  },
  errors: {
    heading: 'La tua risposta non è ancora stata inviata',
    attendingRequired: 'Facci sapere se ci sarai',
    attendeeRequired: 'Seleziona almeno una persona',
    attendeeUnknown:
      'Gli sposi hanno modificato l’invito. Controllalo e invia di nuovo la risposta',
    mealRequired: 'Scegli un piatto',
    mealUnavailable: 'Questo piatto non è più nel menù. Scegline un altro',
    formatTooLong: (maxLength, length) =>
      `Usa al massimo ${maxLength} caratteri (ora sono ${length})`,
  },
  reply: {
    saved: 'Grazie! Puoi modificare la risposta fino alla chiusura della lista',
    delivered: 'La tua risposta è stata consegnata agli sposi',
    deliveredHint:
      'Se i tuoi programmi sono cambiati, invia una nuova risposta qui sotto. Sostituirà la precedente.',
    closed: 'La lista degli invitati è chiusa',
    closedHint: 'Se cambia qualcosa, avvisa direttamente gli sposi.',
    closedWithoutReplyHint: 'Fai sapere direttamente agli sposi se ci sarai.',
    rejected: 'La lista degli invitati è chiusa, quindi questa risposta non è stata inviata',
    rejectedHint: 'Qui sotto trovi ciò che hai scritto. Comunicalo direttamente agli sposi.',
    savedHeading: 'La tua risposta precedente',
    answer: 'Risposta',
    notAttending: 'Non ci sarà',
    dietary: 'Allergie',
    note: 'Messaggio',
    addToCalendar: 'Aggiungi al calendario',
    change: 'Modifica la risposta',
  },
  failures: {
    invalidLink: {
      heading: 'Questo link non è più valido',
      hint: 'Controlla di aver aperto il link completo, oppure chiedine uno nuovo agli sposi.',
    },
    rateLimited: {
      heading: 'Troppi tentativi',
      hint: 'Attendi un minuto, poi riprova.',
    },
    unavailable: {
      heading: 'Questa pagina al momento non è disponibile',
      hint: 'Riprova tra qualche istante.',
    },
    bodyTooLarge: {
      heading: 'Questa risposta è troppo lunga',
      hint: `Torna indietro e accorciala. Hai ${LIMITS.dietaryLength} caratteri per le allergie e ${LIMITS.noteLength} per il messaggio.`,
    },
    invalidRequest: {
      heading: 'Non siamo riusciti a leggere la risposta',
      hint: 'Apri il tuo invito e rispondi di nuovo.',
    },
    draftKept: {
      heading: 'La tua risposta non è ancora confermata',
      hint: 'Tutto ciò che hai inserito resta su questa pagina.',
    },
    retry: 'Riprova',
  },
  navigation: {
    privacySummary: 'Niente cookie, niente tracciamento.',
    languages: 'Lingua',
    backToInvitation: 'Torna all’invito',
  },
  privacy: {
    heading: 'Come è conservata la tua risposta',
    storedHeading: 'Cosa viene conservato',
    stored:
      'I nomi sul tuo invito, per quante persone vale e il nome che gli sposi hanno dato al tuo gruppo. Poi la tua risposta: chi ci sarà, i piatti, le allergie, il messaggio e quando l’hai inviata. Non ti vengono mai chiesti un indirizzo email o un numero di telefono.',
    accessHeading: 'Chi può vederla',
    access:
      'Gli sposi, nella loro app. Possono comunicare nomi, piatti e allergie al catering e usarli per la disposizione dei tavoli. Chiunque abbia il tuo link può vedere e modificare la risposta, quindi condividilo solo in famiglia.',
    retentionHeading: 'Quando viene cancellata',
    formatRetention: (date) =>
      `La tua risposta è conservata su un server nell’UE. Quando la lista è chiusa e gli sposi hanno ricevuto la risposta, questa viene cancellata dal server dopo ${REPLY_RETENTION_DAYS} giorni. Tutto ciò che riguarda questo matrimonio viene cancellato dal server ${addArticle(date)}. Gli sposi conservano la propria copia.`,
    removalHeading: 'Modificarla o eliminarla',
    removal:
      'Puoi modificare la risposta fino alla chiusura della lista. Per far cancellare prima i nomi e la risposta, chiedi agli sposi di eliminare il tuo invito.',
    trackingHeading: 'Nessun tracciamento',
    tracking:
      'Queste pagine non usano cookie né strumenti di analisi, non mostrano pubblicità e non caricano nulla da altri siti.',
  },
};
