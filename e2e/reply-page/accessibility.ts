import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { RunOptions } from 'axe-core';
import type { Page } from 'playwright-core';

const AXE_SOURCE = readFileSync(
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  'utf8',
);

const WCAG_22_AA_OPTIONS: RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
};

/** Call it once after a navigation: loading axe takes longer than running it. */
export async function injectAxe(page: Page) {
  await page.evaluate(AXE_SOURCE);
}

export function findWcagViolations(page: Page) {
  return page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    WCAG_22_AA_OPTIONS,
  );
}
