import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getInvitationRecipients } from '../../domain/recipients';
import { formatCount } from '../../domain/text-format';
import { ActionRow } from '../../ui/ActionRow';
import { Card, RowGroup } from '../../ui/Card';
import { SendIcon } from '../../ui/icons';
import { Text } from '../../ui/Text';
import { AddHouseholdButtons } from '../guest-list/AddHouseholdButtons';
import { useEvent, useHouseholds } from '../session/session-context';

export function NextStepCard(): ReactElement | null {
  const event = useEvent();
  const households = useHouseholds();

  if (households.length === 0) {
    return (
      <Card>
        <Text role="heading" variant="heading">
          Start with your guests
        </Text>
        <Text variant="callout" color="textSecondary">
          Add the households you’re inviting, then send each one its own reply link.
        </Text>
        <AddHouseholdButtons />
      </Card>
    );
  }

  const unsentCount = getInvitationRecipients(households).length;
  if (unsentCount === 0 || !event.listOpen || event.serverState !== 'active') return null;
  return (
    <RowGroup>
      <ActionRow
        icon={SendIcon}
        tone="success"
        title="Send invitations"
        subtitle={`${formatCount(unsentCount, 'household')} still to invite`}
        onPress={() => router.navigate('/send-invitations')}
      />
    </RowGroup>
  );
}
