import type { ReactElement } from 'react';
import { ActionRow } from '../../ui/ActionRow';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Field } from '../../ui/form/Field';
import { TextField } from '../../ui/form/TextField';
import { ArchiveIcon } from '../../ui/icons';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { PageHeading } from '../../ui/PageHeading';
import { useRestore } from './use-restore';

interface RestoreScreenProps {
  /** Not needed on a fresh install: the navigator shows the Dashboard once the event exists. */
  onRestored?: () => void;
}

export function RestoreScreen({ onRestored }: RestoreScreenProps): ReactElement {
  const { file, code, setCode, errors, pickAction, restoreAction } = useRestore(onRestored);
  return (
    <Screen
      footer={
        <Button label="Restore" isBusy={restoreAction.isRunning} onPress={restoreAction.run} />
      }
    >
      <ScrollBody isForm submitCount={restoreAction.runCount}>
        <PageHeading
          title="Welcome back"
          subtitle="Restore your list from a backup. Your links keep working, and replies sent since then come back too."
        />
        <Field label="Backup file" error={errors.file}>
          <RowGroup>
            <ActionRow
              icon={ArchiveIcon}
              title={file?.fileName ?? 'Choose a file'}
              subtitle={file === null ? undefined : 'Tap to choose another'}
              isBusy={pickAction.isRunning}
              onPress={pickAction.run}
            />
          </RowGroup>
        </Field>
        <TextField
          label="Recovery code"
          hint="You kept it when you made the backup. Capitals, spaces and dashes don’t matter."
          value={code}
          onChangeText={setCode}
          error={errors.code}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => restoreAction.run()}
        />
      </ScrollBody>
    </Screen>
  );
}
