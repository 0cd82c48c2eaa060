import { firstValueFrom, ReplaySubject, type Observable } from 'rxjs';
import { findLocalData } from '../database/local-data-repository';
import type { AppDatabase } from '../database/open-database';
import type { Services } from '../services/services';
import { createApiClient } from './api-client';
import { TransientError } from './api-errors';
import { getEventSecrets } from './event-secrets';
import { createHttpTransport } from './http-transport';
import { getRetryDelayMs } from './retry-delay';
import type { RunContext } from './run-context';
import { runSync } from './sync-run';
import type { SyncFailure } from './sync-status';

export type SyncServices = Pick<
  Services,
  'serverUrl' | 'fetch' | 'secretStore' | 'getRandomBytes' | 'clock'
>;

/** Decides when sync runs, and knows how the latest run ended. */
export interface SyncScheduler {
  requestSync(): Promise<void>;
  /** Runs `task` while no sync run or other task is active. `task` must not await `requestSync`. */
  runExclusively<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Resolves to null if the event's secret is missing. */
  createRunContext(eventId: string): Promise<RunContext | null>;
  getFailure(): Promise<SyncFailure | null>;
  observeFailure(): Observable<SyncFailure | null>;
  /** Returns to the state at launch, after an event was created, restored or deleted. */
  resetState(): void;
  stop(): void;
}

/** What the engine's operations use. */
export interface EngineContext {
  database: AppDatabase;
  services: SyncServices;
  scheduler: SyncScheduler;
}

export function createSyncScheduler(database: AppDatabase, services: SyncServices): SyncScheduler {
  const { clock, secretStore, getRandomBytes } = services;
  const transport = createHttpTransport(services);
  const failures = new ReplaySubject<SyncFailure | null>(1);
  const reconciliation = { isDue: true };
  let lastTask: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  let cancelRetry: (() => void) | undefined;
  let failureCount = 0;
  let isStopped = false;

  function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  async function createRunContext(eventId: string): Promise<RunContext | null> {
    const secrets = await getEventSecrets(secretStore, eventId);
    if (secrets === null) return null;
    const api = createApiClient(transport, secrets.adminSecret);
    return { database, api, clock, reconciliation };
  }

  async function detectMissingSecret(): Promise<'secretMissing' | null> {
    const event = findLocalData(database)?.event;
    if (event?.serverState !== 'active') return null;
    return (await getEventSecrets(secretStore, event.id)) === null ? 'secretMissing' : null;
  }

  /** Runs a sync if there is an active event. Resolves to the failure that prevents it. */
  async function syncActiveEvent(): Promise<'secretMissing' | null> {
    const event = findLocalData(database)?.event;
    if (event?.serverState !== 'active') return null;
    const context = await createRunContext(event.id);
    if (context === null) return 'secretMissing';
    await runSync(context);
    return null;
  }

  function handleRunError(error: unknown): void {
    const isTransient = error instanceof TransientError;
    if (!isTransient) console.error('Sync run failed:', error);
    failureCount += 1;
    const retryAfterMs = isTransient ? error.retryAfterMs : 0;
    const delayMs = getRetryDelayMs(failureCount, retryAfterMs, getRandomBytes);
    cancelRetry = clock.startTimer(delayMs, () => void requestSync());

    // A request that was suspended in the background can time out on resume, which also queues a
    // run. That run decides the status: a second consecutive failure is always reported.
    if (isTransient && failureCount === 1 && queuedRun !== null) return;
    failures.next(isTransient ? error.failure : 'unexpected');
  }

  async function startQueuedRun(): Promise<void> {
    queuedRun = null;
    if (isStopped) return;
    cancelRetry?.();
    try {
      failures.next(await syncActiveEvent());
      failureCount = 0;
    } catch (error) {
      if (!isStopped) handleRunError(error);
    }
  }

  function requestSync(): Promise<void> {
    queuedRun ??= runExclusively(startQueuedRun);
    return queuedRun;
  }

  function resetState(): void {
    cancelRetry?.();
    failureCount = 0;
    reconciliation.isDue = true;
    failures.next(null);
  }

  function stop(): void {
    isStopped = true;
    cancelRetry?.();
    transport.close();
  }

  // The first status needs the secret store, but no request.
  void runExclusively(async () => {
    failures.next(await detectMissingSecret().catch(() => 'unexpected' as const));
  });

  return {
    requestSync,
    runExclusively,
    createRunContext,
    getFailure: () => firstValueFrom(failures),
    observeFailure: () => failures.asObservable(),
    resetState,
    stop,
  };
}
