import type { ReactElement } from 'react';
import type { WeddingEvent } from '../../domain/event';
import { formatTimeOrDay } from '../../domain/time-format';
import type { SyncStatus } from '../../sync/sync-status';
import { Banner, type BannerProps } from '../../ui/Banner';
import { CloudOffIcon, LockIcon, MailOpenIcon, SmartphoneIcon } from '../../ui/icons';
import { useEvent, useSyncStatus } from '../session/session-context';
import { useCurrentTime } from '../shared/use-current-time';

const JUST_NOW_MS = 90_000;

function formatSyncTime(lastSyncedAt: number, now: number): string {
  return now - lastSyncedAt < JUST_NOW_MS ? 'just now' : formatTimeOrDay(lastSyncedAt, now);
}

function getBannerProps(event: WeddingEvent, status: SyncStatus, now: number): BannerProps {
  const { failure, lastSyncedAt } = status;
  if (event.serverState !== 'active') {
    const trailingText = 'Kept on this phone';
    return { tone: 'neutral', icon: SmartphoneIcon, text: 'Links have ended', trailingText };
  }
  if (event.serverEventId === null) {
    return { tone: 'warning', icon: CloudOffIcon, text: 'Your event is not yet online' };
  }

  const listState = event.syncedListOpen ? 'List open' : 'List closed';
  if (failure !== null) {
    const cause = failure === 'offline' ? 'Offline' : 'Can’t sync';
    const text =
      lastSyncedAt === null ? cause : `${cause}, last synced ${formatTimeOrDay(lastSyncedAt, now)}`;
    return {
      tone: 'warning',
      icon: CloudOffIcon,
      text,
      trailingText: listState,
      isAnnounced: true,
    };
  }
  return {
    tone: event.syncedListOpen ? 'success' : 'neutral',
    icon: event.syncedListOpen ? MailOpenIcon : LockIcon,
    text: listState,
    trailingText:
      lastSyncedAt === null ? 'Syncing…' : `Last synced ${formatSyncTime(lastSyncedAt, now)}`,
  };
}

export function SyncBanner(): ReactElement {
  return <Banner {...getBannerProps(useEvent(), useSyncStatus(), useCurrentTime())} />;
}
