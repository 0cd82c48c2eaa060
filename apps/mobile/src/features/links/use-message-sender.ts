import { useRef } from 'react';
import { formatGreetingNames } from '../../domain/greeting-names';
import type { HouseholdLink } from '../../domain/household-link';
import { createMessage, type MessageKind } from '../../domain/messages';
import { useServices } from '../../services/services-context';
import { useEvent } from '../session/session-context';
import { useAction, useFailureDialog, type Action } from '../shared/use-action';
import { useLinkPublisher } from './use-link-publisher';
import type { SendRecorder } from './use-send-recorder';

const FAILURE_TITLE = 'The link wasn’t shared';
/** The share sheet takes up to this long to cover the button. */
const DOUBLE_TAP_MS = 1000;

/** Publishes a household's link, opens the share sheet with the message, and records the send. */
export function useMessageSender(
  kind: MessageKind,
  recorder: SendRecorder,
): Action<[householdId: string]> {
  const { clock, sharing } = useServices();
  const event = useEvent();
  const publishLinks = useLinkPublisher();
  const showFailure = useFailureDialog();
  const lastShareRef = useRef({ householdId: '', time: 0 });

  async function shareMessage({ household, link }: HouseholdLink): Promise<void> {
    const message = createMessage(kind, event, {
      names: formatGreetingNames(household.guests),
      link,
    });
    const result = await sharing.shareText({ message, title: event.name });
    if (result.kind === 'dismissed') return;
    const verb = kind === 'reminder' ? 'Reminded' : 'Link shared with';
    await recorder.recordSend([household], `${verb} ${household.label}`);
  }

  return useAction(FAILURE_TITLE, async (householdId: string) => {
    const lastShare = lastShareRef.current;
    if (lastShare.householdId === householdId && clock.getTime() - lastShare.time < DOUBLE_TAP_MS)
      return;
    const [published] = await publishLinks([householdId]);
    if (published === undefined) return;
    lastShareRef.current = { householdId, time: clock.getTime() };
    // Not awaited: on iOS the share sheet's promise may never settle.
    shareMessage(published).catch(() => showFailure(FAILURE_TITLE));
  });
}
