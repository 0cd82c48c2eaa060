/** The Keychain or Keystore. Keys consist of letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  /** Resolves to null if `key` is absent. Rejects if the store cannot be read. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
