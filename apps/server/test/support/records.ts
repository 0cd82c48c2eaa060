import { randomBytes, randomUUID } from 'node:crypto';
import type { Invite, VersionedEvent } from '@rsvp/contract';
import type { GuestReply } from './guest-client';

export const BEEF = { id: '00000000-0000-4000-8000-00000000000a', label: 'Beef', hidden: false };
export const FISH = { id: '00000000-0000-4000-8000-00000000000b', label: 'Fish', hidden: false };
export const RISOTTO = {
  id: '00000000-0000-4000-8000-00000000000c',
  label: 'Risotto',
  hidden: false,
};

export const ANNA = { id: '00000000-0000-4000-8000-000000000001', name: 'Anna Keller' };
export const BEN = { id: '00000000-0000-4000-8000-000000000002', name: 'Ben Keller' };

/** Valid for an invite and an event with the default fields. */
export const ATTENDING_REPLY: GuestReply = {
  attending: true,
  attendees: [
    { key: ANNA.id, mealId: BEEF.id },
    { key: BEN.id, mealId: FISH.id },
  ],
  dietary: 'nut allergy',
  note: 'See you there',
};

export function generateToken(): string {
  return randomBytes(16).toString('hex');
}

export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function createEvent(overrides: Partial<VersionedEvent> = {}): VersionedEvent {
  return {
    name: 'Summer wedding',
    date: '2025-09-13',
    listOpen: true,
    meals: [BEEF, FISH, RISOTTO],
    version: 1,
    ...overrides,
  };
}

export function createInvite(overrides: Partial<Invite> = {}): Invite {
  return {
    householdId: randomUUID(),
    label: 'The Kellers',
    guests: [ANNA, BEN],
    maxParty: 2,
    version: 1,
    ...overrides,
  };
}
