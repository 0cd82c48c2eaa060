import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getHouseholdStatus, type Household } from '../../domain/household';
import {
  buildSearchIndex,
  filterHouseholds,
  type StatusFilter,
} from '../../domain/household-search';
import { describeHousehold } from '../../domain/household-summary';
import { hasWarnings } from '../../domain/household-warnings';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { FileDownIcon, PlusIcon, SearchIcon, SendIcon, UsersIcon } from '../../ui/icons';
import { CardList } from '../../ui/layout/CardList';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { PageHeading } from '../../ui/PageHeading';
import { SPACING } from '../../ui/theme';
import { useHouseholds } from '../session/session-context';
import { HouseholdRow } from '../shared/HouseholdRow';
import { STATUS_APPEARANCE } from '../shared/status-appearance';
import { AddHouseholdButtons } from './AddHouseholdButtons';
import { SearchField } from './SearchField';
import { StatusFilterBar } from './StatusFilterBar';

function renderHouseholdRow(household: Household): ReactElement {
  const summary = describeHousehold(household);
  return (
    <HouseholdRow
      household={household}
      subtitle={hasWarnings(household) ? `Needs a look · ${summary}` : summary}
      chip={STATUS_APPEARANCE[getHouseholdStatus(household)]}
    />
  );
}

function selectStatus(status: StatusFilter): void {
  router.setParams({ status });
}

function EmptyGuestList(): ReactElement {
  return (
    <Screen navigationBar="tabBar">
      <ScrollBody>
        <PageHeading title="Guests" />
        <EmptyState
          icon={UsersIcon}
          title="Add your first household"
          message="A household is everyone who shares one invitation. Each gets its own reply link."
        >
          <AddHouseholdButtons />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}

function describeNoMatch(status: StatusFilter, query: string): string {
  const scope = status === 'all' ? 'household' : `${status} household`;
  if (query.trim() === '') return `You have no ${scope}s at the moment.`;
  return `No ${scope} matches “${query.trim()}”.`;
}

export function GuestListScreen({ status }: { status: StatusFilter }): ReactElement {
  const households = useHouseholds();
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => filterHouseholds(households, status, query),
    [households, status, query],
  );

  function clearFilters(): void {
    setQuery('');
    selectStatus('all');
  }

  if (households.length === 0) return <EmptyGuestList />;
  return (
    <Screen navigationBar="tabBar">
      <View style={styles.header}>
        <PageHeading title="Guests">
          <IconButton
            icon={SendIcon}
            accessibilityLabel="Send invitations"
            onPress={() => router.navigate('/send-invitations')}
          />
          <IconButton
            icon={FileDownIcon}
            accessibilityLabel="Import or paste a list"
            onPress={() => router.navigate('/import')}
          />
          <IconButton
            icon={PlusIcon}
            variant="primary"
            accessibilityLabel="Add a household"
            onPress={() => router.navigate('/households/new')}
          />
        </PageHeading>
        <SearchField
          query={query}
          onChange={setQuery}
          onFocus={() => buildSearchIndex(households)}
        />
      </View>
      <StatusFilterBar selectedFilter={status} onSelect={selectStatus} />
      <CardList
        items={matches}
        filterKey={`${status} ${query}`}
        renderRow={renderHouseholdRow}
        emptyState={
          <EmptyState
            icon={SearchIcon}
            title="Nobody here"
            message={describeNoMatch(status, query)}
          >
            <Button label="Show everyone" variant="secondary" onPress={clearFilters} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.md },
});
