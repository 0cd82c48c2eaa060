import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { LockIcon } from '../../ui/icons';
import { useEvent } from '../session/session-context';

export function ClosedListBanner(): ReactElement | null {
  if (useEvent().syncedListOpen) return null;
  return (
    <Banner
      tone="warning"
      icon={LockIcon}
      text="The list is closed, so guests can’t reply"
      action={{ label: 'Reopen', onPress: () => router.navigate('/edit-event') }}
    />
  );
}
