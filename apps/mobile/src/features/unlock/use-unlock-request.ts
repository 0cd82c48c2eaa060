import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useIsUnlocked } from '../session/session-context';
import { openUnlock, type UnlockReason } from './unlock-reason';

/** iOS drops a share sheet that is presented while a modal is still animating out. */
const MODAL_DISMISSAL_MS = 700;

/**
 * Returns a function that opens the Unlock screen. Its promise resolves when the couple is back,
 * to whether the caller should continue with what they were doing.
 */
export function useUnlockRequest(): (reason: UnlockReason) => Promise<boolean> {
  const isUnlocked = useIsUnlocked();
  const navigation = useNavigation();
  const resolveRef = useRef<(shouldContinue: boolean) => void>(null);

  useFocusEffect(
    useCallback(() => {
      const resolve = resolveRef.current;
      resolveRef.current = null;
      if (resolve === null) return;
      if (isUnlocked) setTimeout(() => resolve(navigation.isFocused()), MODAL_DISMISSAL_MS);
      else resolve(false);
    }, [isUnlocked, navigation]),
  );

  return (reason) =>
    new Promise((resolve) => {
      resolveRef.current = resolve;
      openUnlock(reason);
    });
}
