import { LIMITS, normalizeLine } from '@rsvp/contract';
import { removeContactDetails } from '../names/contact-details';

export const SKIP_REASONS = {
  aboveHeader: 'It’s above the column headings',
  repeatedHeader: 'It repeats the column headings',
  heading: 'It looks like a title or a heading',
  total: 'It looks like a total',
  noName: 'It has no guest’s name',
  noHost: 'It’s a plus-one who belongs to no household',
  plusOne: 'It’s a plus-one, who is already counted in the party size',
  nameTooLong: `A name is longer than ${LIMITS.guestNameLength} characters`,
  partyTooLarge: `Its household has more than ${LIMITS.maxParty} people`,
} as const;

export type SkipReason = keyof typeof SKIP_REASONS;

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  /** Identifies the row to the couple. It has no contact details, and can be empty. */
  text: string;
}

export function createSkippedRow(rowNumber: number, reason: SkipReason, text = ''): SkippedRow {
  return { rowNumber, reason, text: normalizeLine(removeContactDetails(text)) };
}
