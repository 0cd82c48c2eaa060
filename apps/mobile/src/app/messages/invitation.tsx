import type { ReactElement } from 'react';
import { MessageEditorScreen } from '../../features/messages/MessageEditorScreen';

export default function InvitationMessageRoute(): ReactElement {
  return <MessageEditorScreen kind="invitation" />;
}
