import { formatCalendarDate } from '@rsvp/contract';
import { useServices } from '../../services/services-context';
import { useEvent, useIsUnlocked, useSession } from '../session/session-context';
import { useAction, type Action } from '../shared/use-action';

/** The navigator shows Welcome as soon as the event is gone. */
export function useEventDeletion(): Action {
  const { dialogs, sharing } = useServices();
  const { syncEngine } = useSession();
  const event = useEvent();
  const isUnlocked = useIsUnlocked();

  async function offerLocalDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete from this phone only?',
      message: `Without your event’s key, this phone can’t erase our server’s copy. Links keep working until it is deleted on ${formatCalendarDate(event.deleteAfter)}.`,
      confirmLabel: 'Delete from phone',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) await syncEngine.deleteLocalData();
  }

  return useAction('Your event wasn’t deleted', async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete event and all data?',
      message: `Your guest list and every reply are erased from our server and this phone, and all links stop working. This can’t be undone.${isUnlocked ? ' You keep your unlock.' : ''}`,
      confirmLabel: 'Delete everything',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    sharing.deleteTemporaryFiles();
    const result = await syncEngine.deleteEvent();
    if (result.kind === 'secretMissing') await offerLocalDeletion();
    if (result.kind === 'offline') {
      await dialogs.showMessage({
        title: 'Can’t reach our server',
        message:
          'Its copy has to be erased first, so everything is still on this phone. Check your internet and try again.',
      });
    }
  });
}
