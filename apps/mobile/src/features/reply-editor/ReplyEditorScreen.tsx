import type { ReactElement } from 'react';
import type { Household } from '../../domain/household';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/form/Field';
import { RadioOption } from '../../ui/form/RadioOption';
import { TextField } from '../../ui/form/TextField';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { PageHeading } from '../../ui/PageHeading';
import { AttendeeCard } from './AttendeeCard';
import { useReplyEditor } from './use-reply-editor';

export function ReplyEditorScreen({ household }: { household: Household }): ReactElement {
  const editor = useReplyEditor(household);
  const { draft, updateDraft, errors, saveAction } = editor;

  return (
    <Screen
      footer={<Button label="Save reply" isBusy={saveAction.isRunning} onPress={saveAction.run} />}
    >
      <ScrollBody isForm submitCount={saveAction.runCount}>
        <PageHeading
          title={household.label}
          subtitle="This stays on your phone, and counts until they send a new reply themselves."
        />
        <Field label="Are they coming?" error={errors.attending}>
          <RadioOption
            label="Yes, attending"
            isSelected={draft.attending === true}
            onSelect={() => updateDraft({ attending: true })}
          />
          <RadioOption
            label="No, declined"
            isSelected={draft.attending === false}
            onSelect={() => updateDraft({ attending: false })}
          />
        </Field>
        {draft.attending && (
          <>
            <Field label="Who’s coming?" error={errors.attendees}>
              {editor.visibleSlots.map((slot) => (
                <AttendeeCard key={slot.key} slot={slot} editor={editor} />
              ))}
            </Field>
            <TextField
              label="Allergies and diets"
              isOptional
              multiline
              hint="Say whose it is, so that the caterer knows."
              value={draft.dietary}
              onChangeText={(dietary) => updateDraft({ dietary })}
              error={errors.dietary}
            />
          </>
        )}
        <TextField
          label="Note"
          isOptional
          multiline
          value={draft.note}
          onChangeText={(note) => updateDraft({ note })}
          error={errors.note}
        />
      </ScrollBody>
    </Screen>
  );
}
