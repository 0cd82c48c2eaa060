import type { ReactElement } from 'react';
import type { Household } from '../../domain/household';
import { getHouseholdWarnings, type HouseholdWarning } from '../../domain/household-warnings';
import { hasUnsyncedChanges } from '../../domain/synced-record';
import { formatPersonCount } from '../../domain/text-format';
import { Notice, type NoticeProps } from '../../ui/Notice';
import { CHANGE_QUEUED_NOTICE } from '../event-status/EventNotice';
import { getRejectionMessage } from '../links/link-failure-messages';
import { useSyncStatus } from '../session/session-context';

function getWarningNotice(warning: HouseholdWarning, household: Household): NoticeProps {
  switch (warning) {
    case 'includesRemovedGuest':
      return {
        title: 'Their reply includes someone you removed',
        message: 'That person still counts until you or they change the reply.',
      };
    case 'exceedsMaxParty':
      return {
        title: 'More people than you now invite',
        message: `This invitation is for up to ${formatPersonCount(household.maxParty)}. Everyone in their reply still counts until you or they change it.`,
      };
    case 'latestReplyUnavailable':
      return {
        title: 'Their latest reply is no longer available',
        message:
          'They replied after your backup was made, and our server has since deleted that reply. Please ask them again and enter their answer.',
      };
    case 'rejectedByServer':
      return { tone: 'danger', ...getRejectionMessage(household.rejectionCode) };
  }
}

export function HouseholdNotices({ household }: { household: Household }): ReactElement {
  const { failure } = useSyncStatus();
  const isChangeQueued =
    household.linkPublished && hasUnsyncedChanges(household) && failure !== null;
  return (
    <>
      {getHouseholdWarnings(household).map((warning) => (
        <Notice key={warning} {...getWarningNotice(warning, household)} />
      ))}
      {isChangeQueued && <Notice {...CHANGE_QUEUED_NOTICE} />}
    </>
  );
}
