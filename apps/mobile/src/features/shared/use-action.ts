import { useRef, useState } from 'react';
import { useServices } from '../../services/services-context';

export interface Action<Parameters extends unknown[] = []> {
  run: (...parameters: Parameters) => void;
  isRunning: boolean;
  runCount: number;
}

/** Runs `perform` once at a time, so a double tap acts once, and reports a rejection in a dialog. */
export function useAction<Parameters extends unknown[]>(
  failureTitle: string,
  perform: (...parameters: Parameters) => Promise<void>,
): Action<Parameters> {
  const showFailure = useFailureDialog();
  const [isRunning, setIsRunning] = useState(false);
  const [runCount, setRunCount] = useState(0);
  // A second tap can arrive before `isRunning` has rendered.
  const isRunningRef = useRef(false);

  function run(...parameters: Parameters): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setRunCount((count) => count + 1);
    void perform(...parameters)
      .catch(() => showFailure(failureTitle))
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning, runCount };
}

/** For a failure of the device itself: storage, the secret store or a system sheet. */
export function useFailureDialog(): (title: string) => Promise<void> {
  const { dialogs } = useServices();
  return (title) =>
    dialogs.showMessage({
      title,
      message: 'Please try again. If it keeps happening, check that your phone has free storage.',
    });
}
