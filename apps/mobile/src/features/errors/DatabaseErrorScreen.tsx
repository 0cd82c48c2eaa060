import type { ReactElement } from 'react';
import { ArchiveIcon } from '../../ui/icons';
import { ErrorScreen } from './ErrorScreen';

export function DatabaseErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <ErrorScreen
      icon={ArchiveIcon}
      title="Your list didn’t open"
      message="Nothing has been deleted. Check that your phone has free storage, or restart it, then try again. Don’t remove the app: that would erase your list."
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
