import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { CheckIcon } from '../../ui/icons';
import type { SendRecorder } from './use-send-recorder';

export function UndoBanner({ recorder }: { recorder: SendRecorder }): ReactElement | null {
  if (recorder.lastSend === null) return null;
  return (
    <Banner
      tone="success"
      icon={CheckIcon}
      text={recorder.lastSend.confirmationText}
      action={{ label: 'Undo', onPress: recorder.undoAction.run }}
      isAnnounced
    />
  );
}
