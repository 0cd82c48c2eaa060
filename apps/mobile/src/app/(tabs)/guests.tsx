import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { STATUS_FILTERS } from '../../domain/household-search';
import { GuestListScreen } from '../../features/guest-list/GuestListScreen';

export default function GuestsRoute(): ReactElement {
  const { status } = useLocalSearchParams<{ status?: string }>();
  return <GuestListScreen status={STATUS_FILTERS.find((filter) => filter === status) ?? 'all'} />;
}
