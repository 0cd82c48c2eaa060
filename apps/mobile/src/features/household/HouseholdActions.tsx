import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getEffectiveReply, type Household } from '../../domain/household';
import { ActionRow } from '../../ui/ActionRow';
import { RowGroup } from '../../ui/Card';
import { CopyIcon, QrCodeIcon, RefreshCwIcon, SquarePenIcon, TrashIcon } from '../../ui/icons';
import type { SendRecorder } from '../links/use-send-recorder';
import { useEnteredReplyRemoval } from './use-entered-reply-removal';
import { useLinkActions } from './use-link-actions';

interface HouseholdActionsProps {
  household: Household;
  recorder: SendRecorder;
}

export function HouseholdActions({ household, recorder }: HouseholdActionsProps): ReactElement {
  const { showQrCodeAction, copyAction, replaceAction } = useLinkActions(household, recorder);
  const removeReplyAction = useEnteredReplyRemoval(household);
  const reply = getEffectiveReply(household);

  return (
    <RowGroup>
      <ActionRow
        icon={QrCodeIcon}
        title="Show QR code"
        isBusy={showQrCodeAction.isRunning}
        onPress={showQrCodeAction.run}
      />
      <ActionRow
        icon={CopyIcon}
        title="Copy link"
        kind="command"
        isBusy={copyAction.isRunning}
        onPress={copyAction.run}
      />
      <ActionRow
        icon={SquarePenIcon}
        title={reply === null ? 'Enter their reply' : 'Change their reply'}
        subtitle={reply === null ? 'If they told you by phone or in person' : undefined}
        onPress={() => router.navigate(`/households/${household.id}/reply`)}
      />
      {household.linkPublished && (
        <ActionRow
          icon={RefreshCwIcon}
          title="Replace link"
          subtitle="If it reached the wrong person"
          kind="command"
          isBusy={replaceAction.isRunning}
          onPress={replaceAction.run}
        />
      )}
      {reply?.source === 'couple' && (
        <ActionRow
          icon={TrashIcon}
          title="Remove the reply you entered"
          kind="destructive"
          onPress={removeReplyAction.run}
        />
      )}
    </RowGroup>
  );
}
