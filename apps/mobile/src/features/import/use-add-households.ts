import { householdDetailsSchema } from '@rsvp/contract';
import { useRef } from 'react';
import { createHouseholds } from '../../database/household-repository';
import { generateId } from '../../domain/identifiers';
import type { ImportedHousehold } from '../../domain/import/households/import-preview';
import { useServices } from '../../services/services-context';
import { useSession } from '../session/session-context';
import { useAction, type Action } from '../shared/use-action';

/** Adds all the households in one atomic write, and at most once. */
export function useAddHouseholds(onAdded: () => void): Action<[readonly ImportedHousehold[]]> {
  const { clock, getRandomBytes, haptics } = useServices();
  const { database } = useSession();
  // The button still takes taps while the modal slides away.
  const hasAddedRef = useRef(false);

  return useAction('Nothing was added', async (importedHouseholds) => {
    if (hasAddedRef.current) return;
    const households = importedHouseholds.map(({ label, names, maxParty }) => {
      const guests = names.map((name) => ({ id: generateId(getRandomBytes), name }));
      return {
        id: generateId(getRandomBytes),
        ...householdDetailsSchema.parse({ label, guests, maxParty }),
      };
    });
    await createHouseholds(database, households, clock.getTime());
    hasAddedRef.current = true;
    haptics.notifySuccess();
    onAdded();
  });
}
