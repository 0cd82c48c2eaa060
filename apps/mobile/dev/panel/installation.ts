import type { DatabaseAdapter } from '@nozbe/watermelondb';
import { openDatabase } from '../../src/database/open-database';
import { createBrowserServices } from '../browser/browser-services';
import { closeLokiAdapter, deleteLokiDatabase } from '../browser/database-adapter';
import { sendPanelCommand } from '../browser/panel-commands';
import { getPreviewSettings, updatePreviewSettings } from '../browser/preview-settings';
import { deleteAllSecrets } from '../browser/secret-store';
import { loadWedding } from '../samples/load-wedding';
import type { SampleWedding } from '../samples/sample-wedding';

/** Restarts the app on the data of `installationId`, and deletes the previous installation's. */
async function switchInstallation(installationId: string): Promise<void> {
  const previousId = getPreviewSettings().installationId;
  updatePreviewSettings({ installationId });
  deleteAllSecrets(previousId);
  await deleteLokiDatabase(previousId);
  sendPanelCommand('restartApp');
}

/** Like a reinstall, it leaves the server's copy and the store's purchase in place. */
export async function resetApp(): Promise<void> {
  await switchInstallation(crypto.randomUUID());
}

export function removeSecrets(): void {
  deleteAllSecrets(getPreviewSettings().installationId);
  sendPanelCommand('restartApp');
}

/** Loads `wedding` into a new installation, because the running app holds its database in memory. */
export async function installSample(wedding: SampleWedding): Promise<void> {
  updatePreviewSettings({ isOffline: false, hasDatabaseFailure: false });
  const installationId = crypto.randomUUID();
  const services = createBrowserServices(installationId);
  let adapter: DatabaseAdapter | undefined;
  const database = await openDatabase((options) => {
    adapter = services.createDatabaseAdapter(options);
    return adapter;
  });

  await loadWedding(database, services, wedding);
  if (adapter !== undefined) await closeLokiAdapter(adapter);
  updatePreviewSettings({ transactionState: wedding.isUnlocked ? 'finished' : 'none' });
  await switchInstallation(installationId);
}
