import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { PageHeading } from '../../ui/PageHeading';
import { useDiscardGuard } from '../shared/use-discard-guard';

const EXAMPLE_LIST = 'Anna & Ben Weber\nTom Reid + 1\nThe Silvas (4)';

interface PasteStepProps {
  text: string;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onCancel: () => void;
}

export function PasteStep({
  text,
  errorMessage,
  onChangeText,
  onSubmit,
  onCancel,
}: PasteStepProps): ReactElement {
  const isEmpty = text.trim() === '';
  useDiscardGuard(!isEmpty);
  return (
    <Screen footer={<Button label="Preview" isDisabled={isEmpty} onPress={onSubmit} />}>
      <ScrollBody isForm>
        <PageHeading title="Paste your list" subtitle="From notes, a message or a spreadsheet" />
        <TextField
          label="Your list"
          hint="One household on each line. Bullets, numbers and headings are fine."
          placeholder={EXAMPLE_LIST}
          value={text}
          onChangeText={onChangeText}
          error={errorMessage}
          multiline
          numberOfLines={9}
          autoFocus
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        {isEmpty && (
          <Button label="Use a file instead" variant="plain" isCompact onPress={onCancel} />
        )}
      </ScrollBody>
    </Screen>
  );
}
