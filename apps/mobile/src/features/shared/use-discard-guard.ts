import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useServices } from '../../services/services-context';

/**
 * Asks before the header button, the iOS gestures or Android's back button leave an edited form.
 * Returns a function that disables the question, to call once the changes are saved.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    if (isDisabledRef.current) return true;
    return dialogs.requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  return function disableDiscardGuard() {
    isDisabledRef.current = true;
  };
}
