import { REPLY_RETENTION_DAYS } from '@rsvp/contract';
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

  return useEventForm({
    getInitialValues: () => toEventFormValues(event),
    async saveDetails(details) {
      const isClosing = event.listOpen && !details.listOpen;
      const confirmation = createCloseConfirmation(awaitingCount);
      if (isClosing && !(await dialogs.requestConfirmation(confirmation))) return false;
      // The sync that follows pushes the event before it pulls, so it fetches the last replies.
      return handleWriteResult(await updateEventDetails(database, details, clock.getTime()));
    },
    async onSaved(values, initialValues) {
      const wasClosed = initialValues.listOpen && !values.listOpen;
      if (wasClosed && (await dialogs.requestConfirmation(BACKUP_OFFER))) router.replace('/backup');
      else closeScreen();
    },
  });
}
