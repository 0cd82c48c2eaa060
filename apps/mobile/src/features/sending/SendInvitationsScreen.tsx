import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getInvitationRecipients } from '../../domain/recipients';
import { formatCount } from '../../domain/text-format';
import { ActionRow } from '../../ui/ActionRow';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { CheckCheckIcon, QrCodeIcon } from '../../ui/icons';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { PageHeading } from '../../ui/PageHeading';
import { useHouseholds } from '../session/session-context';
import { FreeLinksBanner } from '../unlock/FreeLinksBanner';
import { SendList } from './SendList';
import { useStableRows } from './use-stable-rows';

function openQrCards(): void {
  router.navigate('/qr-cards');
}

export function SendInvitationsScreen(): ReactElement {
  const recipients = getInvitationRecipients(useHouseholds());
  const rows = useStableRows(recipients);

  if (rows.length === 0) {
    return (
      <Screen>
        <ScrollBody>
          <EmptyState
            icon={CheckCheckIcon}
            title="Everyone is invited"
            message="Every household has its link or has already replied."
          >
            <Button
              label="Print QR cards"
              icon={QrCodeIcon}
              variant="secondary"
              onPress={openQrCards}
            />
          </EmptyState>
        </ScrollBody>
      </Screen>
    );
  }

  const subtitle =
    recipients.length === 0
      ? 'Everyone is invited'
      : `${formatCount(recipients.length, 'household')} still to invite`;
  const heading = (
    <>
      <PageHeading title="Send invitations" subtitle={subtitle} />
      <FreeLinksBanner />
      <RowGroup>
        <ActionRow
          icon={QrCodeIcon}
          title="Print QR cards"
          subtitle="For paper invitations"
          onPress={openQrCards}
        />
      </RowGroup>
    </>
  );
  return <SendList kind="invitation" households={rows} heading={heading} />;
}
