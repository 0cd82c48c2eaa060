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

export function useBackupAction(): Action {
  const { clock, sharing } = useServices();
  const { database, syncEngine } = useSession();

  return useAction('The backup wasn’t made', async () => {
    // Fetches the latest replies first. Offline, the backup holds what the phone has.
    await syncEngine.requestSync();
    const result = await syncEngine.createBackup();
    if (result.kind !== 'created') throw new Error(`createBackup returned kind ${result.kind}`);
    await sharing.shareFile(result.file);
    await updateEventPreferences(database, { lastBackupAt: clock.getTime() });
  });
}
