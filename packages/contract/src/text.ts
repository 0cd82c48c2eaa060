const LINE_BREAKS = /\r\n?/g;
const CONTROL_CHARACTERS_EXCEPT_LF = /(?!\n)\p{Cc}/gu;
const LONE_SURROGATES = /\p{Cs}/gu;

/** Returns `text` as it is stored: well-formed, trimmed, with LF as its only control character. */
export function normalizeText(text: string): string {
  return text
    .replace(LINE_BREAKS, '\n')
    .replaceAll('\t', ' ')
    .replace(LONE_SURROGATES, '\uFFFD')
    .replace(CONTROL_CHARACTERS_EXCEPT_LF, '')
    .trim();
}

/** `normalizeText` for single-line fields: each run of line breaks becomes one space. */
export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\n+/g, ' ');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
