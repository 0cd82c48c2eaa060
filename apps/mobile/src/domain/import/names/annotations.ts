import { isCategory } from '../categories';
import { parsePartySize, parseUnnamedGuests } from './counts';
import { isFamilyName } from './person-name';
import { splitAtConnectors, startsWithConnector } from './split-names';

export interface AnnotatedNames {
  /** The names and unnamed guests, still joined by their connectors. */
  namesText: string;
  /** "The Webers" in "The Webers: Anna and Ben". Otherwise ''. */
  label: string;
  /** 4 in "The Webers (4)". */
  partySize: number | null;
}

const BRACKETS = / ?[([]([^()[\]]*)[)\]]/g;
// "Robert (Bob) Smith", but not "Tom (uncle) and Ann"
const NAME_CONTINUATION = /^ (?!AND |And |UND )\p{Lu}/u;
const TRAILING_COUNT = /(?:[,;=] ?| (?=[x×] ?\d|\d+ ?\p{L}))([x×]? ?\d[ \p{L}\d.,+&]{0,40})$/u;
const LEADING_COUNT = /^(\d{1,2}) ?[x×] /;
const SECTION_SEPARATOR = / [-–—|] |: ?/;

function hasUnnamedGuests(text: string): boolean {
  // A single word such as "(friend)" describes the named person.
  if (!/[\d ]/.test(text)) return /^(guest|plus-?one)$/i.test(text);
  return !/['’]s | (of|von|de|di|van) /.test(text) && parseUnnamedGuests(text) !== null;
}

/** Returns what replaces `annotation` in the names, and records a party size in `result`. */
function applyAnnotation(result: AnnotatedNames, annotation: string): string {
  const partySize = parsePartySize(annotation);
  if (partySize !== null) {
    result.partySize = partySize;
    return '';
  }
  if (startsWithConnector(annotation)) return ` ${annotation}`;
  return hasUnnamedGuests(annotation) ? ` + ${annotation}` : '';
}

function extractBrackets(result: AnnotatedNames): void {
  const { namesText } = result;
  const numberCount = namesText.match(/[([]\d+[)\]]/g)?.length ?? 0;
  result.namesText = namesText.replace(BRACKETS, (match, content: string, offset: number) => {
    // Several numbers, as in "Mia (7) and Leo (4)", are ages.
    if (numberCount > 1 && /^\d+$/.test(content)) return '';
    if (NAME_CONTINUATION.test(namesText.slice(offset + match.length))) return match;
    const listsMembers = isFamilyName(namesText.slice(0, offset)) && isNameList(content);
    return listsMembers ? `: ${content}` : applyAnnotation(result, content.trim());
  });
}

function isNameList(text: string): boolean {
  const hasSeveralParts = splitAtConnectors(text).length > 1 || text.includes(',');
  return hasSeveralParts && /^\p{Lu}/u.test(text) && !isCategory(text);
}

function extractSections(result: AnnotatedNames): void {
  const hasColon = SECTION_SEPARATOR.exec(result.namesText)?.[0].startsWith(':');
  const sections = result.namesText.split(SECTION_SEPARATOR);
  const [prefix = '', rest = ''] = sections;
  const isLabel = isFamilyName(prefix)
    ? hasColon || isNameList(rest)
    : hasColon && isNameList(rest);
  if (/^\s?[\p{Lu}\p{Lo}]/u.test(rest) && (isLabel || isCategory(prefix))) {
    result.label = isCategory(prefix) ? '' : prefix;
    sections.shift();
  }
  const [names = '', ...annotations] = sections;
  const additions = annotations.map((section) => {
    // An annotation ends with its line, and the next line holds another name.
    const [annotation = '', ...nextLines] = section.split('\n');
    return [applyAnnotation(result, annotation), ...nextLines].join('\n');
  });
  result.namesText = names + additions.join('');
}

function extractCount(result: AnnotatedNames): void {
  const match = LEADING_COUNT.exec(result.namesText) ?? TRAILING_COUNT.exec(result.namesText);
  const partySize = parsePartySize(match?.[1] ?? '');
  if (match === null || partySize === null) return;
  const namesText = result.namesText.replace(match[0], '');
  // In "Tom and 2 guests" the number is not a total.
  if (startsWithConnector(`${namesText.split(' ').at(-1)} `)) return;
  Object.assign(result, { namesText, partySize });
}

/** Separates names from what surrounds them. Notes such as "(vegan)" are dropped: guests see names. */
export function extractAnnotations(text: string): AnnotatedNames {
  const result: AnnotatedNames = { namesText: text, label: '', partySize: null };
  extractBrackets(result);
  extractSections(result);
  extractCount(result);
  return result;
}
