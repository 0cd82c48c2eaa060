import type { ReactElement } from 'react';
import { MessageEditorScreen } from '../../features/messages/MessageEditorScreen';

export default function ReminderMessageRoute(): ReactElement {
  return <MessageEditorScreen kind="reminder" />;
}
