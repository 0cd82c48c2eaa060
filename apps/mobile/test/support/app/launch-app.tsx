import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { renderRouter, screen } from 'expo-router/testing-library';
import { loadWedding } from '../../../dev/samples/load-wedding';
import type { SampleWedding } from '../../../dev/samples/sample-wedding';
import { ServicesContext } from '../../../src/services/services-context';
import { openPhoneDatabase } from './stored-data';
import { createTestPhone, type TestPhone } from './test-phone';
import { waitUntil } from './wait-until';
import { SUMMER_WEDDING } from './weddings';

const ROUTES_DIRECTORY = join(__dirname, '../../../src/app');

// WatermelonDB starts a 1.5 s diagnostic timer for each queued write, and never cancels it.
afterAll(() => sleep(1500));

/** Starts the real routes on `phone`, and resolves when the first screen is visible. */
export async function launchApp(phone: TestPhone = createTestPhone(), initialUrl = '/') {
  // SQLite and the server answer at any time, so renders cannot be confined to act() scopes.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={phone.services}>{children}</ServicesContext>,
  });
  jest.useRealTimers();
  await waitUntil(() => screen.getAllByRole('button'));
  // React captures a stack for each element, which is slow at Jest's limit of 100 frames. jest-expo
  // needs those frames only while modules load, to find their mocks.
  Error.stackTraceLimit = 3;
  return phone;
}

export async function restartApp(phone: TestPhone) {
  screen.unmount();
  await launchApp(phone);
}

/** Returns a phone that holds `SUMMER_WEDDING` with `overrides`, synced with the server. */
export async function createPhoneWithWedding(overrides: Partial<SampleWedding> = {}) {
  const phone = createTestPhone();
  await loadWedding(await openPhoneDatabase(phone), phone.services, {
    ...SUMMER_WEDDING,
    ...overrides,
  });
  return phone;
}

export async function launchWedding(overrides: Partial<SampleWedding> = {}) {
  return launchApp(await createPhoneWithWedding(overrides));
}
