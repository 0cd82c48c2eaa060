import { getWords, isPhraseIn } from '../vocabulary';
import {
  ADULT_WORDS,
  DETERMINERS,
  FAMILY_WORDS,
  NO_WORDS,
  NUMBER_WORDS,
  PARTY_SIZE_UNITS,
  UNNAMED_GROUP_WORDS,
  UNNAMED_PERSON_WORDS,
  YES_WORDS,
} from './name-words';

export interface UnnamedGuests {
  count: number;
  /** False for "and family" or "and children", where `count` is a lower bound. */
  isExact: boolean;
}

// "Guest of Tom Reid", "Begleitung von Eva" and "Tom's guest"
const HOST_REFERENCE =
  / of .+$|^.+['’]s |(?<=^(?:begleit|acc?ompa|conjoint|invit|partner|pareja|ospite|introduc)\S*) (?:von|de|di|van) .+$/i;
const ZERO_DECIMALS = /([.,]0{1,2})?(E\+0+)?$/i;

function parseNumberWord(word: string): number | null {
  if (/^\d+$/.test(word)) return Number(word);
  const index = NUMBER_WORDS.findIndex((words) => words.has(word));
  return index === -1 ? null : index + 1;
}

/** Parses "4", "4.0", "x4", "four", "4 people" and "2 adults, 2 kids". Otherwise returns null. */
export function parsePartySize(text: string): number | null {
  const words = getWords(text.replace(ZERO_DECIMALS, '').replace(/^(party|family) of /i, ''));
  if (words.some((candidate) => ADULT_WORDS.has(candidate))) return parseCountCell(text);
  const [word, ...otherWords] = words.filter((candidate) => !PARTY_SIZE_UNITS.has(candidate));
  return word === undefined || otherWords.length > 0 ? null : parseNumberWord(word);
}

/** Parses a count column's cell: also "2+1", "2 adults, 1 child", "2 (maybe)" and "2-3" (as 3). */
export function parseCountCell(text: string): number | null {
  const [countText = ''] = text.replace(ZERO_DECIMALS, '').split(/\((?! ?\+)/, 1);
  const numbers = getWords(countText).flatMap((word) => parseNumberWord(word) ?? []);
  if (numbers.length === 0) return null;
  const isRange = /\d ?(?:[-–/]|or|oder|ou|o|of|to|bis) ?\d/i.test(countText);
  return isRange ? Math.max(...numbers) : numbers.reduce((sum, number) => sum + number);
}

/** Parses "guest", "his wife", "2", "two children" and "family". Returns null for a name. */
export function parseUnnamedGuests(text: string): UnnamedGuests | null {
  if (/^\?+$/.test(text)) return { count: 1, isExact: true };
  const words = getWords(text.replace(HOST_REFERENCE, '').replace(/^(\+|plus(?= ?\d))/i, ''));
  if (words.length > 1 && DETERMINERS.has(words[0] ?? '')) words.shift();

  const count = parseNumberWord(words[0] ?? '');
  const noun = words.slice(count === null ? 0 : 1).join(' ');
  if (count !== null && noun === '') return { count, isExact: true };
  if (UNNAMED_PERSON_WORDS.has(noun)) return { count: count ?? 1, isExact: true };
  if (UNNAMED_GROUP_WORDS.has(noun)) return { count: count ?? 2, isExact: count !== null };
  return FAMILY_WORDS.has(noun) ? { count: 1, isExact: false } : null;
}

/** Returns true for "no plus one" and "keine Kinder". */
function isNegatedGuestPhrase(text: string): boolean {
  const [firstWord = '', ...nounWords] = getWords(text);
  const noun = nounWords.join(' ');
  return (
    NO_WORDS.has(firstWord) && (UNNAMED_PERSON_WORDS.has(noun) || UNNAMED_GROUP_WORDS.has(noun))
  );
}

/** Parses a yes or no cell. Returns null for any other text. */
export function parseFlag(text: string): boolean | null {
  if (isPhraseIn(YES_WORDS, text) || /^[✓✔✅☑]\uFE0F?$/.test(text)) return true;
  return isPhraseIn(NO_WORDS, text) || isNegatedGuestPhrase(text) ? false : null;
}
