import type { ReactElement } from 'react';
import { getHouseholdStatus, type Household } from '../../domain/household';
import { getHouseholdInitial } from '../../domain/household-order';
import { Avatar } from '../../ui/Avatar';
import { STATUS_APPEARANCE } from './status-appearance';

export function HouseholdAvatar({ household }: { household: Household }): ReactElement {
  const { tone } = STATUS_APPEARANCE[getHouseholdStatus(household)];
  return <Avatar content={getHouseholdInitial(household)} tone={tone} />;
}
