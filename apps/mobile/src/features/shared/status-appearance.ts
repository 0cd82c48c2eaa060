import type { HouseholdStatus } from '../../domain/household';
import type { ChipProps } from '../../ui/Chip';
import { CheckIcon, ClockIcon, XIcon } from '../../ui/icons';

export const STATUS_APPEARANCE: Record<HouseholdStatus, ChipProps> = {
  confirmed: { label: 'Confirmed', tone: 'success', icon: CheckIcon },
  awaiting: { label: 'Awaiting', tone: 'warning', icon: ClockIcon },
  declined: { label: 'Declined', tone: 'danger', icon: XIcon },
};
