import { createPhraseSet, getWords } from '../vocabulary';
import { HEADER_WORDS, type HeaderTerm } from './header-words';
import type { ColumnRole } from './layout';

/** A role, or one of the meanings that only a column's values can resolve. */
export type HeadingKind = ColumnRole | 'guest' | 'guests' | 'group' | 'number' | 'id';

const MAX_HEADING_LENGTH = 120;
const MAX_PHRASE_WORD_COUNT = 3;

const NAME_TERMS: HeaderTerm[] = ['firstName', 'lastName', 'name'];
// "Guest of" and "Plus-one for" name somebody on another row, and "Is plus-one" is a marker.
const REFERENCE_HEADING = /(?<!party) (of|for|von|de|di|van)\W*$|^ist?[ _]/i;

const TERM_BY_PHRASE = new Map(
  Object.entries(HEADER_WORDS).flatMap(([term, phrases]) =>
    [...createPhraseSet(phrases)].map((phrase) => [phrase, term as HeaderTerm]),
  ),
);

/** The first rule whose terms all occur in a heading decides its kind. */
const RULES: [terms: HeaderTerm[], kind: HeadingKind][] = [
  [['other'], 'ignored'],
  [['adult', 'child'], 'ignored'],
  [['child', 'lastName'], 'companionLastName'],
  [['companion', 'lastName'], 'companionLastName'],
  [['child'], 'children'],
  [['companion'], 'companion'],
  [['firstName'], 'firstName'],
  [['lastName'], 'lastName'],
  [['surnamePrefix'], 'surnamePrefix'],
  [['adult'], 'adultCount'],
  [['count'], 'partySize'],
  [['household', 'guests'], 'guests'],
  [['group', 'guests'], 'guests'],
  [['household', 'id'], 'householdId'],
  [['household', 'number'], 'householdId'],
  [['group', 'id'], 'householdId'],
  [['group', 'number'], 'householdId'],
  [['household'], 'household'],
  [['group'], 'group'],
  [['id'], 'id'],
  [['name'], 'name'],
  [['guests'], 'guests'],
  [['number'], 'number'],
  [['guest'], 'guest'],
];

/** Matches the longest phrase at each position. An unknown word yields `undefined`. */
function findTerms(heading: string): Set<HeaderTerm | undefined> {
  const spacedHeading = heading.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/ \+ (?=\D)/, ' ');
  // "Guest(s)" and "Total incl. children"
  const text = spacedHeading.replace(/\(\w{1,2}\)|\bin[ck]l.*/gi, '');
  const words = getWords(text).filter((word) => !/^\d/.test(word));
  const terms = new Set<HeaderTerm | undefined>();
  while (words.length > 0) {
    const phraseWords = words.slice(0, MAX_PHRASE_WORD_COUNT);
    while (phraseWords.length > 1 && !TERM_BY_PHRASE.has(phraseWords.join(' '))) phraseWords.pop();
    terms.add(TERM_BY_PHRASE.get(phraseWords.join(' ')));
    words.splice(0, phraseWords.length);
  }
  return terms;
}

function applyRules(terms: ReadonlySet<HeaderTerm | undefined>): HeadingKind | null {
  // "First and last name", "Nom et prénom" and "Nome e cognome" announce a full name.
  const isFullName = NAME_TERMS.filter((term) => terms.has(term)).length > 1;
  const hasTerm = (term: HeaderTerm): boolean =>
    isFullName && NAME_TERMS.includes(term) ? term === 'name' : terms.has(term);
  return RULES.find(([ruleTerms]) => ruleTerms.every(hasTerm))?.[1] ?? null;
}

/** Classifies `heading` by its known words alone. The column's values must confirm the result. */
export function classifyKnownWords(heading: string): HeadingKind | null {
  return REFERENCE_HEADING.test(heading) ? null : applyRules(findTerms(heading));
}

/** Returns null unless every word of `heading` outside parentheses is known. */
export function classifyHeading(heading: string): HeadingKind | null {
  if (heading.length > MAX_HEADING_LENGTH || REFERENCE_HEADING.test(heading)) return null;
  // "2 adults" is a value.
  if (/^\d+ /.test(heading)) return null;
  const terms = findTerms(heading.replace(/(?<=\S) ?\((?!first|last|\+|plus).*\)/i, ''));
  return terms.has(undefined) ? null : applyRules(terms);
}
