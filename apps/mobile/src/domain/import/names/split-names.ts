import { isPhraseIn } from '../vocabulary';
import { parseUnnamedGuests } from './counts';
import { SUFFIXES } from './name-words';
import { haveSameSurname, isSingleSurname, joinNameParts, lacksSurname } from './person-name';

/**
 * What a comma means in a column. `surnameFirst`: "Drummerly, Paul & Rita". `list`: "Mia, Leo".
 * `mixed`: a list, except in a cell as plain as "Smith, John".
 */
export type CommaStyle = 'surnameFirst' | 'list' | 'mixed';

// Short connectors count in lower case only, because "E", "En" and "Con" occur in names.
const CONNECTOR =
  /[\n;&+、＆]| w\/ |\/| (?:[Aa]nd|AND|[Uu]nd|UND|u\.|et|ET|y|e|ed|en|[Ww]ith|mit|avec|con|met|[Pp]lus|PLUS|più|más)[ -]/;
const UPPER_CASE_CONNECTOR = / (?:Y|E|EN) /g;

export function startsWithConnector(text: string): boolean {
  return /^[&+]/.test(text) || ` ${text.toLowerCase()}`.search(CONNECTOR) === 0;
}

export function splitAtConnectors(text: string): string[] {
  const isUpperCase = text === text.toUpperCase();
  return (isUpperCase ? text.replace(UPPER_CASE_CONNECTOR, ' & ') : text)
    .split(CONNECTOR)
    .map((part) => part.trim())
    .filter((part) => part !== '');
}

/** Keeps a suffix, as in "Walter Pruemont, Jr.", with its name. */
export function splitAtCommas(text: string): string[] {
  const parts: string[] = [];
  for (const part of text.split(/ ?[,，] ?/)) {
    const isSuffix = parts.length > 0 && isPhraseIn(SUFFIXES, part);
    if (part !== '') parts.push(isSuffix ? `${parts.pop()}, ${part}` : part);
  }
  return parts;
}

/** Returns true if `text` could begin with "Surname, First name". */
export function canBeSurnameFirst(text: string): boolean {
  const [surname = '', firstName] = splitAtCommas(splitAtConnectors(text)[0] ?? '');
  if (firstName === undefined || parseUnnamedGuests(firstName) !== null) return false;
  return !haveSameSurname(surname, firstName);
}

function isSurnameFirst(groups: readonly string[][], commaStyle: CommaStyle): boolean {
  if (commaStyle !== 'mixed') return commaStyle === 'surnameFirst';
  const names = groups.flat().filter((part) => parseUnnamedGuests(part) === null);
  const [surname = '', firstName = ''] = names;
  return names.length === 2 && isSingleSurname(surname) && lacksSurname(firstName);
}

function moveSurnamesLast(groups: readonly string[][]): string[] {
  let surname = '';
  return groups.flatMap(([firstPart = '', ...firstNames]) => {
    const addSurname = (name: string): string =>
      parseUnnamedGuests(name) === null ? insertSurname(name, surname) : name;
    if (firstNames.length === 0) return lacksSurname(firstPart) ? addSurname(firstPart) : firstPart;
    surname = firstPart;
    return firstNames.map(addSurname);
  });
}

function insertSurname(firstName: string, surname: string): string {
  const [, name = '', suffix = ''] = /^(.+?)(,? \S+)$/.exec(firstName) ?? [];
  if (!isPhraseIn(SUFFIXES, suffix)) return joinNameParts(firstName, surname);
  return `${joinNameParts(name, surname)}${suffix}`;
}

/** Returns a part for each name and each mention of unnamed guests, with first names first. */
export function splitNames(text: string, commaStyle: CommaStyle): string[] {
  const groups = splitAtConnectors(text).map(splitAtCommas);
  const isInverted = canBeSurnameFirst(text) && isSurnameFirst(groups, commaStyle);
  return isInverted ? moveSurnamesLast(groups) : groups.flat();
}
