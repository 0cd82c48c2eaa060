import { LIMITS, REPLY_RETENTION_DAYS } from '@rsvp/contract';
import type { Texts } from './en';

export const SPANISH_TEXTS: Texts = {
  locale: 'es-ES',
  languageName: 'Español',
  invitation: {
    heading: { singular: 'Te invitamos', plural: 'Os invitamos' },
    linkPreview: 'Abre tu invitación y dinos si puedes venir.',
    formatDate: (date) => date,
    // "y" becomes "e" before the sound /i/, as in "Ana e Inés".
    getConjunction: (nextName) => (/^h?[ií](?![aeou])/i.test(nextName) ? 'e' : 'y'),
    weekdaySeparator: ', ',
  },
  form: {
    attendingQuestion: { singular: '¿Nos acompañas?', plural: '¿Nos acompañáis?' },
    formatReplyBy: (date) => `Se ruega confirmar antes del ${date}`,
    yes: 'Sí, con mucho gusto',
    no: 'No, sintiéndolo mucho',
    attendeesQuestion: '¿Quién viene?',
    attendeesHint: 'Marca a cada persona y elige su plato',
    formatPartyLimit: (maxParty) =>
      maxParty === 1
        ? 'Esta invitación es para una persona'
        : `Esta invitación es para un máximo de ${maxParty} personas`,
    mealQuestion: '¿Qué te gustaría comer?',
    meal: 'Plato',
    keptMeal: 'Ya no está en el menú, pero te lo reservamos',
    firstPlusOne: { singular: 'Voy con acompañante', plural: 'Vamos con acompañante' },
    nextPlusOne: 'Y una persona más',
    formatPlusOne: (position) => `Acompañante ${position}`,
    plusOneName: 'Nombre de tu acompañante',
    attendeeCount: 'Número de personas',
    optional: '(opcional)',
    dietary: 'Alergias y dietas especiales',
    dietaryHint:
      'Indica a quién afecta cada una. La pareja lo verá y podrá comunicárselo a su catering.',
    note: 'Un mensaje para la pareja',
    submit: 'Enviar respuesta',
    submitChanges: 'Guardar cambios',
    cancelChanges: 'Mantener mi respuesta',
  },
  errors: {
    heading: 'Tu respuesta aún no se ha enviado',
    attendingRequired: 'Dinos si puedes venir',
    attendeeRequired: 'Marca al menos a una persona',
    attendeeUnknown:
      'La pareja ha modificado tu invitación. Revísala y vuelve a enviar tu respuesta',
    mealRequired: 'Elige un plato',
    mealUnavailable: 'Ese plato ya no está en el menú. Elige otro, por favor',
    formatTooLong: (maxLength, length) =>
      `Usa ${maxLength} caracteres como máximo (llevas ${length})`,
  },
  reply: {
    saved: '¡Gracias! Puedes cambiar tu respuesta hasta que se cierre la lista',
    delivered: 'Tu respuesta ya ha llegado a la pareja',
    deliveredHint:
      'Si tus planes han cambiado, envía una nueva respuesta aquí abajo. Sustituirá a la anterior.',
    closed: 'La lista de invitados está cerrada',
    closedHint: 'Si cambian tus planes, avisa directamente a la pareja.',
    closedWithoutReplyHint: 'Dile directamente a la pareja si puedes ir.',
    rejected: 'La lista de invitados está cerrada, así que esta respuesta no se ha enviado',
    rejectedHint: 'Abajo tienes lo que has escrito. Házselo llegar directamente a la pareja.',
    savedHeading: 'Tu respuesta anterior',
    answer: 'Tu respuesta',
    notAttending: 'No asiste',
    dietary: 'Alergias',
    note: 'Tu mensaje',
    addToCalendar: 'Añadir al calendario',
    change: 'Cambiar respuesta',
  },
  failures: {
    invalidLink: {
      heading: 'Este enlace ya no es válido',
      hint: 'Comprueba que has abierto el enlace completo o pide uno nuevo a la pareja.',
    },
    rateLimited: {
      heading: 'Demasiados intentos',
      hint: 'Espera un minuto y vuelve a intentarlo.',
    },
    unavailable: {
      heading: 'Esta página no está disponible ahora mismo',
      hint: 'Vuelve a intentarlo en un momento.',
    },
    bodyTooLarge: {
      heading: 'Esta respuesta es demasiado larga',
      hint: `Vuelve atrás y acórtala. Tienes ${LIMITS.dietaryLength} caracteres para las alergias y ${LIMITS.noteLength} para tu mensaje.`,
    },
    invalidRequest: {
      heading: 'No hemos podido leer esta respuesta',
      hint: 'Abre tu invitación y responde de nuevo.',
    },
    draftKept: {
      heading: 'Tu respuesta aún no está confirmada',
      hint: 'Todo lo que has escrito se conserva en esta página.',
    },
    retry: 'Volver a intentarlo',
  },
  navigation: {
    privacySummary: 'Sin cookies ni rastreo.',
    languages: 'Idioma',
    backToInvitation: 'Volver a la invitación',
  },
  privacy: {
    heading: 'Cómo se guarda tu respuesta',
    storedHeading: 'Qué se guarda',
    stored:
      'Los nombres de tu invitación, para cuántas personas es y el nombre que la pareja ha dado a tu grupo. También tu respuesta: quién viene, los platos, las alergias, tu mensaje y cuándo la enviaste. Nunca se te pide un correo electrónico ni un teléfono.',
    accessHeading: 'Quién puede verla',
    access:
      'La pareja, en su aplicación. Puede comunicar los nombres, los platos y las alergias a su catering y usarlos para organizar las mesas. Cualquiera que tenga tu enlace puede ver y cambiar tu respuesta, así que compártelo solo con los tuyos.',
    retentionHeading: 'Cuándo se borra',
    formatRetention: (date) =>
      `Tu respuesta se guarda en un servidor de la UE. Una vez que la lista está cerrada y la pareja ha recibido tu respuesta, se borra de allí a los ${REPLY_RETENTION_DAYS} días. Todo lo relativo a esta boda se borra del servidor el ${date}. La pareja conserva su propia copia.`,
    removalHeading: 'Cambiarla o eliminarla',
    removal:
      'Puedes cambiar tu respuesta hasta que se cierre la lista. Si quieres que los nombres y la respuesta se borren antes, pide a la pareja que elimine tu invitación.',
    trackingHeading: 'Sin rastreo',
    tracking:
      'Estas páginas no usan cookies ni analíticas, no muestran anuncios y no cargan nada de otros sitios.',
  },
};
