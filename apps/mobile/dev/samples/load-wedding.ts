import { addDays, getCalendarDate, type EventDetails, type Meal } from '@rsvp/contract';
import { saveEntitlement } from '../../src/database/entitlement-repository';
import { updateEventPreferences } from '../../src/database/event-repository';
import {
  createHouseholds,
  getHouseholds,
  requireHousehold,
} from '../../src/database/household-repository';
import { updateLocalData } from '../../src/database/local-data-repository';
import type { AppDatabase } from '../../src/database/open-database';
import { markRepliesSeen, saveEnteredReply } from '../../src/database/reply-repository';
import { generateId, getReplyLink } from '../../src/domain/identifiers';
import { sendInBatches } from '../../src/sync/send-in-batches';
import { createSyncEngine, type SyncEngine } from '../../src/sync/sync-engine';
import type { SyncServices } from '../../src/sync/sync-scheduler';
import { backdateHousehold } from './backdate-household';
import { buildReplyContent, submitReplyForm } from './sample-replies';
import type { SampleHousehold, SampleWedding } from './sample-wedding';

type IdentifiedHousehold = SampleHousehold & { id: string };

interface LoadContext {
  database: AppDatabase;
  services: SyncServices;
  engine: SyncEngine;
  meals: Meal[];
  households: IdentifiedHousehold[];
}

function buildEventDetails(
  wedding: SampleWedding,
  { clock, getRandomBytes }: SyncServices,
): EventDetails {
  const today = getCalendarDate(clock.getTime(), 'default');
  return {
    name: wedding.name,
    date: addDays(today, wedding.daysUntilEvent),
    replyByDate: addDays(today, wedding.daysUntilReplyBy),
    venue: wedding.venue,
    replyPageMessage: wedding.replyPageMessage,
    listOpen: true,
    meals: wedding.mealLabels.map((label) => ({
      id: generateId(getRandomBytes),
      label,
      hidden: false,
    })),
  };
}

async function addHouseholds({ database, services, households }: LoadContext): Promise<void> {
  const details = households.map(({ id, label, guestNames, maxParty = guestNames.length }) => ({
    id,
    label,
    maxParty,
    guests: guestNames.map((name) => ({ id: generateId(services.getRandomBytes), name })),
  }));
  await createHouseholds(database, details, services.clock.getTime());
}

async function publishLinks({ engine, households }: LoadContext): Promise<void> {
  const sharedHouseholds = households.filter(({ sharedDaysAgo }) => sharedDaysAgo !== undefined);
  const { kind } = await engine.publishLinks(sharedHouseholds.map(({ id }) => id));
  if (kind !== 'published') throw new Error(`publishLinks must return published, received ${kind}`);
}

async function enterReplies({ database, services, meals, households }: LoadContext): Promise<void> {
  for (const { id, enteredReply } of households) {
    if (enteredReply === undefined) continue;
    const replyContext = { ...requireHousehold(database, id), meals, previousReply: null };
    const content = buildReplyContent(enteredReply, replyContext);
    await saveEnteredReply(database, id, content, services.clock.getTime());
  }
}

async function receiveReplies(context: LoadContext, field: 'reply' | 'unseenReply'): Promise<void> {
  const { database, services, engine, meals } = context;

  async function submitReply(household: IdentifiedHousehold): Promise<void> {
    const reply = household[field];
    const { linkToken, guests, maxParty } = requireHousehold(database, household.id);
    if (reply === undefined || linkToken === null) return;
    const replyLink = getReplyLink(services.serverUrl, linkToken);
    const replyContext = { guests, maxParty, meals, previousReply: null };
    await submitReplyForm(services.fetch, replyLink, reply, replyContext);
  }

  await sendInBatches(context.households, submitReply, engine.requestSync);
}

async function backdateHouseholds({ database, services, households }: LoadContext): Promise<void> {
  const now = services.clock.getTime();
  await updateLocalData(database, () => ({
    households: {
      saved: households.map((sample, index) =>
        backdateHousehold(requireHousehold(database, sample.id), sample, index, now),
      ),
    },
  }));
}

/** Builds `wedding` in an empty database, through the repositories, sync and the reply page. */
export async function loadWedding(
  database: AppDatabase,
  services: SyncServices,
  wedding: SampleWedding,
): Promise<void> {
  const engine = createSyncEngine(database, services);
  const details = buildEventDetails(wedding, services);
  const households = wedding.households.map((household) => ({
    ...household,
    id: generateId(services.getRandomBytes),
  }));
  const context = { database, services, engine, meals: details.meals, households };
  try {
    if (wedding.isUnlocked) await saveEntitlement(database, 'sample-transaction');
    await engine.createEvent(details);
    // A couple who has bought the unlock is past the one-time warning.
    await updateEventPreferences(database, { hasSeenDeviceLossWarning: wedding.isUnlocked });
    await addHouseholds(context);
    await publishLinks(context);
    await enterReplies(context);
    await receiveReplies(context, 'reply');
    await markRepliesSeen(database, await getHouseholds(database));
    await receiveReplies(context, 'unseenReply');
    await backdateHouseholds(context);
  } finally {
    engine.stop();
  }
}
