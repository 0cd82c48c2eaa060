import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { TextButton } from '../../ui/TextButton';
import { ReplyRow } from '../replies/ReplyRow';
import { describeUnseenCount, useLatestReplies } from '../replies/use-latest-replies';
import { useCurrentTime } from '../shared/use-current-time';

const VISIBLE_REPLY_COUNT = 3;

export function LatestRepliesCard(): ReactElement | null {
  const { entries, unseenCount } = useLatestReplies();
  const now = useCurrentTime();
  if (entries.length === 0) return null;

  return (
    <RowGroup>
      <Row
        title="Latest replies"
        titleVariant="heading"
        subtitle={unseenCount > 0 ? describeUnseenCount(unseenCount) : undefined}
        trailing={
          <TextButton
            label="See all"
            accessibilityLabel="See all replies"
            onPress={() => router.navigate('/replies')}
          />
        }
      />
      {entries.slice(0, VISIBLE_REPLY_COUNT).map((entry) => (
        <ReplyRow key={entry.id} entry={entry} now={now} />
      ))}
    </RowGroup>
  );
}
