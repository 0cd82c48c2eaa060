import { join } from 'node:path';
import type { Browser, Page } from 'playwright-core';
import type { SAMPLES } from '../../apps/mobile/dev/samples/samples';
import type { AppPreview } from '../support/app-preview';
import { loadSample } from '../support/preview-panel';

export interface ScenarioContext {
  page: Page;
  server: AppPreview['server'];
  /** Saves the current screen in every variant. */
  captureState(stateName: string): Promise<void>;
}

/** A walk through the app, from a fresh installation or from a sample wedding. */
export interface AppScenario {
  name: string;
  sample?: keyof typeof SAMPLES;
  run(context: ScenarioContext): Promise<void>;
}

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const ANIMATION_MS = 500;
const LAYOUT_MS = 250;

// The last variant is the one in which a scenario continues.
const VARIANTS = [
  { name: '390-full-length', viewport: { width: 390, height: 1700 }, colorScheme: 'light' },
  { name: '320-light', viewport: SMALL_PHONE, colorScheme: 'light' },
  { name: '320-dark', viewport: SMALL_PHONE, colorScheme: 'dark' },
  { name: '390-dark', viewport: PHONE, colorScheme: 'dark' },
  { name: '390-light', viewport: PHONE, colorScheme: 'light' },
] as const;

/** Writes `app/VARIANT/STATE.png` under `outputDirectory`, for each state of `scenario`. */
export async function captureAppScenario(
  browser: Browser,
  { previewUrl, server }: AppPreview,
  scenario: AppScenario,
  outputDirectory: string,
) {
  const context = await browser.newContext({ viewport: PHONE, deviceScaleFactor: 2 });
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`${scenario.name}:`, error));

  async function captureState(stateName: string) {
    await page.waitForTimeout(ANIMATION_MS);
    for (const { name, viewport, colorScheme } of VARIANTS) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_MS);
      await page.screenshot({ path: join(outputDirectory, 'app', name, `${stateName}.png`) });
    }
  }

  try {
    await page.goto(previewUrl);
    if (scenario.sample !== undefined) await loadSample(page, scenario.sample);
    await scenario.run({ page, server, captureState });
  } catch (error) {
    await page.screenshot({ path: join(outputDirectory, `failure-${scenario.name}.png`) });
    throw error;
  } finally {
    await context.close();
  }
}
