import { randomBytes } from 'node:crypto';
import { runInThisContext } from 'node:vm';
import { View } from 'react-native';
import { createFakePurchaseService } from '../../../dev/fake-purchase-service';
import { createDialogs } from '../../../src/platform/dialogs';
import type { Services } from '../../../src/services/services';
import { createManualClock } from '../manual-clock';
import { createMemorySecretStore } from '../memory-secret-store';
import { createSqliteAdapterFactory } from '../sqlite-adapter';

export const START_TIME = Date.parse('2025-06-12T18:04Z');

// jest-expo replaces the global `fetch` with a stub.
export const SERVER = { url: process.env.TEST_SERVER_URL, fetch: runInThisContext('fetch') };

export type TestPhone = ReturnType<typeof createTestPhone>;

/** A phone with empty storage: real SQLite, the real server, and fakes that record what they get. */
export function createTestPhone({
  startTime = START_TIME,
  purchases = createFakePurchaseService(),
} = {}) {
  const phone = {
    isOffline: false,
    /** The method and path of each answered request. */
    requests: [],
    /** What the next share sheet resolves to. */
    shareResult: Promise.resolve({ kind: 'shared' }),
    sharedTexts: [],
    sharedFiles: [],
    sharedPdfs: [],
    copiedTexts: [],
    openDialogs: [],
    /** What the file picker returns next. */
    pickedFile: null,
    clock: createManualClock(startTime),
    secretStore: createMemorySecretStore(),
    purchases,
  };

  const services: Services = {
    serverUrl: SERVER.url,
    async fetch(url, init) {
      if (phone.isOffline) throw new TypeError('Network request failed');
      const response = await SERVER.fetch(url, init);
      phone.requests.push(`${init.method} ${url.slice(SERVER.url.length)}`);
      return response;
    },
    createDatabaseAdapter: createSqliteAdapterFactory(),
    secretStore: phone.secretStore,
    purchases,
    sharing: {
      shareText(text) {
        phone.sharedTexts.push(text);
        return phone.shareResult;
      },
      shareFile: async (file) => void phone.sharedFiles.push(file),
      deleteTemporaryFiles: jest.fn(),
    },
    printing: { sharePdf: async (document) => void phone.sharedPdfs.push(document) },
    dialogs: createDialogs(
      (message, buttons) =>
        new Promise((resolve) => phone.openDialogs.push({ ...message, buttons, resolve })),
    ),
    DatePicker: (props) => <View aria-label="Date picker" {...props} />,
    filePicker: { pickFile: async () => phone.pickedFile },
    clipboard: { copyText: async (text) => void phone.copiedTexts.push(text) },
    haptics: { notifySuccess: jest.fn() },
    getRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
    clock: phone.clock,
  };

  return Object.assign(phone, { services });
}
