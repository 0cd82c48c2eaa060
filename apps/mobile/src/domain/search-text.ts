// Letters that Unicode does not decompose into a base letter and a mark, and the curly apostrophe.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const FOLDED_CHARACTERS = new RegExp(`[\\u0300-\\u036f${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Returns `text` in lower case and without accents, for comparison only. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(FOLDED_CHARACTERS, (character) => REPLACEMENTS[character] ?? '');
}
