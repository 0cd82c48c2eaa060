import { useState, type ReactElement, type ReactNode } from 'react';
import type { Household } from '../../domain/household';
import { describeLinkState } from '../../domain/household-summary';
import type { MessageKind } from '../../domain/messages';
import { formatDaysAgo } from '../../domain/time-format';
import { CardList } from '../../ui/layout/CardList';
import { Screen } from '../../ui/layout/Screen';
import { UndoBanner } from '../links/UndoBanner';
import { useMessageSender } from '../links/use-message-sender';
import { useSendRecorder } from '../links/use-send-recorder';
import { MessageCard } from '../messages/MessageCard';
import { useCurrentTime } from '../shared/use-current-time';
import { useStableCallback } from '../shared/use-stable-callback';
import { ClosedListBanner } from './ClosedListBanner';
import { SendRow } from './SendRow';

interface SendListProps {
  kind: MessageKind;
  households: readonly Household[];
  heading: ReactNode;
}

function describeLastSend(kind: MessageKind, household: Household, now: number): string {
  if (kind === 'invitation') return describeLinkState(household);
  if (household.lastReminderAt === null) return 'Not reminded yet';
  return `Reminded ${formatDaysAgo(household.lastReminderAt, now)}`;
}

/** The message and one Send button for each household. */
export function SendList({ kind, households, heading }: SendListProps): ReactElement {
  const now = useCurrentTime();
  const recorder = useSendRecorder(kind);
  const sendAction = useMessageSender(kind, recorder);
  const [pressedHouseholdId, setPressedHouseholdId] = useState<string>();

  const sendMessage = useStableCallback((householdId: string) => {
    if (!sendAction.isRunning) setPressedHouseholdId(householdId);
    sendAction.run(householdId);
  });

  function renderRow(household: Household): ReactElement {
    const sentAt = kind === 'reminder' ? household.lastReminderAt : household.linkSharedAt;
    return (
      <SendRow
        household={household}
        subtitle={describeLastSend(kind, household, now)}
        buttonLabel={kind === 'invitation' && sentAt !== null ? 'Resend' : 'Send'}
        wasSent={sentAt !== null}
        isBusy={sendAction.isRunning && household.id === pressedHouseholdId}
        onSend={sendMessage}
      />
    );
  }

  const header = (
    <>
      {heading}
      <ClosedListBanner />
      <MessageCard kind={kind} exampleHousehold={households[0]} />
    </>
  );

  return (
    <Screen
      navigationBar={kind === 'reminder' ? 'tabBar' : 'header'}
      footer={recorder.lastSend && <UndoBanner recorder={recorder} />}
    >
      <CardList items={households} renderRow={renderRow} header={header} />
    </Screen>
  );
}
