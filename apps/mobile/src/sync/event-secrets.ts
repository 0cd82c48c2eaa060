import type { EventSecrets } from '../domain/backup/secrets';
import type { SecretStore } from '../services/secret-store';

// The Keychain outlives a reinstall, so the key names the event. Both secrets share one entry, so
// that they are present or absent together.
function getStorageKey(eventId: string): string {
  return `event-secrets.${eventId}`;
}

/** Resolves to null if the secrets are absent. Rejects if `secretStore` cannot be read. */
export async function getEventSecrets(
  secretStore: SecretStore,
  eventId: string,
): Promise<EventSecrets | null> {
  const json = await secretStore.getSecret(getStorageKey(eventId));
  return json === null ? null : JSON.parse(json);
}

export function saveEventSecrets(
  secretStore: SecretStore,
  eventId: string,
  secrets: EventSecrets,
): Promise<void> {
  return secretStore.setSecret(getStorageKey(eventId), JSON.stringify(secrets));
}

export function deleteEventSecrets(secretStore: SecretStore, eventId: string): Promise<void> {
  return secretStore.deleteSecret(getStorageKey(eventId));
}
