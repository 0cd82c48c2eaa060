import { HEADER_WORDS } from '../columns/header-words';
import { createPhraseSet } from '../vocabulary';

/** Honorifics and kinship terms, which precede a name and are not a first name. */
export const TITLES = createPhraseSet({
  en: 'mr, mrs, ms, miss, mx, master, dr, drs, doctor, prof, professor, rev, reverend, fr, father, rabbi, pastor, sir, dame, lord, lady, hon, judge, capt, captain, col, lt, sgt, aunt, auntie, aunty, uncle, cousin, grandma, grandpa, granny, grandad, granddad, nana, mum, mom, dad',
  de: 'herr, herrn, frau, hr, tante, onkel, oma, opa, mama, papa, cousine',
  fr: 'm, mme, mlle, monsieur, madame, mademoiselle, oncle, tonton, tata, tatie, mamie, papi, papy, maman',
  es: 'sr, sra, srta, señor, señora, dra, doña, dña, tío, tía, abuelo, abuela',
  it: 'sig, sig.ra, sig.na, signor, signora, dott, dott.ssa, avv, ing, zio, zia, nonno, nonna, mamma',
  nl: 'dhr, mevr, mw, meneer, mevrouw, oom',
});

export const SUFFIXES = createPhraseSet({
  en: 'jr, sr, jnr, snr, ii, iii, iv, esq, phd, ph.d, md, m.d, dds, obe, mbe',
});

/** The words that begin a surname such as "van der Hoeken". */
export const SURNAME_PARTICLES = createPhraseSet({
  en: 'st, mac, mc',
  de: 'von, vom, zu, zur, der',
  fr: 'de, du, des, le, la',
  es: 'del, los, las, dos, el',
  it: 'di, da, dal, dalla, della, dello, dei, degli, lo',
  nl: "van, den, ten, ter, te, het, 't, vd, v.d",
});

/** The second word of a double first name, as in "Mary Ann" or "Juan Carlos". */
export const SECOND_FIRST_NAMES = createPhraseSet({
  en: 'ann, anne, beth, ellen, jane, jean, jo, kate, lou, louise, lynn, mae, sue',
  fr: 'marie, claire, sophie, pierre, luc, baptiste',
  es: 'maría, josé, luis, luisa, carlos, manuel, antonio, ángel, pablo, javier, miguel, isabel, elena, teresa, belén, jesús',
  it: 'grazia, paola, luca',
});

/** The words that make "Familie Weber" the name of a family, not of a person. */
export const FAMILY_WORDS = createPhraseSet({
  en: 'family, fam, household',
  de: 'familie, ehepaar, eheleute',
  fr: 'famille',
  es: 'familia, flia',
  it: 'famiglia',
  nl: 'gezin',
});

/** Stands for one person whose name is unknown. */
export const UNNAMED_PERSON_WORDS = createPhraseSet({
  en: 'guest, plus one, plusone, partner, spouse, wife, husband, girlfriend, boyfriend, gf, bf, fiancé, fiancée, date, friend, companion, significant other, child, kid, baby, daughter, tbd, tba, tbc, unknown',
  de: 'gast, begleitung, begleitperson, partnerin, frau, ehefrau, ehemann, freund, freundin, anhang, kind, sohn, tochter, plus eins',
  fr: 'invité, invitée, invité(e), accompagnant, accompagnante, accompagnant(e), accompagnateur, conjoint, conjointe, conjoint(e), compagne, compagnon, femme, épouse, époux, copain, copine, enfant, bébé, plus un',
  es: 'acompañante, invitado, invitada, pareja, esposa, esposo, marido, mujer, novio, novia, hijo, hija',
  it: 'ospite, accompagnatore, accompagnatrice, consorte, moglie, marito, compagno, compagna, fidanzato, fidanzata, figlio, figlia, bambino, bambina',
  nl: 'introducé, introducee, aanhang, vrouw, vriend, vriendin, plus één',
});

/** Stands for several people whose names are unknown, as in "and 2 children". */
export const UNNAMED_GROUP_WORDS = createPhraseSet({
  en: 'guests, children, kids, sons, daughters, friends, others, more, plus ones',
  de: 'gäste, kinder, kindern, begleitpersonen',
  fr: 'invités, enfants, accompagnants',
  es: 'acompañantes, invitados, hijos, hijas, niños',
  it: 'ospiti, accompagnatori, figli, bambini, bimbi',
  nl: 'gasten, kinderen, introducés',
});

/** Ignored before an unnamed person, as in "and his wife". */
export const DETERMINERS = createPhraseSet({
  en: 'a, the, his, her, their, unnamed, invited, additional',
  de: 'seine, ihr, ihre',
  fr: 'son, sa, ses, leur, leurs, les',
  es: 'su, sus',
  it: 'sua, suo, i',
  nl: 'zijn, haar, hun, de',
});

/** Index 0 holds the words for 1. */
export const NUMBER_WORDS = [
  createPhraseSet({ en: 'one', de: 'ein, eine, eins', fr: 'un, une', es: 'uno', nl: 'een' }),
  createPhraseSet({ en: 'two', de: 'zwei', fr: 'deux', es: 'dos', it: 'due', nl: 'twee' }),
  createPhraseSet({ en: 'three', de: 'drei', fr: 'trois', es: 'tres', it: 'tre', nl: 'drie' }),
  createPhraseSet({ en: 'four', de: 'vier', fr: 'quatre', es: 'cuatro', it: 'quattro' }),
  createPhraseSet({ en: 'five', de: 'fünf', fr: 'cinq', es: 'cinco', it: 'cinque', nl: 'vijf' }),
];

/** The units of a party size, as in "4 people". */
export const PARTY_SIZE_UNITS = createPhraseSet({
  en: 'x, people, person, persons, ppl, pax, guests, seats, total',
  de: 'personen, pers, p',
  fr: 'personne, personnes',
  es: 'persona, personas, pase, pases',
  it: 'persone',
  nl: 'persoon',
});

export const ADULT_WORDS = createPhraseSet(HEADER_WORDS.adult);

export const YES_WORDS = createPhraseSet({
  en: 'yes, y, x, true, ok, allowed, maybe, invited',
  de: 'ja, j, wahr, vielleicht',
  fr: 'oui, o, vrai, peut-être',
  es: 'sí, s, verdadero',
  it: 'vero, forse',
  nl: 'waar, misschien',
});

export const NO_WORDS = createPhraseSet({
  en: 'no, n, false, none, n/a, na, #n/a, nil, null, not allowed, without, single, solo',
  de: 'nein, kein, keine, ohne, falsch',
  fr: 'non, aucun, sans, faux',
  es: 'ninguno, sin, falso',
  it: 'nessuno, nessun, senza',
  nl: 'nee, geen, nvt, n.v.t, onwaar',
});

export const UNDECIDED_WORDS = createPhraseSet({
  en: 'if, sure, unsure, ask, possibly, probably, perhaps, pending, undecided, optional',
  de: 'falls, wenn, evtl, eventuell, offen, unklar',
  fr: 'confirmer, éventuellement',
  es: 'confirmar, quizás, pendiente',
  it: 'confermare, eventuale',
  nl: 'eventueel, onbekend',
});
