import { countCodePoints, normalizeLine, normalizeText } from '@rsvp/contract';
import { formatNumber } from '../../domain/text-format';
import type { ErrorsByRowId, TextRow } from '../../ui/form/TextListField';

export function getLengthError(text: string, maxLength: number): string | undefined {
  const excessLength = countCodePoints(normalizeText(text)) - maxLength;
  if (excessLength <= 0) return undefined;
  return `Use up to ${formatNumber(maxLength)} characters (${formatNumber(excessLength)} too many)`;
}

export function getRequiredTextError(
  text: string,
  maxLength: number,
  requiredMessage: string,
): string | undefined {
  return normalizeText(text) === '' ? requiredMessage : getLengthError(text, maxLength);
}

/** Returns the rows that are saved, with normalized text. A blank row is ignored. */
export function getFilledRows<Row extends TextRow>(rows: readonly Row[]): Row[] {
  return rows
    .map((row) => ({ ...row, text: normalizeLine(row.text) }))
    .filter((row) => row.text !== '');
}

/** Returns undefined if `getRowError` finds nothing, which is how a form field says "valid". */
export function collectRowErrors<Row extends TextRow>(
  rows: readonly Row[],
  getRowError: (row: Row, index: number) => string | undefined,
): ErrorsByRowId | undefined {
  const entries = rows.map((row, index) => [row.id, getRowError(row, index)] as const);
  return entries.some(([, error]) => error !== undefined) ? Object.fromEntries(entries) : undefined;
}
