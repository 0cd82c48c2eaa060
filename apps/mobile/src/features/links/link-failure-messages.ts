import { LIMITS } from '@rsvp/contract';
import { formatNumber } from '../../domain/text-format';
import type { DialogMessage } from '../../services/dialogs';
import type { LinkFailure } from '../../sync/link-operations';
import { READ_ONLY_MESSAGE } from '../shared/use-write-result';

const FAILURE_MESSAGES = {
  notOnline: {
    title: 'Your event is not yet online',
    message: 'Links can be shared once it is. Connect to the internet and try again.',
  },
  offline: {
    title: 'Can’t reach our server',
    message: 'A new link needs a connection. Check your internet and try again.',
  },
  unavailable: {
    title: 'Links aren’t available',
    message: 'This phone can no longer manage this event’s links. The Dashboard says why.',
  },
  unknown: {
    title: 'The connection dropped',
    message:
      'The old link may work until you’re online again. The app then finishes replacing it, and you can share the new one.',
  },
  readOnly: READ_ONLY_MESSAGE,
} satisfies Record<string, DialogMessage>;

export function getRejectionMessage(code: string | null): DialogMessage {
  const title = 'Our server didn’t accept this link';
  if (code === 'invite_limit_exceeded') {
    const limit = formatNumber(LIMITS.activeInvitesPerEvent);
    return { title, message: `An event can have ${limit} links. Delete a household to make room.` };
  }
  if (code === 'token_limit_exceeded') {
    const limit = formatNumber(LIMITS.tokensPerEvent);
    return { title, message: `An event can create ${limit} links in all, and yours has done so.` };
  }
  return { title, message: 'Edit the household, save it and try again.' };
}

export function getLinkFailureMessage(failure: LinkFailure | { kind: 'unknown' }): DialogMessage {
  return failure.kind === 'rejected'
    ? getRejectionMessage(failure.code)
    : FAILURE_MESSAGES[failure.kind];
}
