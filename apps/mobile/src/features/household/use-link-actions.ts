import { router } from 'expo-router';
import type { Household } from '../../domain/household';
import type { Confirmation, DialogMessage } from '../../services/dialogs';
import { useServices } from '../../services/services-context';
import { getLinkFailureMessage } from '../links/link-failure-messages';
import { useLinkPublisher } from '../links/use-link-publisher';
import type { SendRecorder } from '../links/use-send-recorder';
import { useSession } from '../session/session-context';
import { useAction, type Action } from '../shared/use-action';

const REPLACE_CONFIRMATION: Confirmation = {
  title: 'Replace this link?',
  message:
    'The old link and its QR code stop working at once. The household keeps its reply, and gets a new link for you to share.',
  confirmLabel: 'Replace link',
  cancelLabel: 'Cancel',
  isDestructive: true,
};

const REPLACED_MESSAGE: DialogMessage = {
  title: 'Link replaced',
  message: 'The old link no longer works. Share the new one with this household.',
};

interface LinkActions {
  showQrCodeAction: Action;
  copyAction: Action;
  replaceAction: Action;
}

export function useLinkActions(household: Household, recorder: SendRecorder): LinkActions {
  const { clipboard, dialogs } = useServices();
  const { syncEngine } = useSession();
  const publishLinks = useLinkPublisher();

  const showQrCodeAction = useAction('The QR code wasn’t created', async () => {
    const [published] = await publishLinks([household.id]);
    if (published !== undefined) router.navigate(`/households/${household.id}/qr-code`);
  });

  const copyAction = useAction('The link wasn’t copied', async () => {
    const [published] = await publishLinks([household.id]);
    if (published === undefined) return;
    await clipboard.copyText(published.link);
    await recorder.recordSend([published.household], 'Link copied and marked as shared');
  });

  const replaceAction = useAction('The link wasn’t replaced', async () => {
    if (!(await dialogs.requestConfirmation(REPLACE_CONFIRMATION))) return;
    const result = await syncEngine.replaceLink(household.id);
    await dialogs.showMessage(
      result.kind === 'replaced' ? REPLACED_MESSAGE : getLinkFailureMessage(result),
    );
  });

  return { showQrCodeAction, copyAction, replaceAction };
}
