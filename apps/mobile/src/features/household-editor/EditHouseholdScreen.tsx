import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { deleteHousehold, updateHousehold } from '../../database/household-repository';
import { getEffectiveReply, type Household } from '../../domain/household';
import type { Confirmation } from '../../services/dialogs';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/Button';
import { TrashIcon } from '../../ui/icons';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { RestorePendingScreen } from '../event-status/RestorePendingScreen';
import { useEvent, useSession } from '../session/session-context';
import { useAction } from '../shared/use-action';
import { useEditorForm } from '../shared/use-editor-form';
import { useWriteResultHandler } from '../shared/use-write-result';
import { toHouseholdDetails, toHouseholdFormValues } from './household-form-values';
import { HouseholdFields } from './HouseholdFields';

function createDeleteConfirmation(household: Household): Confirmation {
  const consequences = [
    household.linkToken !== null && 'Their link will stop working.',
    getEffectiveReply(household) !== null && 'Their reply will be deleted.',
    'This can’t be undone.',
  ];
  return {
    title: `Delete ${household.label}?`,
    message: consequences.filter(Boolean).join(' '),
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive: true,
  };
}

function EditHouseholdForm({ household }: { household: Household }): ReactElement {
  const { clock, dialogs } = useServices();
  const { database } = useSession();
  const handleWriteResult = useWriteResultHandler();

  const { form, submitAction, disableDiscardGuard } = useEditorForm({
    getInitialValues: () => toHouseholdFormValues(household),
    async saveValues(values) {
      const details = toHouseholdDetails(values);
      const result = await updateHousehold(database, household.id, details, clock.getTime());
      return handleWriteResult(result);
    },
  });

  const deleteAction = useAction('This household wasn’t deleted', async () => {
    if (!(await dialogs.requestConfirmation(createDeleteConfirmation(household)))) return;
    if (!(await handleWriteResult(await deleteHousehold(database, household.id)))) return;
    disableDiscardGuard();
    router.dismissAll();
  });

  return (
    <Screen
      footer={<Button label="Save" isBusy={submitAction.isRunning} onPress={submitAction.run} />}
    >
      <ScrollBody isForm submitCount={submitAction.runCount}>
        <HouseholdFields form={form} />
        <Button
          label="Delete household"
          icon={TrashIcon}
          variant="destructive"
          onPress={deleteAction.run}
        />
      </ScrollBody>
    </Screen>
  );
}

export function EditHouseholdScreen({ household }: { household: Household }): ReactElement {
  const isReadOnly = useEvent().isRestorePending && household.linkToken !== null;
  return isReadOnly ? <RestorePendingScreen /> : <EditHouseholdForm household={household} />;
}
