import { formatCalendarDate } from '@rsvp/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { WeddingEvent } from '../../domain/event';
import { countLinks } from '../../domain/household-link';
import { formatDaysAgo } from '../../domain/time-format';
import { ActionRow } from '../../ui/ActionRow';
import { RowGroup } from '../../ui/Card';
import {
  ArchiveIcon,
  BellIcon,
  CalendarHeartIcon,
  KeyRoundIcon,
  MessageSquareTextIcon,
  ShieldCheckIcon,
  TableIcon,
  TrashIcon,
} from '../../ui/icons';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { PageHeading } from '../../ui/PageHeading';
import { SectionLabel } from '../../ui/SectionLabel';
import { useExports } from '../export/use-exports';
import { useEvent, useHouseholds, useIsUnlocked } from '../session/session-context';
import { useCurrentTime } from '../shared/use-current-time';
import { describeFreeLinks, openUnlock } from '../unlock/unlock-reason';
import { useEventDeletion } from './use-event-deletion';

function describeListState(event: WeddingEvent): string {
  if (event.serverState !== 'active') return 'links have ended';
  if (event.serverEventId === null) return 'not yet online';
  return event.syncedListOpen ? 'list open' : 'list closed';
}

function EventRows(): ReactElement {
  const event = useEvent();
  const isUnlocked = useIsUnlocked();
  const linkCount = countLinks(useHouseholds());
  return (
    <RowGroup>
      <ActionRow
        icon={CalendarHeartIcon}
        title="Edit event"
        subtitle={`${event.name} · ${describeListState(event)}`}
        onPress={() => router.navigate('/edit-event')}
      />
      <ActionRow
        icon={MessageSquareTextIcon}
        title="Invitation message"
        onPress={() => router.navigate('/messages/invitation')}
      />
      {isUnlocked && (
        <ActionRow
          icon={BellIcon}
          title="Reminder message"
          onPress={() => router.navigate('/messages/reminder')}
        />
      )}
      <ActionRow
        icon={KeyRoundIcon}
        title={isUnlocked ? 'Unlocked' : 'Unlock'}
        subtitle={isUnlocked ? 'Every link, reminders and exports' : describeFreeLinks(linkCount)}
        onPress={() => openUnlock('settings')}
      />
    </RowGroup>
  );
}

function GuestListRows(): ReactElement {
  const { lastBackupAt, serverState, deleteAfter } = useEvent();
  const now = useCurrentTime();
  const { spreadsheetAction } = useExports();
  return (
    <RowGroup>
      <ActionRow
        icon={ArchiveIcon}
        title="Back up"
        subtitle={
          lastBackupAt === null
            ? 'No backup yet'
            : `Last backup ${formatDaysAgo(lastBackupAt, now)}`
        }
        onPress={() => router.navigate('/backup')}
      />
      <ActionRow
        icon={TableIcon}
        title="Save as a spreadsheet"
        kind="command"
        isBusy={spreadsheetAction.isRunning}
        onPress={spreadsheetAction.run}
      />
      <ActionRow
        icon={ShieldCheckIcon}
        title="What is stored where"
        subtitle={
          serverState === 'active'
            ? `Server data is deleted on ${formatCalendarDate(deleteAfter)}`
            : 'Server data has been deleted'
        }
        onPress={() => router.navigate('/privacy')}
      />
    </RowGroup>
  );
}

export function SettingsScreen(): ReactElement {
  const deleteAction = useEventDeletion();
  return (
    <Screen navigationBar="tabBar">
      <ScrollBody>
        <PageHeading title="Settings" />
        <EventRows />
        <SectionLabel text="Your guest list" />
        <GuestListRows />
        <RowGroup>
          <ActionRow
            icon={TrashIcon}
            title="Delete event and all data"
            kind="destructive"
            isBusy={deleteAction.isRunning}
            onPress={deleteAction.run}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
