import { useState } from 'react';
import { setLastReminderAt, setLinkSharedAt } from '../../database/household-repository';
import type { Household } from '../../domain/household';
import type { MessageKind } from '../../domain/messages';
import { useServices } from '../../services/services-context';
import { useSession } from '../session/session-context';
import { useAction, type Action } from '../shared/use-action';

interface RecordedSend {
  /** As they were before the send was recorded. */
  households: Household[];
  confirmationText: string;
}

export interface SendRecorder {
  recordSend: (households: Household[], confirmationText: string) => Promise<void>;
  lastSend: RecordedSend | null;
  undoAction: Action;
}

/** Records when links or reminders went out. Android cannot tell if they did, so it can be undone. */
export function useSendRecorder(kind: MessageKind): SendRecorder {
  const { clock, haptics } = useServices();
  const { database } = useSession();
  const [lastSend, setLastSend] = useState<RecordedSend | null>(null);
  const timestampField = kind === 'reminder' ? 'lastReminderAt' : 'linkSharedAt';

  async function setTimestamp(householdIds: string[], timestamp: number | null): Promise<void> {
    if (kind === 'invitation') return setLinkSharedAt(database, householdIds, timestamp);
    for (const id of householdIds) await setLastReminderAt(database, id, timestamp);
  }

  async function recordSend(households: Household[], confirmationText: string): Promise<void> {
    const householdIds = households.map((household) => household.id);
    await setTimestamp(householdIds, clock.getTime());
    haptics.notifySuccess();
    setLastSend({ households, confirmationText });
  }

  const undoAction = useAction('That wasn’t undone', async () => {
    const households = lastSend?.households ?? [];
    for (const timestamp of new Set(households.map((household) => household[timestampField]))) {
      const householdIds = households
        .filter((household) => household[timestampField] === timestamp)
        .map((household) => household.id);
      await setTimestamp(householdIds, timestamp);
    }
    setLastSend(null);
  });

  return { recordSend, lastSend, undoAction };
}
