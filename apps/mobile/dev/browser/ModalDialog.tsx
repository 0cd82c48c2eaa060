import type { ComponentProps, ReactElement } from 'react';
import { createPortal } from 'react-dom';
import './controls.css';
import './modal-dialog.css';

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
  // showModal focuses the first control, which a system dialog does not highlight.
  dialog?.focus();
}

/** Open while it is mounted. Escape calls `onCancel`. */
export function ModalDialog(props: ComponentProps<'dialog'>): ReactElement {
  return createPortal(<dialog ref={openDialog} tabIndex={-1} {...props} />, document.body);
}
