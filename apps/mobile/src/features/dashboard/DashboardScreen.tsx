import { router, useIsFocused } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { formatDateWithCountdown } from '../../domain/time-format';
import { IconButton } from '../../ui/IconButton';
import { PencilIcon } from '../../ui/icons';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { PageHeading } from '../../ui/PageHeading';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DeviceLossWarning } from '../backup/DeviceLossWarning';
import { EventNotice } from '../event-status/EventNotice';
import { SyncBanner } from '../event-status/SyncBanner';
import { useEvent, useSession } from '../session/session-context';
import { useAction } from '../shared/use-action';
import { useCurrentTime } from '../shared/use-current-time';
import { useInterval } from '../shared/use-interval';
import { DashboardActions } from './DashboardActions';
import { HouseholdWarningsBanner } from './HouseholdWarningsBanner';
import { LatestRepliesCard } from './LatestRepliesCard';
import { MealsCard } from './MealsCard';
import { NextStepCard } from './NextStepCard';
import { NotesCard } from './NotesCard';
import { SummaryCard } from './SummaryCard';

const POLL_INTERVAL_MS = 60_000;

// Each section reads its own data, so a refresh or a change of focus does not render them.
const DashboardSections = memo(function DashboardSections(): ReactElement {
  return (
    <>
      <EventNotice />
      <HouseholdWarningsBanner />
      <SummaryCard />
      <NextStepCard />
      <DashboardActions />
      <DeviceLossWarning />
      <LatestRepliesCard />
      <MealsCard />
      <NotesCard />
    </>
  );
});

export function DashboardScreen(): ReactElement {
  const { syncEngine } = useSession();
  const event = useEvent();
  const now = useCurrentTime();
  const colors = useColors();
  const refreshAction = useAction('Replies weren’t fetched', syncEngine.requestSync);
  useInterval(POLL_INTERVAL_MS, useIsFocused(), syncEngine.requestSync);

  const refreshControl = (
    <RefreshControl
      refreshing={refreshAction.isRunning}
      onRefresh={refreshAction.run}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );

  return (
    <Screen navigationBar="tabBar">
      <ScrollBody refreshControl={refreshControl}>
        <PageHeading eyebrow={formatDateWithCountdown(event.date, now)} title={event.name}>
          <IconButton
            icon={PencilIcon}
            accessibilityLabel="Edit event"
            onPress={() => router.navigate('/edit-event')}
          />
        </PageHeading>
        {/* The pull gesture is hard to make with a screen reader, so the banner refreshes too. */}
        <Touchable accessibilityHint="Checks for new replies" onPress={refreshAction.run}>
          <SyncBanner />
        </Touchable>
        <DashboardSections />
      </ScrollBody>
    </Screen>
  );
}
