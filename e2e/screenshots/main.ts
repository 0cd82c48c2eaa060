// Usage: npm run screenshots [-- SCENARIO...]. Without names, it runs every scenario.
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { startAppPreview } from '../support/app-preview';
import { launchBrowser } from '../support/browser';
import { captureAppScenario } from './app-scenario';
import { IMPORT } from './app-states/import';
import { CLOSING, EXPIRY } from './app-states/lifecycle';
import { EMPTY_STATES, ERRORS, ONBOARDING } from './app-states/onboarding';
import { EXTREMES, LARGE_WEDDING, TRACKING } from './app-states/tracking';
import { UNLOCK } from './app-states/unlock';
import { captureReplyPageScreenshots } from './reply-page';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');
const APP_SCENARIOS = [
  ONBOARDING,
  EMPTY_STATES,
  IMPORT,
  TRACKING,
  EXTREMES,
  LARGE_WEDDING,
  UNLOCK,
  CLOSING,
  EXPIRY,
  ERRORS,
];

const requestedNames = process.argv.slice(2);
const isRequested = (name: string) => requestedNames.length === 0 || requestedNames.includes(name);

const browser = await launchBrowser();
const preview = await startAppPreview();
const jobs = [
  ...APP_SCENARIOS.map((scenario) => ({
    name: scenario.name,
    run: () => captureAppScenario(browser, preview, scenario, OUTPUT_DIRECTORY),
  })),
  { name: 'reply-page', run: () => captureReplyPageScreenshots(browser, OUTPUT_DIRECTORY) },
];

// The workers share one iterator, so each job runs once.
const jobQueue = jobs.filter((job) => isRequested(job.name)).values();

async function runWorker() {
  for (const { name, run } of jobQueue) {
    try {
      await run();
      console.log(`Captured ${name}`);
    } catch (error) {
      console.error(`Scenario ${name} failed:`, error);
      process.exitCode = 1;
    }
  }
}

await Promise.all(Array.from({ length: Math.min(3, availableParallelism()) }, runWorker));
await browser.close();
await preview.close();
console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
