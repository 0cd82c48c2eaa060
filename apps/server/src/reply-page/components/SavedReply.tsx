/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import type { Invitation } from '../../database/invitations';
import type { Texts } from '../localization/en';
import { AttendeeRows, ReplySummary } from './ReplySummary';

export function SavedReply({
  texts,
  invitation,
}: {
  texts: Texts;
  invitation: Invitation;
}): VNode | null {
  if (invitation.reply === null) return null;
  return (
    <ReplySummary texts={texts} reply={invitation.reply}>
      <AttendeeRows texts={texts} invitation={invitation} attendees={invitation.reply.attendees} />
    </ReplySummary>
  );
}
