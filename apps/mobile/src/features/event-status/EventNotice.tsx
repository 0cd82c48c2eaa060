import { EVENT_RETENTION_DAYS } from '@rsvp/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import {
  CalendarXIcon,
  CloudUploadIcon,
  KeyRoundIcon,
  RefreshCwIcon,
  TrashIcon,
} from '../../ui/icons';
import { Notice, type NoticeProps } from '../../ui/Notice';
import { useEvent, useSyncStatus } from '../session/session-context';
import { getEventCondition, type EventCondition } from './event-condition';

const EDIT_ACTION = { label: 'Check the date', onPress: () => router.navigate('/edit-event') };

const NOTICES: Record<Exclude<EventCondition, 'normal'>, NoticeProps> = {
  expired: {
    tone: 'neutral',
    icon: CalendarXIcon,
    title: 'Your server data has been deleted',
    message: `As promised, ${EVENT_RETENTION_DAYS} days after your event. Your guest list and every reply stay on this phone. If the date is wrong, correcting it brings the links back.`,
    actions: [EDIT_ACTION],
  },
  deleted: {
    tone: 'neutral',
    icon: TrashIcon,
    title: 'This event was deleted from our server',
    message:
      'Its links no longer work. You can still read and export this copy, or delete it in Settings to start again.',
  },
  secretMissing: {
    tone: 'danger',
    icon: KeyRoundIcon,
    title: 'This phone is missing your event’s key',
    message:
      'That can happen after moving to a new phone. Your list is safe and your links still work, but you need a backup to see new replies or send links.',
    actions: [
      { label: 'Restore from a backup', onPress: () => router.navigate('/restore-access') },
    ],
  },
  restorePending: {
    icon: RefreshCwIcon,
    title: 'Finishing your restore',
    message:
      'Once you’re online, the app fetches everything that happened since your backup. You can edit again after that.',
  },
  rejected: {
    tone: 'danger',
    title: 'Our server didn’t accept your event',
    message: 'Guests don’t see your latest changes. Check the details and save them again.',
    actions: [EDIT_ACTION],
  },
  notOnline: {
    tone: 'neutral',
    icon: CloudUploadIcon,
    title: 'Saved on this phone',
    message: 'Build your guest list now. You can share links as soon as you’re connected.',
  },
  closeQueued: {
    icon: CloudUploadIcon,
    title: 'The list isn’t closed yet',
    message: 'Guests can still reply until this change reaches our server. The app keeps trying.',
  },
  reopenQueued: {
    icon: CloudUploadIcon,
    title: 'The list isn’t open again yet',
    message: 'Guests can reply once this change reaches our server. The app keeps trying.',
  },
  changeQueued: {
    icon: CloudUploadIcon,
    title: 'Guests don’t see your changes yet',
    message: 'They’re saved on this phone, and will reach the reply pages once you’re connected.',
  },
};

export const CHANGE_QUEUED_NOTICE = NOTICES.changeQueued;

export function EventNotice({ hasActions = true }: { hasActions?: boolean }): ReactElement | null {
  const syncStatus = useSyncStatus();
  const condition = getEventCondition(useEvent(), syncStatus);
  const isRegistering = condition === 'notOnline' && syncStatus.failure === null;
  if (condition === 'normal' || isRegistering) return null;

  const notice = NOTICES[condition];
  return <Notice {...notice} actions={hasActions ? notice.actions : undefined} />;
}
