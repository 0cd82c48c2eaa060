import type { SecretStore } from '../../src/services/secret-store';

function getKeyPrefix(installationId: string): string {
  return `secret:${installationId}:`;
}

export function createSecretStore(installationId: string): SecretStore {
  const keyPrefix = getKeyPrefix(installationId);
  return {
    getSecret: async (key) => localStorage.getItem(keyPrefix + key),
    setSecret: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    deleteSecret: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}

export function deleteAllSecrets(installationId: string): void {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(getKeyPrefix(installationId))) localStorage.removeItem(key);
  }
}
