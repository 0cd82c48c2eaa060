import type { Phrases } from '../vocabulary';

/**
 * The vocabulary of column headings. A heading is recognised only if all its words are here, so
 * "Organization Name" is not a name. Case, accents, punctuation and digits are ignored.
 */
export const HEADER_WORDS = {
  firstName: {
    en: 'first, first name, first names, firstname, fname, given name, given names, forename, forenames, christian name',
    de: 'vorname, vornamen, rufname',
    fr: 'prénom, prénoms',
    es: 'nombre de pila, primer nombre',
    nl: 'voornaam, voornamen, roepnaam, voor',
  },
  lastName: {
    en: 'last, last name, last names, lastname, lname, surname, surnames, family name, second name',
    de: 'nachname, nachnamen, familienname, zuname',
    fr: 'nom de famille',
    es: 'apellido, apellidos, primer apellido, segundo apellido, apellido paterno, apellido materno',
    it: 'cognome, cognomi',
    nl: 'achternaam, familienaam',
  },
  surnamePrefix: { nl: 'tussenvoegsel, tussenvoegsels, tussenv, voorvoegsel' },
  name: {
    en: 'name, names, fullname, who, members, member, household members, family members, party members, group members, names in party, names in household',
    de: 'namen, wer, mitglieder, familienmitglieder, vor- und nachname, vor- und zuname, gastname',
    fr: 'nom, noms, qui, membres, membres du foyer',
    es: 'nombre, nombres, integrantes, miembros',
    it: 'nome, nomi, nominativo, nominativi, componenti',
    nl: 'naam, wie, leden, gezinsleden',
  },
  guest: {
    en: 'guest, invitee, attendee, person',
    de: 'gast',
    fr: 'invité, invitée, personne, convive',
    es: 'invitado, invitada, persona',
    it: 'invitato, ospite',
    nl: 'genodigde, persoon',
  },
  guests: {
    en: 'guests, invitees, attendees, people, persons, ppl',
    de: 'gäste, gaeste, personen, pers, teilnehmer',
    fr: 'invités, personnes, convives',
    es: 'invitados, personas, asistentes',
    it: 'invitati, ospiti, persone, partecipanti',
    nl: 'gasten, genodigden',
  },
  household: {
    en: 'household, households, party, invitation, envelope, addressee, addressed to, couple, mailing name, invite name, invite #, invite no, invite number',
    de: 'haushalt, haushalts, haushaltsname, einladung, einladungs, umschlag, familiengruppe',
    fr: 'foyer, ménage, enveloppe, faire-part, groupe familial',
    es: 'hogar, invitación, sobre, grupo familiar, unidad familiar, núcleo familiar',
    it: 'nucleo, nucleo familiare, gruppo familiare, invito, partecipazione, busta',
    nl: 'huishouden, gezin, uitnodiging, envelop',
  },
  /** A household in some files, and a side or a circle of friends in others. */
  group: {
    en: 'group, family',
    de: 'gruppe, gruppen, familie, familien',
    fr: 'groupe, famille',
    es: 'grupo, familia',
    it: 'gruppo, famiglia',
    nl: 'groep',
  },
  id: {
    en: 'id, code, key, ref, reference',
    de: 'kennung, haushaltsnummer, haushaltsnr, familiennummer, einladungsnummer',
    fr: 'identifiant',
    es: 'código, clave',
    it: 'codice',
    nl: 'gezinsnummer, groepsnummer',
  },
  /** An identifier in some files, and a count in others. */
  number: {
    en: 'number, numbers, no, num, #',
    de: 'nummer, nr',
    fr: 'numéro, n',
  },
  count: {
    en: 'count, total, size, seats, places, qty, quantity, amount, headcount, pax, max, maximum, invited, allowed, how many, number of, no of, # of, number in, no in, # in, party of',
    de: 'anzahl, anz, personenzahl, personenanzahl, gästezahl, gästeanzahl, plätze, gesamt, größe, haushaltsgröße, summe',
    fr: 'nb, nbr, nbre, nombre de personnes, effectif, couverts, taille, quantité',
    es: 'pases, cupos, plazas, boletos, lugares, cantidad, cant, cubiertos, tamaño',
    it: 'totale, posti, coperti, quanti, quantità',
    nl: 'aantal, totaal, plaatsen, grootte',
  },
  adult: {
    en: 'adult, adults',
    de: 'erwachsene, erwachsener, erw',
    fr: 'adulte, adultes',
    es: 'adulto, adultos',
    it: 'adulti',
    nl: 'volwassene, volwassenen',
  },
  child: {
    en: 'child, children, childrens, kid, kids, babies, infants',
    de: 'kind, kinder, kindes',
    fr: 'enfant, enfants, bébés',
    es: 'niño, niños, hijo, hijos, menores',
    it: 'bambino, bambini, figlio, figli',
    nl: 'kinderen',
  },
  companion: {
    en: 'partner, partners, spouse, husband, wife, companion, significant other, +, plus, plus one, plus ones, plusone, additional, extra, other guests, second, accompanying',
    de: 'partnerin, ehepartner, begleitung, begleitungen, begleiter, begleitperson, begleitpersonen, plus eins, weitere, zusätzliche',
    fr: 'conjoint, conjointe, partenaire, accompagnant, accompagnants, accompagnateur, accompagné, plus un, supplémentaire, supplémentaires',
    es: 'acompañante, acompañantes, pareja, cónyuge, adicional, adicionales',
    it: 'accompagnatore, accompagnatori, coniuge, consorte, compagno, aggiuntivi, più uno',
    nl: 'introducé, introducee, introducés, aanhang, plus één',
  },
  /** Not imported, but evidence that a row is the header. */
  other: {
    en: 'email, e-mail, mail, phone, telephone, tel, mobile, cell, address, street, city, state, zip, postcode, country, title, suffix, table, note, notes, comments, rsvp, status, attending, meal, meals, menus, dietary, allergies, side, tags, category, relationship, age, gift',
    de: 'telefon, handy, adresse, anschrift, straße, plz, ort, anrede, tisch, bemerkung, notiz, notizen, zusage, essen, alter',
    fr: 'courriel, portable, ville, civilité, remarques, commentaire, réponse, régime',
    es: 'correo, teléfono, móvil, dirección, ciudad, mesa, notas, observaciones, confirmado, menú, edad',
    it: 'cellulare, indirizzo, città, tavolo, conferma, età',
    nl: 'telefoon, adres, straat, woonplaats, plaats, tafel, opmerking, opmerkingen, dieet, leeftijd',
  },
  /** Carries no meaning in a heading. */
  filler: {
    en: 's, of, in, on, the, and, or, per, for, your, full, main, contact, primary, lead, head, display, formal, optional, required, reserved, definitely, has, gets, bringing, will you bring, will you be, are you',
    de: 'der, des, im, und, mit, auf, dem, vollständiger, voller',
    fr: 'de, du, d, l, la, le, et, sur, complet',
    es: 'a, del, el, en, y, completo, principal, asignados, permitidos',
    it: 'di, dell, della, dei, degli, e',
    nl: 'van, het, op, volledige',
  },
} satisfies Record<string, Phrases>;

export type HeaderTerm = keyof typeof HEADER_WORDS;
