import type { ReactElement } from 'react';
import { describeReplyChange } from '../../domain/household-summary';
import type { ReplyEntry } from '../../domain/latest-replies';
import { formatTimeOrDay } from '../../domain/time-format';
import type { ChipProps } from '../../ui/Chip';
import { HouseholdRow } from '../shared/HouseholdRow';

const UNSEEN_CHIP: ChipProps = { label: 'New', tone: 'warning' };

export function ReplyRow({ entry, now }: { entry: ReplyEntry; now: number }): ReactElement {
  const { household, reply, isUnseen } = entry;
  return (
    <HouseholdRow
      household={household}
      subtitle={describeReplyChange(reply)}
      caption={formatTimeOrDay(reply.updatedAt, now)}
      chip={isUnseen ? UNSEEN_CHIP : undefined}
    />
  );
}
