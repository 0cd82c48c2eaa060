// Usage: npm run screenshots [-- SCENARIO...]. Without names, it runs every scenario.
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { startAppPreview } from '../support/app-preview';
import { launchBrowser } from '../support/browser';
import { captureAppScenario, type AppScenario } from './app-scenario';
import { captureReplyPageScreenshots } from './reply-page';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');

const requestedNames = process.argv.slice(2);
const isRequested = (name: string) => requestedNames.length === 0 || requestedNames.includes(name);

/** Every export of every file in `app-states` is a scenario. */
async function loadAppScenarios() {
  const fileNames = await readdir(join(import.meta.dirname, 'app-states'));
  const modules = await Promise.all(fileNames.map((name) => import(`./app-states/${name}`)));
  return modules.flatMap((module) => Object.values<AppScenario>(module));
}

const browser = await launchBrowser();
const preview = await startAppPreview();
const jobs = [
  ...(await loadAppScenarios()).map((scenario) => ({
    name: scenario.name,
    run: () => captureAppScenario(browser, preview, scenario, OUTPUT_DIRECTORY),
  })),
  { name: 'reply-page', run: () => captureReplyPageScreenshots(browser, OUTPUT_DIRECTORY) },
];

for (const { name, run } of jobs.filter((job) => isRequested(job.name))) {
  try {
    await run();
    console.log(`Captured ${name}`);
  } catch (error) {
    console.error(`Scenario ${name} failed:`, error);
    process.exitCode = 1;
  }
}
await browser.close();
await preview.close();
console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
