import { useState } from 'react';
import { getImportErrorMessage } from '../../domain/import/import-error';
import type { GuestList } from '../../domain/import/read-guest-list';
import type { PickedFile } from '../../services/file-picker';
import { useServices } from '../../services/services-context';
import { useAction, type Action } from '../shared/use-action';

type SourceState =
  | { kind: 'idle' }
  | { kind: 'reading' }
  | { kind: 'failed'; message: string }
  /** `fileName` is null for pasted text. */
  | { kind: 'read'; guestList: GuestList; fileName: string | null };

interface ImportSource {
  state: SourceState;
  reset: () => void;
  pickAction: Action;
  pasteAction: Action<[text: string]>;
}

async function readSource(source: PickedFile | string): Promise<SourceState> {
  // Parsing blocks the JavaScript thread, so the reading state gets a frame to appear first.
  await new Promise((resolve) => requestAnimationFrame(resolve));
  const { readGuestListFile, readPastedList } = await import('../../domain/import/read-guest-list');

  const isPasted = typeof source === 'string';
  const result = isPasted ? readPastedList(source) : await readGuestListFile(source);
  if (result.kind !== 'guestList')
    return { kind: 'failed', message: getImportErrorMessage(result) };
  return { kind: 'read', guestList: result, fileName: isPasted ? null : source.fileName };
}

export function useImportSource(): ImportSource {
  const { filePicker } = useServices();
  const [state, setState] = useState<SourceState>({ kind: 'idle' });

  function reset(): void {
    setState({ kind: 'idle' });
  }

  async function loadSource(source: PickedFile | string): Promise<void> {
    setState({ kind: 'reading' });
    try {
      setState(await readSource(source));
    } catch (error) {
      reset();
      throw error;
    }
  }

  const pasteAction = useAction('Your list couldn’t be read', loadSource);
  const pickAction = useAction('The file didn’t open', async () => {
    const file = await filePicker.pickFile();
    if (file !== null) await loadSource(file);
  });

  return { state, reset, pickAction, pasteAction };
}
