import type { DialogButton } from '../../src/platform/dialogs';
import type { DialogMessage } from '../../src/services/dialogs';
import { ModalDialog } from './ModalDialog';
import { renderUntilClosed } from './render-until-closed';

export function showAlert(
  { title, message }: DialogMessage,
  buttons: DialogButton[],
): Promise<boolean> {
  return renderUntilClosed((close) => (
    <ModalDialog
      role="alertdialog"
      aria-label={title}
      className="alert"
      onCancel={() => close(false)}
    >
      <h2>{title}</h2>
      <p>{message}</p>
      <footer>
        {buttons.map(({ text, style }) => (
          <button key={style} className={style} onClick={() => close(style !== 'cancel')}>
            {text}
          </button>
        ))}
      </footer>
    </ModalDialog>
  ));
}
