import { memo, type ReactElement } from 'react';
import type { Household } from '../../domain/household';
import { Chip, type ChipProps } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { openHousehold } from '../navigation/navigation';
import { HouseholdAvatar } from './HouseholdAvatar';

interface HouseholdRowProps {
  household: Household;
  subtitle: string;
  /** Must keep its identity between renders. */
  chip?: ChipProps;
  /** Stands in place of a missing chip. */
  caption?: string;
}

/** Opens the household. It is memoized, so a change to another household does not render it. */
export const HouseholdRow = memo(function HouseholdRow({
  household,
  subtitle,
  chip,
  caption,
}: HouseholdRowProps): ReactElement {
  return (
    <Touchable
      aria-label={[household.label, subtitle, chip?.label ?? caption].filter(Boolean).join(', ')}
      onPress={() => openHousehold(household.id)}
    >
      <Row
        title={household.label}
        subtitle={subtitle}
        leading={<HouseholdAvatar household={household} />}
        trailing={
          chip ? (
            <Chip {...chip} />
          ) : (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          )
        }
      />
    </Touchable>
  );
});
