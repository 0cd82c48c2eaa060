import { countCodePoints, LIMITS } from '@rsvp/contract';
import { formatCount, formatList, truncateText } from '../../text-format';
import { joinNameParts, parsePersonName } from '../names/person-name';

export function hasValidLabelLength(text: string): boolean {
  return text !== '' && countCodePoints(text) <= LIMITS.householdLabelLength;
}

/** Returns possible labels, best first. */
function listLabels(names: readonly string[]): string[] {
  if (names.length === 1) return [...names];
  const people = names.map(parsePersonName);
  const surname = people[0]?.surname ?? '';
  const firstNames = people.map(({ title, firstName }) => joinNameParts(title, firstName));
  const otherLabels = [
    names.length === 2 ? names.join(' & ') : formatList(firstNames),
    `${names[0]} and ${formatCount(names.length - 1, 'other')}`,
  ];
  if (surname === '' || people.some((person) => person.surname !== surname)) return otherLabels;
  const label =
    names.length === 2 ? `${firstNames.join(' & ')} ${surname}` : `The ${surname} family`;
  return [label, ...otherLabels];
}

/** Returns a label such as "Luca & Marta Conti" or "The Dubois family", within the length limit. */
export function createLabel(names: readonly string[]): string {
  return (
    listLabels(names).find(hasValidLabelLength) ??
    truncateText(names[0] ?? '', LIMITS.householdLabelLength)
  );
}
