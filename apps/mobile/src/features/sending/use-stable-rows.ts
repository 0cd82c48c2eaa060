import { useMemo, useState } from 'react';
import type { Household } from '../../domain/household';
import { useHouseholds } from '../session/session-context';

/**
 * Returns every household that has been among `recipients` since mount, in order of first
 * appearance. No row moves or disappears when a message is sent or a reply arrives.
 */
export function useStableRows(recipients: readonly Household[]): Household[] {
  const households = useHouseholds();
  const [rowIds, setRowIds] = useState<ReadonlySet<string>>(new Set());

  if (recipients.some((recipient) => !rowIds.has(recipient.id))) {
    setRowIds(new Set([...rowIds, ...recipients.map((recipient) => recipient.id)]));
  }

  return useMemo(() => {
    const householdsById = new Map(households.map((household) => [household.id, household]));
    return [...rowIds].flatMap((id) => householdsById.get(id) ?? []);
  }, [households, rowIds]);
}
