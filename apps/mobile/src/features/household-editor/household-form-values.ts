import { householdDetailsSchema, LIMITS, type HouseholdDetails } from '@rsvp/contract';
import { formatCount } from '../../domain/text-format';
import type { ErrorsByRowId, TextRow } from '../../ui/form/TextListField';
import { collectRowErrors, getFilledRows, getLengthError } from '../shared/text-validation';

export interface HouseholdFormValues {
  label: string;
  guests: TextRow[];
  /** Null follows the number of names. */
  maxParty: number | null;
}

export function toHouseholdFormValues({
  label,
  guests,
  maxParty,
}: HouseholdDetails): HouseholdFormValues {
  return {
    label,
    guests: guests.map(({ id, name }) => ({ id, text: name })),
    maxParty: maxParty === guests.length ? null : maxParty,
  };
}

/** Throws unless `values` have passed the fields' validators. */
export function toHouseholdDetails(values: HouseholdFormValues): HouseholdDetails {
  const guests = getFilledRows(values.guests).map(({ id, text }) => ({ id, name: text }));
  return householdDetailsSchema.parse({
    label: values.label,
    guests,
    maxParty: getMaxParty(values),
  });
}

export function getGuestErrors(rows: readonly TextRow[]): ErrorsByRowId | undefined {
  const isEmpty = getFilledRows(rows).length === 0;
  return collectRowErrors(rows, (row, index) =>
    isEmpty && index === 0
      ? 'Add at least one name'
      : getLengthError(row.text, LIMITS.guestNameLength),
  );
}

function countGuests(rows: readonly TextRow[]): number {
  return Math.max(1, getFilledRows(rows).length);
}

export function getMaxParty(values: HouseholdFormValues): number {
  return values.maxParty ?? countGuests(values.guests);
}

export function describeMaxParty(values: HouseholdFormValues): string {
  const maxParty = getMaxParty(values);
  const guestCount = countGuests(values.guests);
  if (maxParty > guestCount) return `Includes ${formatCount(maxParty - guestCount, 'plus-one')}`;
  if (maxParty < guestCount) return `Only ${maxParty} of the ${guestCount} can come`;
  return 'No plus-ones';
}
