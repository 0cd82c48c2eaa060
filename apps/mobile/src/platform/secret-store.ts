import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '../services/secret-store';

// With the default, WHEN_UNLOCKED, a sync fails if the phone is locked while it runs.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secretStore: SecretStore = {
  getSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setSecret: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
