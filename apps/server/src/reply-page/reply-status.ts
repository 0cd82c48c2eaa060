import type { Invitation } from '../database/invitations';

/** `delivered`: the couple's app received the reply, and the server has since deleted it. */
type ReplyStatus = 'awaiting' | 'saved' | 'delivered';

export function getReplyStatus({ reply, serverRevision }: Invitation): ReplyStatus {
  if (reply !== null) return 'saved';
  return serverRevision > 0 ? 'delivered' : 'awaiting';
}
