import { clock } from '../../src/platform/clock';
import { createDialogs } from '../../src/platform/dialogs';
import type { Services } from '../../src/services/services';
import { createFakePurchaseService, type FakePurchaseService } from '../fake-purchase-service';
import { showAlert } from './alert';
import { createLokiAdapter } from './database-adapter';
import { DatePicker } from './DatePicker';
import { downloadFile, pickFile } from './files';
import { getPreviewSettings, updatePreviewSettings } from './preview-settings';
import { createSecretStore } from './secret-store';
import { sharePdf, shareText } from './sharing';

interface BrowserServices extends Services {
  purchases: FakePurchaseService;
}

export function createBrowserServices(
  installationId: string = getPreviewSettings().installationId,
): BrowserServices {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  const proxyUrl = process.env.EXPO_PUBLIC_CORS_PROXY_URL;
  if (serverUrl === undefined || proxyUrl === undefined) {
    throw new Error(
      'EXPO_PUBLIC_SERVER_URL and EXPO_PUBLIC_CORS_PROXY_URL are required; `npm run dev` sets both',
    );
  }

  return {
    serverUrl,
    async fetch(url, init) {
      if (getPreviewSettings().isOffline) throw new TypeError('Network request failed');
      return window.fetch(url.replace(serverUrl, proxyUrl), init);
    },
    createDatabaseAdapter: (options) => createLokiAdapter(installationId, options),
    secretStore: createSecretStore(installationId),
    purchases: createFakePurchaseService({
      getState: getPreviewSettings,
      updateState: updatePreviewSettings,
    }),
    sharing: { shareText, shareFile: downloadFile, deleteTemporaryFiles: () => undefined },
    printing: { sharePdf },
    dialogs: createDialogs(showAlert),
    DatePicker,
    filePicker: { pickFile },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    haptics: { notifySuccess: () => undefined },
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    clock,
  };
}
