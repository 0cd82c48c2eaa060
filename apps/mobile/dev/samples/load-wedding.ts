import { addDays, getCalendarDate, type EventDetails, type Meal } from '@rsvp/contract';
import { saveEntitlement } from '../../src/database/entitlement-repository';
import { updateEventPreferences } from '../../src/database/event-repository';
import {
  createHouseholds,
  getHouseholds,
  requireHousehold,
  setLastReminderAt,
  setLinkSharedAt,
} from '../../src/database/household-repository';
import type { AppDatabase } from '../../src/database/open-database';
import { markRepliesSeen, saveEnteredReply } from '../../src/database/reply-repository';
import { generateId, getReplyLink } from '../../src/domain/identifiers';
import { createSyncEngine, type SyncEngine } from '../../src/sync/sync-engine';
import type { SyncServices } from '../../src/sync/sync-scheduler';
import { buildReplyContent, submitReplyForm } from './sample-replies';
import type { SampleHousehold, SampleWedding } from './sample-wedding';

const MS_PER_DAY = 86_400_000;

interface LoadContext {
  database: AppDatabase;
  services: SyncServices;
  engine: SyncEngine;
  meals: Meal[];
  households: (SampleHousehold & { id: string })[];
}

function getTimeDaysAgo({ clock }: SyncServices, dayCount: number): number {
  return clock.getTime() - dayCount * MS_PER_DAY;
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

async function shareLinks({ database, services, engine, households }: LoadContext): Promise<void> {
  const sharedHouseholds = households.filter(({ sharedDaysAgo }) => sharedDaysAgo !== undefined);
  const { kind } = await engine.publishLinks(sharedHouseholds.map(({ id }) => id));
  if (kind !== 'published') throw new Error(`publishLinks must return published, received ${kind}`);

  for (const { id, sharedDaysAgo, remindedDaysAgo } of households) {
    if (sharedDaysAgo !== undefined) {
      await setLinkSharedAt(database, [id], getTimeDaysAgo(services, sharedDaysAgo));
    }
    if (remindedDaysAgo !== undefined) {
      await setLastReminderAt(database, id, getTimeDaysAgo(services, remindedDaysAgo));
    }
  }
}

async function enterReplies({ database, services, meals, households }: LoadContext): Promise<void> {
  for (const { id, enteredReply } of households) {
    if (enteredReply === undefined) continue;
    const replyContext = { ...requireHousehold(database, id), meals, previousReply: null };
    const content = buildReplyContent(enteredReply, replyContext);
    await saveEnteredReply(database, id, content, getTimeDaysAgo(services, 6));
  }
}

async function receiveReplies(context: LoadContext, field: 'reply' | 'unseenReply'): Promise<void> {
  const { database, services, engine, meals } = context;
  for (const household of context.households) {
    const reply = household[field];
    const { linkToken, guests, maxParty } = requireHousehold(database, household.id);
    if (reply === undefined || linkToken === null) continue;
    const replyContext = { guests, maxParty, meals, previousReply: null };
    await submitReplyForm(
      services.fetch,
      getReplyLink(services.serverUrl, linkToken),
      reply,
      replyContext,
    );
  }
  await engine.requestSync();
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
    await shareLinks(context);
    await enterReplies(context);
    await receiveReplies(context, 'reply');
    await markRepliesSeen(database, await getHouseholds(database));
    await receiveReplies(context, 'unseenReply');
  } finally {
    engine.stop();
  }
}
