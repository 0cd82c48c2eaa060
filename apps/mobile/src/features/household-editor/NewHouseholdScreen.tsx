import { useRef, useState, type ReactElement } from 'react';
import { createHouseholds } from '../../database/household-repository';
import { generateId } from '../../domain/identifiers';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CheckIcon } from '../../ui/icons';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { closeScreen } from '../navigation/navigation';
import { useSession } from '../session/session-context';
import { useEditorForm } from '../shared/use-editor-form';
import { toHouseholdDetails, type HouseholdFormValues } from './household-form-values';
import { HouseholdFields } from './HouseholdFields';

interface AddedHousehold {
  id: string;
  label: string;
}

interface NewHouseholdFormProps {
  lastAdded: AddedHousehold | undefined;
  onAddAnother: (household: AddedHousehold) => void;
}

function NewHouseholdForm({ lastAdded, onAddAnother }: NewHouseholdFormProps): ReactElement {
  const { clock, getRandomBytes } = useServices();
  const { database } = useSession();
  const [id] = useState(() => generateId(getRandomBytes));
  const shouldAddAnotherRef = useRef(false);

  const { form, submitAction } = useEditorForm<HouseholdFormValues>({
    getInitialValues: () => ({
      label: '',
      guests: [{ id: generateId(getRandomBytes), text: '' }],
      maxParty: null,
    }),
    async saveValues(values) {
      await createHouseholds(database, [{ ...toHouseholdDetails(values), id }], clock.getTime());
      return true;
    },
    onSaved({ label }) {
      if (shouldAddAnotherRef.current) onAddAnother({ id, label });
      else closeScreen();
    },
  });

  function submitForm({ shouldAddAnother }: { shouldAddAnother: boolean }): void {
    shouldAddAnotherRef.current = shouldAddAnother;
    submitAction.run();
  }

  return (
    <Screen
      footer={
        <Button
          label="Save"
          isBusy={submitAction.isRunning}
          onPress={() => submitForm({ shouldAddAnother: false })}
        />
      }
    >
      <ScrollBody isForm submitCount={submitAction.runCount}>
        {lastAdded && (
          <Banner tone="success" icon={CheckIcon} text={`Added ${lastAdded.label}`} isAnnounced />
        )}
        <HouseholdFields form={form} />
        <Button
          label="Save and add another"
          variant="plain"
          isCompact
          onPress={() => submitForm({ shouldAddAnother: true })}
        />
      </ScrollBody>
    </Screen>
  );
}

export function NewHouseholdScreen(): ReactElement {
  const [lastAdded, setLastAdded] = useState<AddedHousehold>();
  // A new key gives the next household an empty form.
  return <NewHouseholdForm key={lastAdded?.id} lastAdded={lastAdded} onAddAnother={setLastAdded} />;
}
