import { REPLY_RETENTION_DAYS, type EventDetails } from '@rsvp/contract';
import { router } from 'expo-router';
import { updateEventDetails } from '../../database/event-repository';
import { formatCount, selectPlural } from '../../domain/text-format';
import type { Confirmation } from '../../services/dialogs';
import { useServices } from '../../services/services-context';
import { closeScreen } from '../navigation/navigation';
import { useEvent, useSession, useTotals } from '../session/session-context';
import type { EditorForm } from '../shared/use-editor-form';
import { useWriteResultHandler } from '../shared/use-write-result';
import { toEventFormValues, type EventFormValues } from './event-form-values';
import { useEventForm } from './use-event-form';

const BACKUP_OFFER: Confirmation = {
  title: 'Back up your final replies?',
  message: `Our server deletes replies ${REPLY_RETENTION_DAYS} days after the list closes. From then on they exist only on this phone and in your backups.`,
  confirmLabel: 'Back up',
  cancelLabel: 'Not now',
};

function createCloseConfirmation(awaitingCount: number): Confirmation {
  const effect =
    'Guests will still see their reply, but can’t send or change one. You can reopen the list at any time.';
  const warning = `${formatCount(awaitingCount, 'household')} ${selectPlural(awaitingCount, 'hasn’t', 'haven’t')} replied yet.`;
  return {
    title: 'Close the list?',
    message: awaitingCount === 0 ? effect : `${warning} ${effect}`,
    confirmLabel: 'Close list',
    cancelLabel: 'Cancel',
  };
}

export function useEventEditor(): EditorForm<EventFormValues> {
  const { clock, dialogs } = useServices();
  const { database } = useSession();
  const event = useEvent();
  const awaitingCount = useTotals().householdCountByStatus.awaiting;
  const handleWriteResult = useWriteResultHandler();

  const editor = useEventForm(
    () => toEventFormValues(event),
    async (details: EventDetails): Promise<void> => {
      const isClosing = event.listOpen && !details.listOpen;
      if (
        isClosing &&
        !(await dialogs.requestConfirmation(createCloseConfirmation(awaitingCount)))
      ) {
        return;
      }
      // The sync that follows pushes the event before it pulls, so it fetches the last replies.
      const result = await updateEventDetails(database, details, clock.getTime());
      if (!(await handleWriteResult(result))) return;

      const wantsBackup = isClosing && (await dialogs.requestConfirmation(BACKUP_OFFER));
      editor.disableDiscardGuard();
      if (wantsBackup) router.replace('/backup');
      else closeScreen();
    },
  );
  return editor;
}
