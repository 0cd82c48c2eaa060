import type { Household } from '../../domain/household';
import { formatCount } from '../../domain/text-format';
import { useServices } from '../../services/services-context';
import { useLinkPublisher } from '../links/use-link-publisher';
import type { SendRecorder } from '../links/use-send-recorder';
import { useEvent } from '../session/session-context';
import { useAction, type Action } from '../shared/use-action';

export function useQrCardPrinter(recorder: SendRecorder): Action<[households: Household[]]> {
  const { printing } = useServices();
  const event = useEvent();
  const publishLinks = useLinkPublisher();

  return useAction('The cards weren’t created', async (households: Household[]) => {
    const links = await publishLinks(households.map((household) => household.id));
    if (links.length === 0) return;
    const { createQrCards } = await import('../../domain/print/qr-cards');
    await printing.sharePdf(createQrCards(event, links));

    const unsharedHouseholds = households.filter((household) => household.linkSharedAt === null);
    if (unsharedHouseholds.length === 0) return;
    const confirmationText = `${formatCount(unsharedHouseholds.length, 'link')} marked as shared`;
    await recorder.recordSend(unsharedHouseholds, confirmationText);
  });
}
