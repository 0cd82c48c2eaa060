import { foldText } from '../search-text';

/** Comma-separated phrases in each language of the reply page. */
export type Phrases = Partial<Record<'en' | 'de' | 'fr' | 'es' | 'it' | 'nl', string>>;

const WORD = /[\p{L}\p{M}]+|\d+|[+#]/gu;

/** Returns the words of `text` without case, accents or punctuation. */
export function getWords(text: string): string[] {
  return foldText(text).match(WORD) ?? [];
}

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}

export function normalizePhrase(text: string): string {
  return getWords(text).join(' ');
}

export function createPhraseSet(phrases: Phrases): ReadonlySet<string> {
  return new Set(Object.values(phrases).flatMap((list) => list.split(',').map(normalizePhrase)));
}

export function isPhraseIn(phraseSet: ReadonlySet<string>, text: string): boolean {
  return phraseSet.has(normalizePhrase(text));
}

/** Returns true if `text` has every word of `part`, and `part` has at least one. */
export function containsWords(text: string, part: string): boolean {
  const textWords = getWords(text);
  const partWords = getWords(part);
  return partWords.length > 0 && partWords.every((word) => textWords.includes(word));
}
