import { Alert, type AlertButton } from 'react-native';
import type { DialogMessage, Dialogs } from '../services/dialogs';

export type DialogButton = Required<Pick<AlertButton, 'text' | 'style'>>;

/** Resolves to false if the alert is cancelled or dismissed. */
type ShowAlert = (message: DialogMessage, buttons: DialogButton[]) => Promise<boolean>;

export function showSystemAlert(
  { title, message }: DialogMessage,
  buttons: DialogButton[],
): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      buttons.map((button) => ({ ...button, onPress: () => resolve(button.style !== 'cancel') })),
      // Android calls only onDismiss after the back button, a tap outside, or a newer alert.
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export function createDialogs(showAlert: ShowAlert): Dialogs {
  return {
    // Android ignores `style`, and makes the last button the positive one.
    requestConfirmation: ({ cancelLabel, confirmLabel, isDestructive, ...message }) =>
      showAlert(message, [
        { text: cancelLabel, style: 'cancel' },
        { text: confirmLabel, style: isDestructive ? 'destructive' : 'default' },
      ]),
    async showMessage(message) {
      await showAlert(message, [{ text: 'OK', style: 'default' }]);
    },
  };
}
