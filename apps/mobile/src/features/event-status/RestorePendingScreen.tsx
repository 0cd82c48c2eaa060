import type { ReactElement } from 'react';
import { RefreshCwIcon } from '../../ui/icons';
import { ErrorScreen } from '../errors/ErrorScreen';
import { useSession } from '../session/session-context';
import { READ_ONLY_MESSAGE } from '../shared/use-write-result';

/** Replaces an editor after a restore. A form would keep the backup's values and save them later. */
export function RestorePendingScreen(): ReactElement {
  const { syncEngine } = useSession();
  return (
    <ErrorScreen
      hasHeader
      icon={RefreshCwIcon}
      {...READ_ONLY_MESSAGE}
      actionLabel="Try again"
      onAction={syncEngine.requestSync}
    />
  );
}
