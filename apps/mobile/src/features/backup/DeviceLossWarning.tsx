import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { updateEventPreferences } from '../../database/event-repository';
import { SmartphoneIcon } from '../../ui/icons';
import { Notice } from '../../ui/Notice';
import { useEvent, useHouseholds, useSession } from '../session/session-context';
import { useAction } from '../shared/use-action';

/** Shown from the first household until the couple answers it or makes a backup. */
export function DeviceLossWarning(): ReactElement | null {
  const { database } = useSession();
  const { hasSeenDeviceLossWarning, lastBackupAt } = useEvent();
  const hasHouseholds = useHouseholds().length > 0;
  const dismissAction = useAction('Your choice wasn’t saved', () =>
    updateEventPreferences(database, { hasSeenDeviceLossWarning: true }),
  );

  function openBackup(): void {
    dismissAction.run();
    router.navigate('/backup');
  }

  if (hasSeenDeviceLossWarning || lastBackupAt !== null || !hasHouseholds) return null;
  return (
    <Notice
      icon={SmartphoneIcon}
      title="Your guest list lives only on this phone"
      message="If you lose the phone, you lose the list. A free backup brings it back, replies and all."
      actions={[
        { label: 'Back up now', onPress: openBackup },
        { label: 'Got it', onPress: dismissAction.run },
      ]}
    />
  );
}
