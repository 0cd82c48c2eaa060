import { getEvent } from '../../../src/database/event-repository';
import { getHouseholds } from '../../../src/database/household-repository';
import { openDatabase } from '../../../src/database/open-database';
import type { TestPhone } from './test-phone';

/** Opens a second connection, which sees only what has been committed to SQLite. */
export function openPhoneDatabase(phone: TestPhone) {
  return openDatabase(phone.services.createDatabaseAdapter);
}

export async function readEvent(phone: TestPhone) {
  return getEvent(await openPhoneDatabase(phone));
}

export async function readHouseholds(phone: TestPhone) {
  return getHouseholds(await openPhoneDatabase(phone));
}

export async function readHousehold(phone: TestPhone, label: string) {
  return (await readHouseholds(phone)).find((household) => household.label === label);
}
