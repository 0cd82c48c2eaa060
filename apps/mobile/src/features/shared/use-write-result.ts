import type { WriteResult } from '../../database/write-result';
import type { DialogMessage } from '../../services/dialogs';
import { useServices } from '../../services/services-context';
import { useSession } from '../session/session-context';

export const READ_ONLY_MESSAGE: DialogMessage = {
  title: 'Your restore isn’t finished',
  message:
    'Connect to the internet first, so that the app can check for changes made since your backup.',
};

/** Returns a function that pushes a saved edit or explains a refused one. True means saved. */
export function useWriteResultHandler(): (result: WriteResult) => Promise<boolean> {
  const { dialogs } = useServices();
  const { syncEngine } = useSession();

  return async function handleWriteResult(result) {
    void syncEngine.requestSync();
    if (result.kind === 'readOnly') await dialogs.showMessage(READ_ONLY_MESSAGE);
    return result.kind === 'saved';
  };
}
