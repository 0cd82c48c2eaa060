import { useState } from 'react';
import { MAX_BACKUP_BYTES } from '../../domain/backup/limits';
import type { PickedFile } from '../../services/file-picker';
import { useServices } from '../../services/services-context';
import { useSession } from '../session/session-context';
import { useAction, type Action } from '../shared/use-action';

interface RestoreErrors {
  file?: string;
  code?: string;
}

const ERRORS = {
  noFile: { file: 'Choose your backup file' },
  tooLarge: { file: 'This file is too large to be a backup. Choose the file that this app saved.' },
  damagedFile: { file: 'This file is damaged, or isn’t a backup from this app. Try another copy.' },
  newerVersion: {
    file: 'A newer version of this app made this backup. Update the app and try again.',
  },
  differentEvent: {
    file: 'This backup belongs to another event. To use it, first delete this event in Settings.',
  },
  malformedCode: {
    code: 'This isn’t a complete recovery code. Check that nothing is missing or mistyped.',
  },
  wrongCode: { code: 'This code doesn’t open this backup. Check it for typing mistakes.' },
} satisfies Record<string, RestoreErrors>;

interface Restore {
  file: PickedFile | null;
  code: string;
  setCode: (code: string) => void;
  errors: RestoreErrors;
  pickAction: Action;
  restoreAction: Action;
}

export function useRestore(onRestored?: () => void): Restore {
  const { filePicker, haptics } = useServices();
  const { syncEngine } = useSession();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [code, setCode] = useState('');
  const [errors, setErrors] = useState<RestoreErrors>({});

  const pickAction = useAction('The file didn’t open', async () => {
    const pickedFile = await filePicker.pickFile();
    if (pickedFile === null) return;
    const isTooLarge = pickedFile.byteCount > MAX_BACKUP_BYTES;
    setFile(isTooLarge ? null : pickedFile);
    setErrors(isTooLarge ? ERRORS.tooLarge : {});
  });

  const restoreAction = useAction('Your backup wasn’t restored', async () => {
    if (file === null) return setErrors(ERRORS.noFile);
    setErrors({});
    const result = await syncEngine.restoreBackup(await file.readBytes(), code);
    if (result.kind !== 'restored') return setErrors(ERRORS[result.kind]);
    haptics.notifySuccess();
    onRestored?.();
  });

  return { file, code, setCode, errors, pickAction, restoreAction };
}
