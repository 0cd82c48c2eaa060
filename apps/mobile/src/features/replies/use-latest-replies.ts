import { useMemo } from 'react';
import { getLatestReplies, type ReplyEntry } from '../../domain/latest-replies';
import { formatCount } from '../../domain/text-format';
import { useHouseholds } from '../session/session-context';

interface LatestReplies {
  entries: ReplyEntry[];
  unseenCount: number;
}

export function useLatestReplies(): LatestReplies {
  const households = useHouseholds();
  return useMemo(() => {
    const entries = getLatestReplies(households);
    return { entries, unseenCount: entries.filter((entry) => entry.isUnseen).length };
  }, [households]);
}

export function describeUnseenCount(unseenCount: number): string {
  if (unseenCount === 0) return 'You’re up to date';
  return formatCount(unseenCount, 'new reply', 'new replies');
}
