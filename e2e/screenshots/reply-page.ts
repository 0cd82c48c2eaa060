import { join } from 'node:path';
import type { Browser, BrowserContextOptions } from 'playwright-core';
import { openState, REPLY_PAGE_STATES, startReplyPageServer } from '../reply-page/states';

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, hasTouch: true };
const SMALL_PHONE = { ...PHONE, viewport: { width: 320, height: 568 } };

const OPTIONS_BY_VARIANT: Record<string, BrowserContextOptions> = {
  '390-light': PHONE,
  '390-dark': { ...PHONE, colorScheme: 'dark' },
  '320-light': SMALL_PHONE,
  '320-dark': { ...SMALL_PHONE, colorScheme: 'dark' },
  '320-german': { ...SMALL_PHONE, locale: 'de-DE' },
  desktop: { viewport: { width: 1280, height: 800 } },
};

/** Writes `reply-page/VARIANT/STATE.png` under `outputDirectory`, for every variant and state. */
export async function captureReplyPageScreenshots(browser: Browser, outputDirectory: string) {
  const server = await startReplyPageServer();
  try {
    for (const [variant, options] of Object.entries(OPTIONS_BY_VARIANT)) {
      const page = await browser.newPage({ locale: 'en-GB', reducedMotion: 'reduce', ...options });
      for (const state of REPLY_PAGE_STATES) {
        await openState(page, server, state);
        await page.mouse.move(0, 0);
        const path = join(outputDirectory, 'reply-page', variant, `${state.name}.png`);
        await page.screenshot({ path, fullPage: true });
      }
      await page.close();
    }
  } finally {
    await server.close();
  }
}
