import { getRatio } from '../collections';
import { getWords, normalizePhrase } from '../vocabulary';
import { extractAnnotations } from './annotations';
import { removeContactDetails } from './contact-details';
import { isFamilyName, isSingleSurname, lacksSurname } from './person-name';
import {
  canBeSurnameFirst,
  splitAtCommas,
  splitAtConnectors,
  type CommaStyle,
} from './split-names';

function isUnambiguouslySurnameFirst(text: string): boolean {
  const [firstGroup = [], ...otherGroups] = splitAtConnectors(text).map(splitAtCommas);
  const [surname = '', firstName = ''] = firstGroup;
  // "Nina, Theo and Josie Larkmead"
  const endsWithFullName = otherGroups.some(([name = '', ...rest]) => {
    return rest.length === 0 && /^\p{Lu}\S* \p{Lu}/u.test(name) && !lacksSurname(name);
  });
  if (firstGroup.length !== 2 || endsWithFullName || !canBeSurnameFirst(text)) return false;
  return isSingleSurname(surname) || lacksSurname(firstName);
}

/** Returns true for "Mia" and "Mia, Leo, Tom", which show that a column omits surnames. */
function hasFirstNamesOnly(text: string): boolean {
  const parts = splitAtCommas(splitAtConnectors(text)[0] ?? '');
  const names = splitAtConnectors(text).flatMap(splitAtCommas);
  return parts.length !== 2 && names.every(lacksSurname);
}

/** Returns true for "The Webers" beside "Anna, Ben", where "Anna" cannot be the surname. */
function hasOtherSurname(label: string, text: string): boolean {
  const [firstWord = ''] = getWords(text);
  const isSurnameLabel = isFamilyName(label) || (label !== '' && isSingleSurname(label));
  return isSurnameLabel && !normalizePhrase(label).includes(firstWord);
}

/**
 * One cell cannot tell "Smith, John" from "Anna, Ben", so its whole column decides. `labels` has
 * the household cell for each of `cells`.
 */
export function detectCommaStyle(cells: readonly string[], labels: readonly string[]): CommaStyle {
  const texts = cells.map((cell) => extractAnnotations(removeContactDetails(cell)).namesText);
  const labelRatio = getRatio(texts, (text, index) => hasOtherSurname(labels[index] ?? '', text));
  if (labelRatio > 0.5 || getRatio(texts, hasFirstNamesOnly) > 0.25) return 'list';
  return getRatio(texts, isUnambiguouslySurnameFirst) > 0.5 ? 'surnameFirst' : 'mixed';
}
