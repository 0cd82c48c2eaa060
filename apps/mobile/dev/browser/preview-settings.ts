import { INITIAL_STORE_STATE, type FakeStoreState } from '../fake-purchase-service';

/** Kept in localStorage, because the panel and the app run in separate documents. */
export interface PreviewSettings extends FakeStoreState {
  /** Names the app's database and secrets. A new id is a fresh installation. */
  installationId: string;
  isOffline: boolean;
  hasDatabaseFailure: boolean;
}

const STORAGE_KEY = 'preview-settings';

const DEFAULT_SETTINGS: PreviewSettings = {
  ...INITIAL_STORE_STATE,
  installationId: 'installation',
  isOffline: false,
  hasDatabaseFailure: false,
};

export function getPreviewSettings(): PreviewSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

export function updatePreviewSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getPreviewSettings(), ...changes }));
}
