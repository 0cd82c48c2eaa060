import { router, Stack, useIsFocused } from 'expo-router';
import { useEffect, useMemo, type ReactElement } from 'react';
import { markRepliesSeen } from '../../database/reply-repository';
import type { Household } from '../../domain/household';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { PencilIcon, ShareIcon } from '../../ui/icons';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { UndoBanner } from '../links/UndoBanner';
import { useMessageSender } from '../links/use-message-sender';
import { useSendRecorder } from '../links/use-send-recorder';
import { createRightButtonOptions } from '../navigation/header-options';
import { useSession } from '../session/session-context';
import { HouseholdActions } from './HouseholdActions';
import { HouseholdHeading } from './HouseholdHeading';
import { HouseholdNotices } from './HouseholdNotices';
import { PeopleCard } from './PeopleCard';
import { ReplyTexts } from './ReplyTexts';

function useReplySeenMark(household: Household): void {
  const { database } = useSession();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && household.guestReply?.isSeen === false) {
      void markRepliesSeen(database, [household]);
    }
  }, [database, household, isFocused]);
}

export function HouseholdScreen({ household }: { household: Household }): ReactElement {
  const recorder = useSendRecorder('invitation');
  const shareAction = useMessageSender('invitation', recorder);
  useReplySeenMark(household);

  const headerOptions = useMemo(
    () =>
      createRightButtonOptions(
        <IconButton
          icon={PencilIcon}
          accessibilityLabel="Edit household"
          onPress={() => router.navigate(`/households/${household.id}/edit`)}
        />,
      ),
    [household.id],
  );
  const footer = (
    <>
      {household.linkSharedAt !== null && <UndoBanner recorder={recorder} />}
      <Button
        label="Share link"
        icon={ShareIcon}
        isBusy={shareAction.isRunning}
        onPress={() => shareAction.run(household.id)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Stack.Screen options={headerOptions} />
      <ScrollBody>
        <HouseholdHeading household={household} />
        <HouseholdNotices household={household} />
        <PeopleCard household={household} />
        <ReplyTexts household={household} />
        <HouseholdActions household={household} recorder={recorder} />
      </ScrollBody>
    </Screen>
  );
}
