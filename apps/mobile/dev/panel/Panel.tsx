import { useState, type ReactElement } from 'react';
import '../browser/controls.css';
import { sendPanelCommand } from '../browser/panel-commands';
import {
  getPreviewSettings,
  updatePreviewSettings,
  type PreviewSettings,
} from '../browser/preview-settings';
import type { StoreAnswer } from '../fake-purchase-service';
import { SAMPLES } from '../samples/samples';
import { installSample, removeSecrets, resetApp } from './installation';

const STORE_ANSWER_LABELS: Record<StoreAnswer, string> = {
  grant: 'Grants the purchase',
  cancel: 'Buyer cancels',
  pending: 'Waits for approval',
  unavailable: 'Unavailable',
  noAnswer: 'Never answers',
};

type ActionStatus = { kind: 'idle' | 'running' | 'done' | 'failed'; text: string };

export function Panel(): ReactElement {
  const [settings, setSettings] = useState(getPreviewSettings);
  const [status, setStatus] = useState<ActionStatus>({
    kind: 'idle',
    text: 'Create your own event, or load a sample.',
  });
  const isBusy = status.kind === 'running';

  function changeSettings(changes: Partial<PreviewSettings>): void {
    updatePreviewSettings(changes);
    setSettings(getPreviewSettings());
  }

  async function runAction(label: string, action: () => void | Promise<void>): Promise<void> {
    setStatus({ kind: 'running', text: `Working: ${label}…` });
    try {
      await action();
      setStatus({ kind: 'done', text: `Done: ${label}` });
    } catch (error) {
      setStatus({ kind: 'failed', text: `Failed: ${String(error)}` });
    }
    setSettings(getPreviewSettings());
  }

  function renderButton(label: string, action: () => void | Promise<void>): ReactElement {
    return (
      <button key={label} className="button" onClick={() => runAction(label, action)}>
        {label}
      </button>
    );
  }

  return (
    <aside className="panel" aria-label="Preview panel">
      <header>
        <h1>Browser preview</h1>
        <p role="status" className={status.kind}>
          {status.text}
        </p>
      </header>

      <fieldset disabled={isBusy}>
        <legend>Load a sample wedding</legend>
        {Object.entries(SAMPLES).map(([label, wedding]) =>
          renderButton(label, () => installSample(wedding)),
        )}
      </fieldset>

      <fieldset disabled={isBusy}>
        <legend>Store</legend>
        <select
          className="field"
          aria-label="Store answer"
          value={settings.storeAnswer}
          onChange={(event) => changeSettings({ storeAnswer: event.target.value as StoreAnswer })}
        >
          {Object.entries(STORE_ANSWER_LABELS).map(([storeAnswer, label]) => (
            <option key={storeAnswer} value={storeAnswer}>
              {label}
            </option>
          ))}
        </select>
        {renderButton('Approve the purchase', () => sendPanelCommand('approvePurchase'))}
        {renderButton('Forget the purchase', () => changeSettings({ transactionState: 'none' }))}
      </fieldset>

      <fieldset disabled={isBusy}>
        <legend>Phone</legend>
        <label>
          <input
            type="checkbox"
            checked={settings.isOffline}
            onChange={(event) => changeSettings({ isOffline: event.target.checked })}
          />
          Network off
        </label>
        <label>
          <input
            type="checkbox"
            checked={settings.hasDatabaseFailure}
            onChange={(event) => {
              changeSettings({ hasDatabaseFailure: event.target.checked });
              if (event.target.checked) sendPanelCommand('restartApp');
            }}
          />
          Database fails to open
        </label>
        {renderButton('Remove the secret', removeSecrets)}
        {renderButton('Reset the app', resetApp)}
      </fieldset>
    </aside>
  );
}
