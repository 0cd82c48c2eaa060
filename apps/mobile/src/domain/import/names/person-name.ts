import { getWords, hasLetter, isPhraseIn } from '../vocabulary';
import {
  FAMILY_WORDS,
  SECOND_FIRST_NAMES,
  SUFFIXES,
  SURNAME_PARTICLES,
  TITLES,
} from './name-words';

/** Each part is '' where the name lacks it. A single word counts as a first name. */
export interface PersonName {
  title: string;
  firstName: string;
  /** Everything between the first name and a suffix such as "Jr.". */
  surname: string;
}

export function parsePersonName(name: string): PersonName {
  const words = name.split(/,? /);
  const titleWords: string[] = [];
  while (isPhraseIn(TITLES, words[0] ?? '')) titleWords.push(...words.splice(0, 1));
  if (words.length > 1 && isPhraseIn(SUFFIXES, words.at(-1) ?? '')) words.pop();

  const secondWord = words[1] ?? '';
  const isDoubleName = isPhraseIn(SECOND_FIRST_NAMES, secondWord) || /^\p{Lu}\.$/u.test(secondWord);
  const firstNameWords = words.splice(0, isDoubleName ? 2 : 1);
  return {
    title: titleWords.join(' '),
    firstName: firstNameWords.join(' '),
    surname: words.filter(hasLetter).join(' '),
  };
}

/** Returns true for "Smith" and "van der Hoeken": one word, after any particles. */
export function isSingleSurname(text: string): boolean {
  return text.split(' ').slice(0, -1).every(isSurnameParticle);
}

export function isSurnameParticle(word: string): boolean {
  return isPhraseIn(SURNAME_PARTICLES, word);
}

/** Returns true for "The Webers" and "Familie Weber". */
export function isFamilyName(name: string): boolean {
  const words = getWords(name);
  if (words.length < 2) return false;
  return /^the .*s$/i.test(name) || words.some((word) => FAMILY_WORDS.has(word));
}

/** Returns true for "Anna", "Dr. Anna" and "Mary Ann", but not for "Grandma" or "王小明". */
export function lacksSurname(name: string): boolean {
  const { firstName, surname } = parsePersonName(name);
  return surname === '' && firstName.toLowerCase() !== firstName.toUpperCase();
}

export function haveSameSurname(name: string, otherName: string): boolean {
  const getSurnameWords = (name: string): string[] =>
    getWords(parsePersonName(name).surname).filter((word) => !SURNAME_PARTICLES.has(word));
  const otherWords = getSurnameWords(otherName);
  return getSurnameWords(name).some((word) => otherWords.includes(word));
}

export function joinNameParts(...parts: string[]): string {
  return parts.filter((part) => part !== '').join(' ');
}
