import { useNavigation } from 'expo-router';
import { getHouseholdLink, type HouseholdLink } from '../../domain/household-link';
import { useServices } from '../../services/services-context';
import { useSession } from '../session/session-context';
import { useUnlockRequest } from '../unlock/use-unlock-request';
import { getLinkFailureMessage } from './link-failure-messages';

type PublishLinks = (householdIds: string[]) => Promise<HouseholdLink[]>;

/**
 * Every way of handing out a link goes through the returned function, so nobody receives one that
 * the server lacks. It resolves to no links after it has explained a failure, if the couple
 * declined the unlock, or if they left the screen meanwhile.
 */
export function useLinkPublisher(): PublishLinks {
  const { dialogs, serverUrl } = useServices();
  const { syncEngine } = useSession();
  const navigation = useNavigation();
  const requestUnlock = useUnlockRequest();

  return async function publishLinks(householdIds): Promise<HouseholdLink[]> {
    const result = await syncEngine.publishLinks(householdIds);
    if (!navigation.isFocused()) return [];
    if (result.kind === 'published') {
      return result.households.map((household) => getHouseholdLink(serverUrl, household));
    }
    if (result.kind === 'limitReached') {
      return (await requestUnlock('links')) ? publishLinks(householdIds) : [];
    }
    await dialogs.showMessage(getLinkFailureMessage(result));
    return [];
  };
}
