import { containsWords, getWords, hasLetter } from '../vocabulary';
import { extractAnnotations } from './annotations';
import { removeContactDetails } from './contact-details';
import { parseFlag, parsePartySize, parseUnnamedGuests, type UnnamedGuests } from './counts';
import { removeListMarkers } from './list-markers';
import { UNDECIDED_WORDS } from './name-words';
import { joinNameParts, lacksSurname, parsePersonName } from './person-name';
import { copySharedSurnames } from './shared-surname';
import { splitNames, type CommaStyle } from './split-names';

/** The people that one cell, or a pair of first name and last name cells, mentions. */
export interface People {
  names: string[];
  unnamedGuests: UnnamedGuests[];
  /** A household label written beside the names, or ''. */
  label: string;
  /** A total written beside the names. */
  partySize: number | null;
}

const EMPTY_PEOPLE: People = { names: [], unnamedGuests: [], label: '', partySize: null };
const MISSING_VALUE = /^(#[A-Z0-9/]+[!?]?|n\/a|N\/A|NULL|null|undefined)$/;
// "Yes - Ben Weber" and "Yes (Ben Weber)"
const FLAG_WITH_NAME = /^(\p{L}+)(?: ?[,:(]| [-–]) ?(.+?)\)?$/u;
// Bold markup, and the question marks after an uncertain guest
const DECORATIONS = /^\*+| ?[?*]{1,3}$/g;
// Each symbol can be followed by a skin tone, a variation selector and a joiner.
const EMOJI_SEQUENCE = / ?(?:\p{So}\p{Sk}?\uFE0F?\u200D? ?)+/gu;

function trimEmoji(text: string): string {
  return text.replace(EMOJI_SEQUENCE, (match, offset: number) =>
    offset === 0 || offset + match.length === text.length ? '' : match,
  );
}

function splitCell(cell: string, commaStyle: CommaStyle): People {
  if (cell === '' || MISSING_VALUE.test(cell)) return EMPTY_PEOPLE;
  const text = trimEmoji(removeContactDetails(removeListMarkers(cell)));
  const { namesText, label, partySize } = extractAnnotations(text);
  const people: People = { names: [], unnamedGuests: [], label, partySize };
  for (const part of splitNames(namesText, label === '' ? commaStyle : 'list')) {
    const unnamedGuests = parseUnnamedGuests(part);
    if (unnamedGuests !== null) people.unnamedGuests.push(unnamedGuests);
    else if (hasLetter(part)) people.names.push(trimEmoji(part).replace(DECORATIONS, ''));
  }
  return people;
}

/** Parses a cell with full names, such as "Anna & Ben Weber + 1". */
export function parseNameCell(cell: string, commaStyle: CommaStyle): People {
  const people = splitCell(cell, commaStyle);
  return { ...people, names: copySharedSurnames(people.names, / y /i.test(cell)) };
}

/** Returns a surname for each first name if the cell has as many, as in "Weber / Klein". */
function parseSurnameCell(cell: string, firstNameCount: number): People {
  const people = splitCell(cell, 'list');
  if (people.names.length === firstNameCount || people.names.length === 1) return people;
  // The surname is "Guest" or "Ortega y Gasset".
  const { namesText } = extractAnnotations(removeContactDetails(cell));
  const isSurname = hasLetter(namesText) && !MISSING_VALUE.test(cell);
  return isSurname ? { ...EMPTY_PEOPLE, names: [namesText.replaceAll('\n', ' ')] } : people;
}

/** Parses a first name cell, which may hold several people, and its last name cell. */
export function parseNameCellPair(firstNameCell: string, lastNameCell: string): People {
  const unnamedGuests = parseUnnamedGuests(joinNameParts(firstNameCell, lastNameCell));
  if (unnamedGuests !== null) return { ...EMPTY_PEOPLE, unnamedGuests: [unnamedGuests] };
  if (lastNameCell === '') return parseNameCell(firstNameCell, 'list');

  const first = splitCell(firstNameCell, 'list');
  if (first.names.length === 0) {
    return first.unnamedGuests.length > 0 ? first : parseNameCell(lastNameCell, 'list');
  }
  const last = parseSurnameCell(lastNameCell, first.names.length);
  const names = first.names.map((name, index) => {
    const surname = last.names[index] ?? last.names[0] ?? '';
    // "Anna Klein & Ben" with the last name "Weber"
    const hasOwnSurname = first.names.length > 1 && parsePersonName(name).surname !== '';
    const repeatsSurname = !lacksSurname(name) && containsWords(name, surname);
    return hasOwnSurname || repeatsSurname ? name : joinNameParts(name, surname);
  });
  return {
    names,
    unnamedGuests: [...first.unnamedGuests, ...last.unnamedGuests],
    label: first.label,
    partySize: first.partySize ?? last.partySize,
  };
}

/** Returns true for "Not sure" or "if she wants". A name has a capital after its first word. */
function isUndecidedNote(cell: string): boolean {
  const remainder = cell.slice(1);
  return (
    remainder === remainder.toLowerCase() &&
    getWords(cell).some((word) => UNDECIDED_WORDS.has(word))
  );
}

/** Parses a partner, plus-one or children cell, which holds names, a count, or yes or no. */
export function parseCompanionCells(
  cell: string,
  lastNameCell: string,
  commaStyle: CommaStyle,
): People {
  const flag = lastNameCell === '' ? parseFlag(cell) : null;
  const count = flag === null ? parsePartySize(cell) : Number(flag);
  if (cell === '' || count === 0) return EMPTY_PEOPLE;
  if (count !== null) return { ...EMPTY_PEOPLE, unnamedGuests: [{ count, isExact: true }] };

  const [, prefix = '', remainder = ''] = FLAG_WITH_NAME.exec(cell) ?? [];
  if (parseFlag(prefix) !== null) {
    const isName = parseFlag(prefix) === true && /^[\p{Lu}\d]/u.test(remainder);
    return parseCompanionCells(isName ? remainder : prefix, lastNameCell, commaStyle);
  }
  if (isUndecidedNote(cell))
    return { ...EMPTY_PEOPLE, unnamedGuests: [{ count: 1, isExact: false }] };
  const people =
    lastNameCell === '' ? parseNameCell(cell, commaStyle) : parseNameCellPair(cell, lastNameCell);
  // A number beside a companion's name is an age.
  return { ...people, partySize: null };
}
