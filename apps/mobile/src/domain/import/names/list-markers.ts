import { getRatio } from '../collections';
import { hasLetter } from '../vocabulary';

const BULLET = /[•◦‣⁃∙·▪▫■□●○◆◇►▸➤➢→☐☑☒✓✔✅\uF0A7\uF0B7]\uFE0F?|[-–—*>](?![-–—*>,;])|o(?=\t)/;
const NUMBER = /\(?\d{1,5}(?:\.-|[.):]| [-–])(?=[ \t\u00A0A-Z])|[a-z]\)(?=[ \t])/;
const CHECKBOX = /\[[ xX]?\]/;
const SPACES = /[ \t\u00A0]*/;
const LIST_MARKERS = new RegExp(
  `^${SPACES.source}(?:(?:${BULLET.source}|${NUMBER.source}|${CHECKBOX.source})${SPACES.source})+`,
  'gm',
);
// A capitalized second word or an uncased script, and no year
const FULL_NAME = /^(?!.*\d\d).*(?:\S \p{Lu}|\p{Lo})/u;

/** Removes the bullet, number or checkbox from the start of each line. */
export function removeListMarkers(text: string): string {
  return text.replace(LIST_MARKERS, '');
}

/** In a list that mostly has markers, adds a colon to each unmarked line that introduces items. */
export function markListHeadings(text: string): string {
  const lines = text.split(/\r\n|\r|\n/);
  const isItem = (line = ''): boolean => removeListMarkers(line) !== line;
  if (getRatio(lines.filter(hasLetter), isItem) <= 0.5) return text;

  const firstItemIndex = lines.findIndex(isItem);
  const markedLines = lines.map((line, index) => {
    const introducesItems = index < firstItemIndex || isItem(lines[index + 1]);
    // Copying often drops a marker, so a line that resembles a name stays a guest.
    const isHeading = introducesItems && hasLetter(line) && !isItem(line) && !FULL_NAME.test(line);
    return isHeading ? line.trimEnd().replace(/:?$/, ':') : line;
  });
  return markedLines.join('\n');
}
