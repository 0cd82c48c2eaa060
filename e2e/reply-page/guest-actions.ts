import type { Page } from 'playwright-core';
import {
  publishInvitation,
  type InvitationOptions,
} from '../../apps/server/test/reply-page/support/invitations';
import type { TestServer } from '../../apps/server/test/support/test-server';
import { TYPICAL_INVITATION } from './fixtures';

/** Publishes `TYPICAL_INVITATION` with `options` and opens its link. */
export async function openInvitation(page: Page, server: TestServer, options?: InvitationOptions) {
  const invitation = await publishInvitation(server, { ...TYPICAL_INVITATION, ...options });
  await page.goto(server.url + invitation.path);
  return invitation;
}

// These select controls by field name, so that they work in every language.

export async function selectAttending(page: Page, value: 'yes' | 'no') {
  await page.locator(`[name="attending"][value="${value}"]`).check();
}

/** Enters `TYPICAL_REPLY`, with a note. */
export async function fillForm(page: Page) {
  await selectAttending(page, 'yes');
  await page.getByRole('group', { name: 'Anna Weber' }).getByLabel('Sea bass').check();
  await page.getByRole('group', { name: 'Ben Weber' }).getByLabel('Braised beef').check();
  await page.getByRole('checkbox', { name: 'Mia Weber' }).uncheck();
  await page.locator('[name="dietary"]').fill('Anna has a nut allergy');
  await page.locator('[name="note"]').fill('We can’t wait!\nSee you in Sintra.');
}

export async function clickAndLoad(page: Page, selector: string) {
  await Promise.all([page.waitForEvent('load'), page.locator(selector).click()]);
}

export async function submitForm(page: Page) {
  await clickAndLoad(page, '[type="submit"]');
}
