import { lazy, Suspense, useState, type ReactElement } from 'react';
import { PasteStep } from './PasteStep';
import { ReadingStep } from './ReadingStep';
import { SourceStep } from './SourceStep';
import { useImportSource } from './use-import-source';

// It imports the parser, which must not run at launch.
const ImportReview = lazy(async () => ({ default: (await import('./ImportReview')).ImportReview }));

export function ImportScreen(): ReactElement {
  const { state, reset, pickAction, pasteAction } = useImportSource();
  // Null until the couple chooses to paste. It outlives the preview, so that they can correct it.
  const [pastedText, setPastedText] = useState<string | null>(null);
  const errorMessage = state.kind === 'failed' ? state.message : undefined;

  function changePastedText(text: string | null): void {
    reset();
    setPastedText(text);
  }

  if (state.kind === 'reading') return <ReadingStep />;
  if (state.kind === 'read') {
    return (
      <Suspense fallback={<ReadingStep />}>
        <ImportReview
          guestList={state.guestList}
          fileName={state.fileName}
          onChangeSource={reset}
        />
      </Suspense>
    );
  }
  if (pastedText !== null) {
    return (
      <PasteStep
        text={pastedText}
        errorMessage={errorMessage}
        onChangeText={changePastedText}
        onSubmit={() => pasteAction.run(pastedText)}
        onCancel={() => changePastedText(null)}
      />
    );
  }
  return (
    <SourceStep
      errorMessage={errorMessage}
      pickAction={pickAction}
      onPaste={() => changePastedText('')}
    />
  );
}
