import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formatCount, formatPersonCount, selectPlural } from '../../domain/text-format';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import {
  BellIcon,
  CalendarXIcon,
  CheckCheckIcon,
  KeyRoundIcon,
  SendIcon,
  ShareIcon,
} from '../../ui/icons';
import { AddHouseholdButtons } from '../guest-list/AddHouseholdButtons';
import { useEvent, useHouseholds, useIsUnlocked, useTotals } from '../session/session-context';
import { openUnlock } from '../unlock/unlock-reason';

/** Says why there is nobody to remind, and leads to the next step. */
export function RemindersEmptyState(): ReactElement {
  const isUnlocked = useIsUnlocked();
  const { serverState } = useEvent();
  const householdCount = useHouseholds().length;
  const { attendeeCount, householdCountByStatus } = useTotals();
  const awaitingCount = householdCountByStatus.awaiting;

  if (serverState !== 'active') {
    return (
      <EmptyState
        icon={CalendarXIcon}
        title="Links have ended"
        message="This event is no longer on our server, so guests can’t reply."
      />
    );
  }
  if (!isUnlocked) {
    return (
      <EmptyState
        icon={BellIcon}
        title="A gentle nudge"
        message="See who hasn’t replied and remind each household in one tap. It’s part of the one-time unlock."
      >
        <Button
          label="Unlock reminders"
          icon={KeyRoundIcon}
          onPress={() => openUnlock('reminders')}
        />
      </EmptyState>
    );
  }
  if (householdCount === 0) {
    return (
      <EmptyState
        icon={BellIcon}
        title="Nobody to remind yet"
        message="Add your guests and send their links. Those who haven’t replied appear here."
      >
        <AddHouseholdButtons />
      </EmptyState>
    );
  }
  if (awaitingCount > 0) {
    return (
      <EmptyState
        icon={SendIcon}
        title="Invitations come first"
        message={`${formatCount(awaitingCount, 'awaiting household')} ${selectPlural(awaitingCount, 'has', 'have')} no link yet.`}
      >
        <Button
          label="Send invitations"
          icon={SendIcon}
          onPress={() => router.navigate('/send-invitations')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CheckCheckIcon}
      title="Everyone has replied"
      message={`${formatPersonCount(attendeeCount)} ${selectPlural(attendeeCount, 'is', 'are')} coming to celebrate with you.`}
    >
      <Button
        label="Export to seating"
        icon={ShareIcon}
        variant="secondary"
        onPress={() => router.navigate('/export')}
      />
    </EmptyState>
  );
}
