import { createContext, useContext, type Context } from 'react';
import type { AppDatabase } from '../../database/open-database';
import type { WeddingEvent } from '../../domain/event';
import type { Household } from '../../domain/household';
import { memoizeByIdentity } from '../../domain/memoize';
import { calculateTotals, type Totals } from '../../domain/totals';
import type { SyncEngine } from '../../sync/sync-engine';
import type { SyncStatus } from '../../sync/sync-status';

/** What lives from launch until the app ends. */
export interface Session {
  database: AppDatabase;
  syncEngine: SyncEngine;
}

// One context for each value, so that a change renders only the components that read it.
export const SessionContext = createContext<Session | null>(null);
export const EventContext = createContext<WeddingEvent | null>(null);
export const HouseholdsContext = createContext<readonly Household[] | null>(null);
export const IsUnlockedContext = createContext<boolean | null>(null);
export const SyncStatusContext = createContext<SyncStatus | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} must have a value, received null`);
  return value;
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useHasEvent(): boolean {
  return useContext(EventContext) !== null;
}

/** For the screens that the navigator offers only while an event exists. */
export function useEvent(): WeddingEvent {
  return useRequiredContext(EventContext, 'EventContext');
}

/** Returns every household in address book order. An unchanged household keeps its identity. */
export function useHouseholds(): readonly Household[] {
  return useRequiredContext(HouseholdsContext, 'HouseholdsContext');
}

const getTotals = memoizeByIdentity(calculateTotals);

export function useTotals(): Totals {
  return getTotals(useHouseholds());
}

export function useIsUnlocked(): boolean {
  return useRequiredContext(IsUnlockedContext, 'IsUnlockedContext');
}

export function useSyncStatus(): SyncStatus {
  return useRequiredContext(SyncStatusContext, 'SyncStatusContext');
}
