import { setStringAsync } from 'expo-clipboard';
import { getRandomValues } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Services } from '../services/services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { clock } from './clock';
import { createDatabaseAdapter } from './database-adapter';
import { createDialogs, showSystemAlert } from './dialogs';
import { filePicker } from './file-picker';
import { haptics } from './haptics';
import { IosDatePicker } from './IosDatePicker';
import { printing } from './printing';
import { secretStore } from './secret-store';
import { sharing } from './sharing';

/** The services that a release build and a development build have in common. */
export const deviceServices: Omit<Services, 'serverUrl' | 'purchases'> = {
  fetch: (url, init) => fetch(url, init),
  createDatabaseAdapter,
  secretStore,
  sharing,
  printing,
  dialogs: createDialogs(showSystemAlert),
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  filePicker,
  clipboard: {
    async copyText(text) {
      await setStringAsync(text);
    },
  },
  haptics,
  // expo-crypto's getRandomBytes can use Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  clock,
};
