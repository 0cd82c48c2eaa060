import { useEffect, useState } from 'react';
import { updateEventPreferences } from '../../database/event-repository';
import { useServices } from '../../services/services-context';
import { useSession, useSyncStatus } from '../session/session-context';
import { useAction, type Action } from '../shared/use-action';

type RecoveryCodeState = { kind: 'loading' | 'unavailable' } | { kind: 'loaded'; code: string };

export function useRecoveryCode(): RecoveryCodeState {
  const { syncEngine } = useSession();
  const isSecretMissing = useSyncStatus().failure === 'secretMissing';
  const [state, setState] = useState<RecoveryCodeState>({ kind: 'loading' });

  useEffect(() => {
    if (isSecretMissing) return;
    syncEngine.getRecoveryCode().then(
      (code) => setState(code === null ? { kind: 'unavailable' } : { kind: 'loaded', code }),
      () => setState({ kind: 'unavailable' }),
    );
  }, [syncEngine, isSecretMissing]);

  return isSecretMissing ? { kind: 'unavailable' } : state;
}

interface Backup {
  shareAction: Action;
  /** The share sheet does not report whether the file was saved, so the couple confirms it. */
  isAwaitingConfirmation: boolean;
  confirmAction: Action;
}

export function useBackup(): Backup {
  const { clock, haptics, sharing } = useServices();
  const { database, syncEngine } = useSession();
  const [isAwaitingConfirmation, setIsAwaitingConfirmation] = useState(false);

  const shareAction = useAction('The backup wasn’t made', async () => {
    // Fetches the latest replies first. Offline, the backup holds what the phone has.
    await syncEngine.requestSync();
    const result = await syncEngine.createBackup();
    if (result.kind !== 'created') throw new Error(`createBackup returned kind ${result.kind}`);
    await sharing.shareFile(result.file);
    setIsAwaitingConfirmation(true);
  });

  const confirmAction = useAction('Your answer wasn’t saved', async () => {
    await updateEventPreferences(database, { lastBackupAt: clock.getTime() });
    haptics.notifySuccess();
    setIsAwaitingConfirmation(false);
  });

  return { shareAction, isAwaitingConfirmation, confirmAction };
}
