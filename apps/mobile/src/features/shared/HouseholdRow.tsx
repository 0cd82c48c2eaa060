import { memo, type ReactElement } from 'react';
import type { Household } from '../../domain/household';
import { Chip, type ChipProps } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { Touchable } from '../../ui/Touchable';
import { openHousehold } from '../navigation/navigation';
import { HouseholdAvatar } from './HouseholdAvatar';

interface HouseholdRowProps {
  household: Household;
  subtitle: string;
  /** Must keep its identity between renders. */
  chip?: ChipProps;
}

/** Opens the household. It is memoized, so a change to another household does not render it. */
export const HouseholdRow = memo(function HouseholdRow({
  household,
  subtitle,
  chip,
}: HouseholdRowProps): ReactElement {
  return (
    <Touchable
      aria-label={[household.label, subtitle, chip?.label].filter(Boolean).join(', ')}
      onPress={() => openHousehold(household.id)}
    >
      <Row
        title={household.label}
        subtitle={subtitle}
        leading={<HouseholdAvatar household={household} />}
        trailing={chip && <Chip {...chip} />}
      />
    </Touchable>
  );
});
