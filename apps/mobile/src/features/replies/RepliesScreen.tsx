import type { ReactElement } from 'react';
import { markRepliesSeen } from '../../database/reply-repository';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { CheckCheckIcon, MailOpenIcon } from '../../ui/icons';
import { CardList } from '../../ui/layout/CardList';
import { Screen } from '../../ui/layout/Screen';
import { PageHeading } from '../../ui/PageHeading';
import { useSession } from '../session/session-context';
import { useAction } from '../shared/use-action';
import { useCurrentTime } from '../shared/use-current-time';
import { ReplyRow } from './ReplyRow';
import { describeUnseenCount, useLatestReplies } from './use-latest-replies';

export function RepliesScreen(): ReactElement {
  const { database } = useSession();
  const { entries, unseenCount } = useLatestReplies();
  const now = useCurrentTime();
  const markSeenAction = useAction('Replies weren’t marked as seen', () =>
    markRepliesSeen(
      database,
      entries.map((entry) => entry.household),
    ),
  );
  const footer = unseenCount > 0 && (
    <Button
      label="Mark all as seen"
      icon={CheckCheckIcon}
      variant="secondary"
      onPress={markSeenAction.run}
    />
  );

  return (
    <Screen footer={footer}>
      <CardList
        items={entries}
        renderRow={(entry) => <ReplyRow entry={entry} now={now} />}
        header={<PageHeading title="Replies" subtitle={describeUnseenCount(unseenCount)} />}
        emptyState={
          <EmptyState
            icon={MailOpenIcon}
            title="No replies yet"
            message="They appear here as your guests send them."
          />
        }
      />
    </Screen>
  );
}
