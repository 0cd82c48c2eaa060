import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FeatureList, type Feature } from '../../ui/FeatureList';
import {
  CircleAlertIcon,
  ClipboardPasteIcon,
  EyeIcon,
  FileDownIcon,
  ShieldCheckIcon,
  TableIcon,
} from '../../ui/icons';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { useAnnouncement } from '../../ui/use-announcement';
import type { Action } from '../shared/use-action';

const FEATURES: Feature[] = [
  {
    icon: EyeIcon,
    title: 'You check it first',
    text: 'Nothing is added until you say so.',
  },
  {
    icon: ShieldCheckIcon,
    title: 'Names only',
    text: 'Contact details are never stored.',
  },
];

interface SourceStepProps {
  errorMessage: string | undefined;
  pickAction: Action;
  onPaste: () => void;
}

export function SourceStep({ errorMessage, pickAction, onPaste }: SourceStepProps): ReactElement {
  useAnnouncement(errorMessage);
  return (
    <Screen
      footer={
        <>
          <Button
            label={errorMessage === undefined ? 'Choose a file' : 'Choose another file'}
            icon={TableIcon}
            isBusy={pickAction.isRunning}
            onPress={pickAction.run}
          />
          <Button
            label="Paste a list"
            variant="secondary"
            icon={ClipboardPasteIcon}
            onPress={onPaste}
          />
        </>
      }
    >
      <ScrollBody>
        {errorMessage === undefined ? (
          <EmptyState
            icon={FileDownIcon}
            title="Bring your list along"
            message="Use an Excel or CSV file, or paste the names."
          >
            <FeatureList features={FEATURES} />
          </EmptyState>
        ) : (
          <EmptyState icon={CircleAlertIcon} title="That file didn’t work" message={errorMessage} />
        )}
      </ScrollBody>
    </Screen>
  );
}
