export interface DialogMessage {
  title: string;
  message: string;
}

export interface Confirmation extends DialogMessage {
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

/** The system's alerts. */
export interface Dialogs {
  /** Resolves to false if the dialog is cancelled or dismissed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Resolves when the dialog closes. */
  showMessage(message: DialogMessage): Promise<void>;
}
