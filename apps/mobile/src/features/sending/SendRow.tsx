import { memo, type ReactElement } from 'react';
import { getHouseholdStatus, type Household } from '../../domain/household';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { HouseholdAvatar } from '../shared/HouseholdAvatar';
import { STATUS_APPEARANCE } from '../shared/status-appearance';

interface SendRowProps {
  household: Household;
  subtitle: string;
  buttonLabel: string;
  wasSent: boolean;
  isBusy: boolean;
  onSend: (householdId: string) => void;
}

export const SendRow = memo(function SendRow({
  household,
  subtitle,
  buttonLabel,
  wasSent,
  isBusy,
  onSend,
}: SendRowProps): ReactElement {
  const status = getHouseholdStatus(household);
  const sendButton = (
    <Button
      label={buttonLabel}
      accessibilityLabel={`${buttonLabel} to ${household.label}`}
      variant={wasSent ? 'secondary' : 'primary'}
      isCompact
      isBusy={isBusy}
      onPress={() => onSend(household.id)}
    />
  );
  return (
    <Row
      title={household.label}
      subtitle={subtitle}
      leading={<HouseholdAvatar household={household} />}
      trailing={status === 'awaiting' ? sendButton : <Chip {...STATUS_APPEARANCE[status]} />}
    />
  );
});
