import type { Browser, Page } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { TestServer } from '../../apps/server/test/support/test-server';
import { launchBrowser } from '../support/browser';
import { findWcagViolations, injectAxe } from './accessibility';
import { openState, REPLY_PAGE_STATES, startReplyPageServer } from './states';

const SMALL_PHONE = { width: 320, height: 568 };
/** The CSS pixels of a 390 x 844 phone at 200% zoom. */
const ZOOMED_PHONE = { width: 195, height: 422 };

let browser: Browser;
let server: TestServer;
let page: Page;
const requestedOrigins = new Set<string>();
const policyViolations = new Set<string>();

beforeAll(async () => {
  [browser, server] = await Promise.all([launchBrowser(), startReplyPageServer()]);
  const context = await browser.newContext({ locale: 'en-GB', reducedMotion: 'reduce' });
  page = await context.newPage();
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  page.on('console', (message) => {
    if (/Content.Security.Policy/.test(message.text())) policyViolations.add(message.text());
  });
});
afterAll(() => Promise.all([browser.close(), server.close()]));

function getHorizontalOverflow() {
  return page.locator('html').evaluate((root) => root.scrollWidth - root.clientWidth);
}

test('the WCAG check reports a violation', async () => {
  await page.goto(`${server.url}/r/invalid`);
  await page.locator('html').evaluate((root) => root.removeAttribute('lang'));
  await injectAxe(page);

  expect(await findWcagViolations(page)).toMatchObject([{ id: 'html-has-lang' }]);
});

describe.each(REPLY_PAGE_STATES)('$name', (state) => {
  beforeAll(async () => {
    requestedOrigins.clear();
    policyViolations.clear();
    await page.setViewportSize(SMALL_PHONE);
    await openState(page, server, state);
    await injectAxe(page);
  });

  test('shows its text', async () => {
    expect(await page.locator('main').innerText()).toContain(state.expectedText);
  });

  test('sets no cookie', async () => {
    expect(await page.context().cookies()).toEqual([]);
  });

  test('requests no other origin', () => {
    expect([...requestedOrigins]).toEqual([server.url]);
  });

  test('satisfies its Content Security Policy', () => {
    expect([...policyViolations]).toEqual([]);
  });

  test.each(['light', 'dark'] as const)('meets WCAG 2.2 AA in %s mode', async (colorScheme) => {
    await page.emulateMedia({ colorScheme });

    expect(await findWcagViolations(page)).toEqual([]);
  });

  test.each([SMALL_PHONE, ZOOMED_PHONE])('fits a width of $width px', async (viewport) => {
    await page.setViewportSize(viewport);

    expect(await getHorizontalOverflow()).toBe(0);
  });
});
