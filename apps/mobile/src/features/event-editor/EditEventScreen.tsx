import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { SwitchRow } from '../../ui/form/SwitchRow';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { EventNotice } from '../event-status/EventNotice';
import { RestorePendingScreen } from '../event-status/RestorePendingScreen';
import { useEvent } from '../session/session-context';
import { EventFields } from './EventFields';
import { ReplyPageFields } from './ReplyPageFields';
import { useEventEditor } from './use-event-editor';

function EditEventForm(): ReactElement {
  const { form, submitAction } = useEventEditor();
  return (
    <Screen
      footer={<Button label="Save" isBusy={submitAction.isRunning} onPress={submitAction.run} />}
    >
      <ScrollBody isForm submitCount={submitAction.runCount}>
        <EventNotice hasActions={false} />
        <form.Field name="listOpen">
          {(field) => (
            <RowGroup>
              <SwitchRow
                title="List open"
                subtitle={
                  field.state.value
                    ? 'Guests can reply and change their reply'
                    : 'Once closed, guests can only read their reply'
                }
                value={field.state.value}
                onChange={field.handleChange}
              />
            </RowGroup>
          )}
        </form.Field>
        <EventFields form={form} />
        <ReplyPageFields form={form} />
      </ScrollBody>
    </Screen>
  );
}

export function EditEventScreen(): ReactElement {
  return useEvent().isRestorePending ? <RestorePendingScreen /> : <EditEventForm />;
}
