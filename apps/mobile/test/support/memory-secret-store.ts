import type { SecretStore } from '../../src/services/secret-store';

/** `secrets.clear()` simulates a device restore that brings the database without the Keychain. */
export function createMemorySecretStore(): SecretStore & { secrets: Map<string, string> } {
  const secrets = new Map<string, string>();
  return {
    secrets,
    async getSecret(key) {
      return secrets.get(key) ?? null;
    },
    async setSecret(key, value) {
      secrets.set(key, value);
    },
    async deleteSecret(key) {
      secrets.delete(key);
    },
  };
}
