import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../services/services-context';

/** Calls `callback` when `isEnabled` becomes true, and then every `intervalMs` while it stays so. */
export function useInterval(intervalMs: number, isEnabled: boolean, callback: () => void): void {
  const { clock } = useServices();
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let cancelTimer: () => void;
    function handleTick(): void {
      cancelTimer = clock.startTimer(intervalMs, handleTick);
      runCallback();
    }
    handleTick();
    return () => cancelTimer();
  }, [clock, intervalMs, isEnabled]);
}
