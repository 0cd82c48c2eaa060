import type { ReactElement } from 'react';
import { getEffectiveReply } from '../../domain/household';
import { EmptyState } from '../../ui/EmptyState';
import { MessageSquareHeartIcon } from '../../ui/icons';
import { ReplyTextList } from './ReplyTextList';

export function NotesScreen(): ReactElement {
  return (
    <ReplyTextList
      title="Notes to you"
      getText={(household) => getEffectiveReply(household)?.note ?? ''}
      textVariant="quote"
      emptyState={
        <EmptyState
          icon={MessageSquareHeartIcon}
          title="No notes yet"
          message="Guests can write to you when they reply. Their words are collected here."
        />
      }
    />
  );
}
