import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import type { Household } from '../../domain/household';
import { getReminderRecipients } from '../../domain/recipients';
import { formatCount, selectPlural } from '../../domain/text-format';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { PageHeading } from '../../ui/PageHeading';
import { useEvent, useHouseholds, useIsUnlocked } from '../session/session-context';
import { RemindersEmptyState } from './RemindersEmptyState';
import { SendList } from './SendList';
import { useStableRows } from './use-stable-rows';

function ReminderList({ recipients }: { recipients: Household[] }): ReactElement {
  const rows = useStableRows(recipients);
  const predicate = selectPlural(
    recipients.length,
    'has a link and hasn’t replied',
    'have a link and haven’t replied',
  );
  const subtitle = `${formatCount(recipients.length, 'household')} ${predicate}`;
  return (
    <SendList
      kind="reminder"
      households={rows}
      heading={<PageHeading title="Reminders" subtitle={subtitle} />}
    />
  );
}

export function RemindersScreen(): ReactElement {
  const isUnlocked = useIsUnlocked();
  const { serverState } = useEvent();
  const recipients = getReminderRecipients(useHouseholds());
  // A tab stays mounted. Switching tabs remounts the list, which sorts the rows for the next visit.
  const activeTabIndex = useNavigationState((state) => state.index);

  if (isUnlocked && serverState === 'active' && recipients.length > 0) {
    return <ReminderList key={activeTabIndex} recipients={recipients} />;
  }
  return (
    <Screen navigationBar="tabBar">
      <ScrollBody>
        <PageHeading title="Reminders" />
        <RemindersEmptyState />
      </ScrollBody>
    </Screen>
  );
}
