import { normalizeText } from '@rsvp/contract';
import type { ReactElement } from 'react';
import { updateEventPreferences } from '../../database/event-repository';
import {
  DEFAULT_TEMPLATES,
  getTemplate,
  MAX_TEMPLATE_LENGTH,
  PLACEHOLDERS,
  type MessageKind,
} from '../../domain/messages';
import { formatList } from '../../domain/text-format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { TextField } from '../../ui/form/TextField';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { SectionLabel } from '../../ui/SectionLabel';
import { TextButton } from '../../ui/TextButton';
import { useEvent, useHouseholds, useSession } from '../session/session-context';
import { getLengthError } from '../shared/text-validation';
import { useEditorForm } from '../shared/use-editor-form';
import { MessagePreview } from './MessagePreview';

const HINT = `${formatList(PLACEHOLDERS)} are filled in for each household. Their link is always included.`;

export function MessageEditorScreen({ kind }: { kind: MessageKind }): ReactElement {
  const { database } = useSession();
  const event = useEvent();
  const [exampleHousehold] = useHouseholds();
  const defaultTemplate = DEFAULT_TEMPLATES[kind];

  const { form, submitAction } = useEditorForm({
    getInitialValues: () => ({ template: getTemplate(event, kind) }),
    async saveValues({ template }) {
      const savedTemplate = template === defaultTemplate ? null : normalizeText(template);
      await updateEventPreferences(database, { [`${kind}Template`]: savedTemplate });
      return true;
    },
  });

  return (
    <Screen
      footer={<Button label="Save" isBusy={submitAction.isRunning} onPress={submitAction.run} />}
    >
      <form.Field
        name="template"
        validators={{ onDynamic: ({ value }) => getLengthError(value, MAX_TEMPLATE_LENGTH) }}
      >
        {(field) => (
          <ScrollBody isForm submitCount={submitAction.runCount}>
            <TextField
              label="Your message"
              labelAccessory={
                field.state.value !== defaultTemplate && (
                  <TextButton
                    label="Use our text"
                    onPress={() => field.handleChange(defaultTemplate)}
                  />
                )
              }
              hint={HINT}
              multiline
              value={field.state.value}
              onChangeText={field.handleChange}
              error={field.state.meta.errors[0]}
            />
            <Card>
              <SectionLabel text="Preview" isInsideCard />
              <MessagePreview
                kind={kind}
                template={field.state.value}
                exampleHousehold={exampleHousehold}
              />
            </Card>
          </ScrollBody>
        )}
      </form.Field>
    </Screen>
  );
}
