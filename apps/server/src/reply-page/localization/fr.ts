import { LIMITS, REPLY_RETENTION_DAYS } from '@rsvp/contract';
import type { Texts } from './en';

// French puts a no-break space (U+00A0) before "?", "!" and ":".
export const FRENCH_TEXTS: Texts = {
  locale: 'fr-FR',
  languageName: 'Français',
  invitation: {
    heading: { singular: 'Nous vous invitons', plural: 'Nous vous invitons' },
    linkPreview: 'Ouvrez votre invitation et dites-nous si vous serez des nôtres.',
    // Intl omits the ordinal suffix of the first day of a month.
    formatDate: (date) => date.replace(/^1 /, '1er '),
    getConjunction: () => 'et',
    weekdaySeparator: ' ',
  },
  form: {
    attendingQuestion: {
      singular: 'Serez-vous des nôtres\u00A0?',
      plural: 'Serez-vous des nôtres\u00A0?',
    },
    formatReplyBy: (date) => `Merci de répondre d’ici le ${date}`,
    yes: 'Oui, avec plaisir',
    no: 'Non, malheureusement',
    attendeesQuestion: 'Qui sera là\u00A0?',
    attendeesHint: 'Cochez chaque personne et choisissez son plat',
    formatPartyLimit: (maxParty) =>
      maxParty === 1
        ? 'Cette invitation est pour une personne'
        : `Cette invitation est pour ${maxParty} personnes au maximum`,
    mealQuestion: 'Quel plat vous ferait plaisir\u00A0?',
    meal: 'Plat',
    keptMeal: 'N’est plus au menu, mais vous reste réservé',
    firstPlusOne: { singular: 'Je viens avec quelqu’un', plural: 'Nous venons avec quelqu’un' },
    nextPlusOne: 'Et une personne de plus',
    formatPlusOne: (position) => `Accompagnant ${position}`,
    plusOneName: 'Nom de cette personne',
    attendeeCount: 'Nombre de personnes',
    optional: '(facultatif)',
    dietary: 'Allergies et régimes alimentaires',
    dietaryHint:
      'Précisez qui est concerné. Les mariés verront ces informations et pourront les transmettre à leur traiteur.',
    note: 'Un mot pour les mariés',
    submit: 'Envoyer la réponse',
    submitChanges: 'Enregistrer les modifications',
    cancelChanges: 'Garder ma réponse',
  },
  errors: {
    heading: 'Votre réponse n’a pas encore été envoyée',
    attendingRequired: 'Dites-nous si vous pouvez venir',
    attendeeRequired: 'Cochez au moins une personne',
    attendeeUnknown:
      'Les mariés ont modifié votre invitation. Vérifiez-la, puis renvoyez votre réponse',
    mealRequired: 'Choisissez un plat',
    mealUnavailable: 'Ce plat n’est plus au menu. Merci d’en choisir un autre',
    formatTooLong: (maxLength, length) =>
      `Limitez-vous à ${maxLength} caractères (${length} actuellement)`,
  },
  reply: {
    saved: 'Merci\u00A0! Vous pouvez modifier votre réponse jusqu’à la clôture de la liste',
    delivered: 'Votre réponse a été transmise aux mariés',
    deliveredHint:
      'Si vos projets ont changé, envoyez une nouvelle réponse ci-dessous. Elle remplacera la précédente.',
    closed: 'La liste des invités est close',
    closedHint: 'En cas de changement, prévenez directement les mariés.',
    closedWithoutReplyHint: 'Dites directement aux mariés si vous pouvez venir.',
    rejected: 'La liste des invités est close, cette réponse n’a donc pas été envoyée',
    rejectedHint:
      'Ce que vous avez saisi figure ci-dessous. Transmettez-le directement aux mariés.',
    savedHeading: 'Votre réponse précédente',
    answer: 'Votre réponse',
    notAttending: 'Ne vient pas',
    dietary: 'Allergies',
    note: 'Votre mot',
    addToCalendar: 'Ajouter au calendrier',
    change: 'Modifier la réponse',
  },
  failures: {
    invalidLink: {
      heading: 'Ce lien n’est plus valide',
      hint: 'Vérifiez que vous avez ouvert le lien en entier, ou demandez-en un nouveau aux mariés.',
    },
    rateLimited: {
      heading: 'Trop de tentatives',
      hint: 'Patientez une minute, puis réessayez.',
    },
    unavailable: {
      heading: 'Cette page est indisponible pour le moment',
      hint: 'Merci de réessayer dans un instant.',
    },
    bodyTooLarge: {
      heading: 'Cette réponse est trop longue',
      hint: `Revenez en arrière pour la raccourcir. Vous disposez de ${LIMITS.dietaryLength} caractères pour les allergies et de ${LIMITS.noteLength} pour votre mot.`,
    },
    invalidRequest: {
      heading: 'Nous n’avons pas pu lire cette réponse',
      hint: 'Ouvrez votre invitation et répondez à nouveau.',
    },
    draftKept: {
      heading: 'Votre réponse n’est pas encore confirmée',
      hint: 'Tout ce que vous avez saisi est conservé sur cette page.',
    },
    retry: 'Réessayer',
  },
  navigation: {
    privacySummary: 'Ni cookies, ni suivi.',
    languages: 'Langue',
    backToInvitation: 'Retour à l’invitation',
  },
  privacy: {
    heading: 'Ce que devient votre réponse',
    storedHeading: 'Ce qui est conservé',
    stored:
      'Les noms figurant sur votre invitation, le nombre de personnes prévu et le nom que les mariés ont donné à votre foyer. Puis votre réponse\u00A0: qui vient, les plats, les allergies, votre mot et le moment de l’envoi. Aucune adresse e-mail ni aucun numéro de téléphone ne vous est demandé.',
    accessHeading: 'Qui peut la voir',
    access:
      'Les mariés, dans leur application. Ils peuvent transmettre les noms, les plats et les allergies à leur traiteur et s’en servir pour le plan de table. Toute personne ayant votre lien peut voir et modifier votre réponse\u00A0: ne le partagez qu’au sein de votre foyer.',
    retentionHeading: 'Quand elle est supprimée',
    formatRetention: (date) =>
      `Votre réponse est conservée sur un serveur situé dans l’UE. Une fois la liste close et votre réponse reçue par les mariés, elle en est supprimée au bout de ${REPLY_RETENTION_DAYS} jours. Tout ce qui concerne ce mariage est supprimé du serveur le ${date}. Les mariés gardent leur propre copie.`,
    removalHeading: 'La modifier ou l’effacer',
    removal:
      'Vous pouvez modifier votre réponse jusqu’à la clôture de la liste. Pour faire effacer vos noms et votre réponse plus tôt, demandez aux mariés de supprimer votre invitation.',
    trackingHeading: 'Aucun suivi',
    tracking:
      'Ces pages ne déposent aucun cookie, n’affichent aucune publicité, ne mesurent pas l’audience et ne chargent rien depuis d’autres sites.',
  },
};
