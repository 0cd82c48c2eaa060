import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import type { InvitationOptions } from '../../apps/server/test/reply-page/support/invitations';
import { ANNA } from '../../apps/server/test/support/records';
import { startTestServer, type TestServer } from '../../apps/server/test/support/test-server';
import { launchBrowser } from '../support/browser';
import { LARGEST_INVITATION, TYPICAL_INVITATION, TYPICAL_REPLY } from './fixtures';
import { fillForm, openInvitation, selectAttending, submitForm } from './guest-actions';

let browser: Browser;
let server: TestServer;
let sharedPage: Page;

/** Returns a page in a new browser context, whose cache is empty. */
function createPage(contextOptions?: BrowserContextOptions) {
  return browser.newPage({ locale: 'en-US', reducedMotion: 'reduce', ...contextOptions });
}

beforeAll(async () => {
  [browser, server] = await Promise.all([launchBrowser(), startTestServer()]);
  sharedPage = await createPage();
});
afterAll(() => Promise.all([browser.close(), server.close()]));

/** Opens a new invitation. The pages store nothing in the browser, so tests can share one. */
async function openPage(options?: InvitationOptions, page = sharedPage) {
  return { page, ...(await openInvitation(page, server, options)) };
}

async function emulateTimeZone(timezoneId: string) {
  const session = await sharedPage.context().newCDPSession(sharedPage);
  onTestFinished(() => session.detach());
  await session.send('Emulation.setTimezoneOverride', { timezoneId });
}

/** Generated content is not in the DOM, so the count is read from the accessibility tree. */
async function getAttendeeCount(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { nodes } = await session.send('Accessibility.getFullAXTree');
  return nodes.map((node) => node.name?.value).find((name) => /^\d+$/.test(name));
}

describe('replying', () => {
  test('a guest replies with JavaScript disabled', async () => {
    const page = await createPage({ javaScriptEnabled: false });
    onTestFinished(() => page.close());
    const { getSavedReply } = await openPage({}, page);

    await fillForm(page);
    await submitForm(page);

    expect(await getSavedReply()).toMatchObject({
      attendees: [{ name: 'Anna Weber' }, { name: 'Ben Weber' }],
      dietary: 'Anna has a nut allergy',
      note: 'We can’t wait!\nSee you in Sintra.',
    });
  });

  test('a guest changes a reply to declined', async () => {
    const { page } = await openPage({ reply: TYPICAL_REPLY });

    await page.getByRole('link', { name: 'Change reply' }).click();
    await page.waitForURL(/edit/);
    await page.getByLabel('No, with regret').check();
    await submitForm(page);

    expect(await page.getByRole('definition').allInnerTexts()).toEqual(['No, with regret']);
  });

  test('a guest replies by keyboard alone', async () => {
    const { page } = await openPage({ invite: { guests: [ANNA], maxParty: 2 } });
    const keys = [
      ['Tab', 'Space'], // Yes
      ['Tab', 'Tab', 'ArrowDown'], // Anna's meal
      ['Tab', 'Space', 'Tab', 'J', 'o', 'Tab', 'Space'], // The plus-one, with a name and a meal
      ['Tab', 'Tab', 'Tab', 'Enter'], // Send reply
    ].flat();

    for (const key of keys) await page.keyboard.press(key);
    await page.getByText('Change reply').waitFor();

    expect(await page.locator('dt, dd').allInnerTexts()).toEqual([
      'Your reply',
      'Yes, with pleasure',
      'Anna Keller',
      'Sea bass',
      'Jo',
      'Braised beef',
    ]);
  });

  test('a link in the error summary focuses its field', async () => {
    const { page } = await openPage();
    await selectAttending(page, 'yes');
    await submitForm(page);

    await page.getByRole('link', { name: 'Ben Weber' }).click();

    expect(await page.getByRole('group', { name: 'Ben Weber' }).locator(':focus').count()).toBe(1);
  });

  test('going back from a body that is too large restores the note', async () => {
    const { page } = await openPage();
    const note = 'é '.repeat(11_000);
    await page.getByLabel('A note for the couple').fill(note);
    await submitForm(page);

    await page.goBack();

    await expect
      .poll(() => page.getByLabel('A note for the couple').inputValue(), { timeout: 10_000 })
      .toBe(note);
  });
});

describe('the stylesheet', () => {
  test('hides the attendees from a household that declines', async () => {
    const { page } = await openPage();

    await selectAttending(page, 'no');

    expect(await page.getByRole('heading', { level: 2 }).allInnerTexts()).toEqual([
      'Will you join us?',
    ]);
  });

  test('shows meals only under ticked people', async () => {
    const { page } = await openPage();
    await selectAttending(page, 'yes');

    await page.getByRole('checkbox', { name: 'Mia Weber' }).uncheck();

    expect(await page.getByRole('radio', { name: 'Sea bass' }).count()).toBe(2);
  });

  test('offers one more plus-one at a time', async () => {
    const { page } = await openPage({ invite: { guests: [ANNA], maxParty: 5 } });
    await selectAttending(page, 'yes');

    await page.getByLabel('I’m bringing a guest').check();

    expect(await page.getByRole('checkbox', { name: 'And another guest' }).count()).toBe(1);
  });

  test('counts the ticked people', async () => {
    const { page } = await openPage();
    await selectAttending(page, 'yes');

    await page.getByLabel('We’re bringing a guest').check();

    expect(await getAttendeeCount(page)).toBe('4');
  });
});

describe('a first visit', () => {
  test.each(['Etc/GMT+12', 'Europe/Berlin', 'Pacific/Kiritimati'])(
    'shows the chosen date in %s',
    async (timezoneId) => {
      await emulateTimeZone(timezoneId);

      const { page } = await openPage({ event: { date: '2025-09-13' } });

      expect(await page.evaluate('Intl.DateTimeFormat().resolvedOptions().timeZone')).toBe(
        timezoneId,
      );
      expect(await page.locator('time').innerText()).toBe('13 September 2025');
    },
  );

  test('shows text before the fonts load', async () => {
    const { page } = await openPage();

    const displayValues = await page.evaluate(() =>
      [...document.fonts].map((font) => font.display),
    );

    expect(new Set(displayValues)).toEqual(new Set(['swap']));
  });

  describe.each([
    ['a typical invitation', TYPICAL_INVITATION],
    ['the largest invitation', LARGEST_INVITATION],
  ])('to %s', (_description, options) => {
    let entries: PerformanceResourceTiming[];

    beforeAll(async () => {
      const { page } = await openPage(options, await createPage());
      entries = await page.evaluate(async () => {
        await document.fonts.ready;
        return performance.getEntries().map((entry) => entry.toJSON());
      });
      await page.close();
    });

    function countTransferredBytes(urlPattern: RegExp) {
      return entries
        .filter((entry) => urlPattern.test(entry.name))
        .map((entry) => entry.transferSize)
        .reduce((total, byteCount) => total + byteCount);
    }

    test('transfers at most 14 KB of markup with its stylesheet', () => {
      expect(countTransferredBytes(/\/r\/|\.css$/)).toBeLessThanOrEqual(14_000);
    });

    test('transfers at most 70 KB in total', () => {
      expect(countTransferredBytes(/^http/)).toBeLessThanOrEqual(70_000);
    });
  });
});
