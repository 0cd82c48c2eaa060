import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { formatDayAndTime } from '../../domain/time-format';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { CheckboxRow } from '../../ui/form/CheckboxRow';
import { FieldError } from '../../ui/form/FieldError';
import { CheckIcon, KeyRoundIcon, ShareIcon } from '../../ui/icons';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { PageHeading } from '../../ui/PageHeading';
import { ErrorScreen } from '../errors/ErrorScreen';
import { useEvent } from '../session/session-context';
import { useCurrentTime } from '../shared/use-current-time';
import { RecoveryCodeCard } from './RecoveryCodeCard';
import { useBackup, useRecoveryCode } from './use-backup';

function BackupForm({ code }: { code: string }): ReactElement {
  const { lastBackupAt } = useEvent();
  const now = useCurrentTime();
  const { shareAction, isAwaitingConfirmation, confirmAction } = useBackup();
  const [isCodeKept, setIsCodeKept] = useState(lastBackupAt !== null);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  function submitForm(): void {
    setWasSubmitted(true);
    if (isCodeKept) shareAction.run();
  }

  const footer = (
    <>
      {isAwaitingConfirmation && (
        <Button label="I’ve saved the file" icon={CheckIcon} onPress={confirmAction.run} />
      )}
      <Button
        label={isAwaitingConfirmation ? 'Not yet, try again' : 'Save backup file'}
        icon={ShareIcon}
        variant={isAwaitingConfirmation ? 'secondary' : 'primary'}
        isBusy={shareAction.isRunning}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <ScrollBody>
        <PageHeading
          title="Back up"
          subtitle="One encrypted file with your event, guests, links and replies. Keep it in your cloud drive or email it to yourself."
        />
        {lastBackupAt !== null && (
          <Banner
            tone="success"
            icon={CheckIcon}
            text={`Last backup ${formatDayAndTime(lastBackupAt, now)}`}
            isAnnounced={wasSubmitted}
          />
        )}
        <RecoveryCodeCard code={code} />
        <RowGroup>
          <CheckboxRow
            title="I’ve kept this code somewhere other than this phone"
            isChecked={isCodeKept}
            onChange={setIsCodeKept}
          />
        </RowGroup>
        <FieldError
          message={
            wasSubmitted && !isCodeKept ? 'Keep your code first, then tick this box' : undefined
          }
        />
      </ScrollBody>
    </Screen>
  );
}

export function BackupScreen(): ReactElement {
  const recoveryCode = useRecoveryCode();

  if (recoveryCode.kind === 'loaded') return <BackupForm code={recoveryCode.code} />;
  if (recoveryCode.kind === 'loading') return <Screen />;
  return (
    <ErrorScreen
      hasHeader
      icon={KeyRoundIcon}
      title="Your key is missing"
      message="A backup needs your event’s key, which only an earlier backup can bring back. Until then, you can save your list as a spreadsheet in Settings."
      actionLabel="Restore from a backup"
      onAction={() => router.navigate('/restore-access')}
    />
  );
}
