import type { TestServer } from '../../../../server/test/support/test-server';
import { getEventSecrets } from '../../../src/sync/event-secrets';
import type { ManualClock } from '../../support/manual-clock';
import { createTestPhone, EVENT_DETAILS } from '../support/test-phone';

/** Every name and note ends in a number that increases with each edit, so edits can be ordered. */
export function getEditNumber(text: string): number {
  return Number(text.match(/#(\d+)#/)[1]);
}

/** What must hold once the network has recovered. */
export function createModel() {
  return {
    /** The phone's event is at least this recent. */
    eventEditNumber: 0,
    /** The phone has each of these households, and its guest's name is at least this recent. */
    householdEditNumbers: new Map<string, number>(),
    deletedHouseholdIds: new Set<string>(),
    /** The note of the latest reply that the server accepted, for each household with a link. */
    acceptedNotes: new Map<string, string>(),
    /** The shared links that must be invalid. Every other shared link must work. */
    revokedTokens: new Set<string>(),
  };
}

/** Returns a couple whose event is not yet online, and the guests of that event. */
export async function createSimulation(server: TestServer, clock: ManualClock) {
  let editNumber = 0;

  async function createOfflinePhone() {
    // No timer fires, so only commands cause requests, and a seed replays the same sequence.
    const phone = await createTestPhone(server.url, { ...clock, startTimer: () => () => {} });
    phone.network.disconnect();
    return phone;
  }

  const simulation = {
    server,
    phone: await createOfflinePhone(),
    model: createModel(),
    sharedLinks: [] as { householdId: string; guestId: string; token: string }[],
    backups: [],
    createOfflinePhone,
    createText: (prefix: string) => `${prefix} #${(editNumber += 1)}#`,
  };
  await simulation.phone.engine.createEvent({ ...EVENT_DETAILS, name: 'Wedding #0#' });
  await simulation.phone.runSync();
  return simulation;
}

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;

/** Reads the server's copy from PostgreSQL. The phone may not know the id, so the secret finds it. */
export async function readServerState({ server, phone }: Simulation) {
  const { adminSecret } = await getEventSecrets(phone.secretStore, (await phone.getEvent()).id);
  const events = await server.database.query(
    "SELECT * FROM events WHERE admin_secret_hash = sha256(convert_to($1, 'UTF8'))",
    [adminSecret],
  );
  const [event] = events.rows;
  const invites = await server.database.query(
    'SELECT * FROM invites WHERE event_id = $1 AND NOT revoked',
    [event?.id],
  );
  return { event, invites: invites.rows };
}
