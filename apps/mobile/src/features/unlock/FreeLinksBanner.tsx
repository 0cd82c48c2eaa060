import type { ReactElement } from 'react';
import { countLinks } from '../../domain/household-link';
import { Banner } from '../../ui/Banner';
import { KeyRoundIcon } from '../../ui/icons';
import { useHouseholds, useIsUnlocked } from '../session/session-context';
import { describeFreeLinks, openUnlock } from './unlock-reason';

export function FreeLinksBanner(): ReactElement | null {
  const households = useHouseholds();
  if (useIsUnlocked()) return null;
  return (
    <Banner
      tone="neutral"
      icon={KeyRoundIcon}
      text={describeFreeLinks(countLinks(households))}
      action={{ label: 'Unlock', onPress: () => openUnlock('links') }}
    />
  );
}
