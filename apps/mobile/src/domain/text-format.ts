const numberFormat = new Intl.NumberFormat('en-GB');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function selectPlural(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** Returns "1 household" or "1,500 households". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${selectPlural(count, singular, plural)}`;
}

export function formatPersonCount(count: number): string {
  return formatCount(count, 'person', 'people');
}

/** Returns "Anna, Ben and Mia". Hermes lacks `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Shortens `text` to at most `maxLength` code points, including the ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) return text;
  const prefix = codePoints.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}
