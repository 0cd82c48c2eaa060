import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useServices } from '../../services/services-context';
import { useInterval } from './use-interval';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns epoch milliseconds for display, at most a minute old while the screen is visible. */
export function useCurrentTime(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getTime());
  useInterval(REFRESH_INTERVAL_MS, useIsFocused(), () => setNow(clock.getTime()));
  return now;
}
