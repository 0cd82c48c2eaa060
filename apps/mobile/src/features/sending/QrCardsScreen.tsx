import { useState, type ReactElement } from 'react';
import type { Household } from '../../domain/household';
import { describeHousehold } from '../../domain/household-summary';
import { getInvitationRecipients } from '../../domain/recipients';
import { formatCount, formatNumber } from '../../domain/text-format';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { CheckboxRow } from '../../ui/form/CheckboxRow';
import { PrinterIcon, QrCodeIcon } from '../../ui/icons';
import { CardList } from '../../ui/layout/CardList';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { SplitLine } from '../../ui/layout/SplitLine';
import { PageHeading } from '../../ui/PageHeading';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { AddHouseholdButtons } from '../guest-list/AddHouseholdButtons';
import { UndoBanner } from '../links/UndoBanner';
import { useSendRecorder } from '../links/use-send-recorder';
import { useHouseholds } from '../session/session-context';
import { FreeLinksBanner } from '../unlock/FreeLinksBanner';
import { useQrCardPrinter } from './use-qr-card-printer';

function collectIds(households: readonly Household[]): ReadonlySet<string> {
  return new Set(households.map((household) => household.id));
}

export function QrCardsScreen(): ReactElement {
  const households = useHouseholds();
  const recorder = useSendRecorder('invitation');
  const printAction = useQrCardPrinter(recorder);
  const [selectedIds, setSelectedIds] = useState(() =>
    collectIds(getInvitationRecipients(households)),
  );
  const selection = households.filter((household) => selectedIds.has(household.id));

  function setIsSelected(householdId: string, isSelected: boolean): void {
    const otherIds = [...selectedIds].filter((id) => id !== householdId);
    setSelectedIds(new Set(isSelected ? [...otherIds, householdId] : otherIds));
  }

  if (households.length === 0) {
    return (
      <Screen>
        <ScrollBody>
          <EmptyState
            icon={QrCodeIcon}
            title="No cards to print yet"
            message="Each household on your list gets a card with its own QR code."
          >
            <AddHouseholdButtons />
          </EmptyState>
        </ScrollBody>
      </Screen>
    );
  }

  const hasSelection = selection.length > 0;
  const header = (
    <>
      <PageHeading
        title="QR cards"
        subtitle="Six to an A4 page, to cut out and tuck into paper invitations."
      />
      <FreeLinksBanner />
      <SplitLine>
        <Text variant="eyebrow" color="textAccent">
          {formatNumber(selection.length)} of {formatNumber(households.length)} chosen
        </Text>
        <TextButton
          label={hasSelection ? 'Choose none' : 'Choose all'}
          onPress={() => setSelectedIds(collectIds(hasSelection ? [] : households))}
        />
      </SplitLine>
    </>
  );
  const footer = (
    <>
      <UndoBanner recorder={recorder} />
      <Button
        label={
          hasSelection ? `Create ${formatCount(selection.length, 'card')}` : 'Choose households'
        }
        icon={PrinterIcon}
        isDisabled={!hasSelection}
        isBusy={printAction.isRunning}
        onPress={() => printAction.run(selection)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <CardList
        items={households}
        header={header}
        renderRow={(household) => (
          <CheckboxRow
            title={household.label}
            subtitle={describeHousehold(household)}
            isChecked={selectedIds.has(household.id)}
            onChange={(isSelected) => setIsSelected(household.id, isSelected)}
          />
        )}
      />
    </Screen>
  );
}
