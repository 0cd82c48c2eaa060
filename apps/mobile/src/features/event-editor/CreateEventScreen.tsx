import type { ReactElement } from 'react';
import { generateId } from '../../domain/identifiers';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { PageHeading } from '../../ui/PageHeading';
import { useSession } from '../session/session-context';
import { toEventFormValues } from './event-form-values';
import { EventFields } from './EventFields';
import { useEventForm } from './use-event-form';

export function CreateEventScreen(): ReactElement {
  const { getRandomBytes } = useServices();
  const { syncEngine } = useSession();
  const { form, submitAction } = useEventForm({
    getInitialValues: () =>
      toEventFormValues({ meals: [{ id: generateId(getRandomBytes), label: '', hidden: false }] }),
    saveDetails: (details) => syncEngine.createEvent(details).then(() => true),
    // The navigator shows the Dashboard as soon as the event exists.
    onSaved: () => undefined,
  });

  return (
    <Screen
      footer={
        <Button label="Create event" isBusy={submitAction.isRunning} onPress={submitAction.run} />
      }
    >
      <ScrollBody isForm submitCount={submitAction.runCount}>
        <PageHeading
          title="Your wedding"
          subtitle="Guests see this on their reply page. You can change it at any time."
        />
        <EventFields form={form} />
      </ScrollBody>
    </Screen>
  );
}
