import type { PropsWithChildren, ReactElement } from 'react';
import { ModalDialog } from './ModalDialog';

interface SheetProps extends PropsWithChildren {
  title: string;
  confirmLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function Sheet({
  title,
  confirmLabel = 'Done',
  onConfirm,
  onCancel,
  children,
}: SheetProps): ReactElement {
  return (
    <ModalDialog aria-label={title} className="sheet" onCancel={onCancel}>
      <form method="dialog" onSubmit={onConfirm}>
        <h2>{title}</h2>
        {children}
        <footer>
          <button type="button" className="button" onClick={onCancel}>
            Cancel
          </button>
          <button className="button primary">{confirmLabel}</button>
        </footer>
      </form>
    </ModalDialog>
  );
}
