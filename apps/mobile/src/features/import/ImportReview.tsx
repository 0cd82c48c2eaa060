import { Stack } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import type { GuestList } from '../../domain/import/read-guest-list';
import { BACK_BUTTON_OPTIONS, createModalOptions } from '../navigation/header-options';
import { ColumnsStep } from './ColumnsStep';
import { PreviewOptions } from './PreviewOptions';
import { PreviewStep } from './PreviewStep';
import { SkippedRowsStep } from './SkippedRowsStep';
import { useImportReview } from './use-import-review';

const PREVIEW_HEADER_OPTIONS = createModalOptions('Import');

interface ImportReviewProps {
  guestList: GuestList;
  /** Null for pasted text. */
  fileName: string | null;
  onChangeSource: () => void;
}

export function ImportReview({
  guestList,
  fileName,
  onChangeSource,
}: ImportReviewProps): ReactElement {
  const review = useImportReview(guestList);
  const [step, setStep] = useState<'preview' | 'columns' | 'skippedRows'>('preview');
  const showPreview = (): void => setStep('preview');
  // The header button and Android's back button return from another step to the preview.
  usePreventRemove(step !== 'preview', showPreview);

  return (
    <>
      <Stack.Screen options={step === 'preview' ? PREVIEW_HEADER_OPTIONS : BACK_BUTTON_OPTIONS} />
      {step === 'columns' && <ColumnsStep review={review} onDone={showPreview} />}
      {step === 'skippedRows' && <SkippedRowsStep skippedRows={review.preview.skippedRows} />}
      {step === 'preview' && (
        <PreviewStep review={review} fileName={fileName} onChangeSource={onChangeSource}>
          <PreviewOptions
            review={review}
            onShowColumns={() => setStep('columns')}
            onShowSkippedRows={() => setStep('skippedRows')}
          />
        </PreviewStep>
      )}
    </>
  );
}
