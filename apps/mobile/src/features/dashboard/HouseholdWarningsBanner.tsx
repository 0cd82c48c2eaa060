import { useMemo, type ReactElement } from 'react';
import { hasWarnings } from '../../domain/household-warnings';
import { formatCount, selectPlural } from '../../domain/text-format';
import { Banner } from '../../ui/Banner';
import { openHousehold } from '../navigation/navigation';
import { useHouseholds } from '../session/session-context';

export function HouseholdWarningsBanner(): ReactElement | null {
  const households = useHouseholds();
  const flaggedHouseholds = useMemo(() => households.filter(hasWarnings), [households]);
  const [firstHousehold] = flaggedHouseholds;
  if (firstHousehold === undefined) return null;

  const count = flaggedHouseholds.length;
  return (
    <Banner
      tone="warning"
      text={`${formatCount(count, 'household')} ${selectPlural(count, 'needs', 'need')} a look`}
      action={{ label: 'Check', onPress: () => openHousehold(firstHousehold.id) }}
    />
  );
}
