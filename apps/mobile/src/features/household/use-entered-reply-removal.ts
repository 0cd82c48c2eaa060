import { removeEnteredReply } from '../../database/reply-repository';
import type { Household } from '../../domain/household';
import { useServices } from '../../services/services-context';
import { useSession } from '../session/session-context';
import { useAction, type Action } from '../shared/use-action';

export function useEnteredReplyRemoval(household: Household): Action {
  const { dialogs } = useServices();
  const { database } = useSession();

  return useAction('Nothing was removed', async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Remove what you entered?',
      message:
        household.guestReply === null
          ? 'This household will be awaiting a reply again.'
          : 'Only the reply that they sent themselves will count.',
      confirmLabel: 'Remove',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) await removeEnteredReply(database, household.id);
  });
}
