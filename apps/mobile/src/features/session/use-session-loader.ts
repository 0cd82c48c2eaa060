import { useEffect, useState } from 'react';
import { useServices } from '../../services/services-context';
import { observeSession, type SessionState } from './observe-session';

type SessionLoadState =
  | { kind: 'loading' }
  | { kind: 'failed'; retry: () => void }
  | { kind: 'loaded'; state: SessionState };

export function useSessionLoader(): SessionLoadState {
  const services = useServices();
  const [loadState, setLoadState] = useState<SessionLoadState>({ kind: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const subscription = observeSession(services).subscribe({
      next: (state) => setLoadState({ kind: 'loaded', state }),
      error: () => setLoadState({ kind: 'failed', retry: () => setAttemptCount(attemptCount + 1) }),
    });
    return () => subscription.unsubscribe();
  }, [services, attemptCount]);

  return loadState;
}
