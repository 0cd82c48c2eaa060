import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (existsSync(configuredPath)) return configuredPath;
    throw new Error(`CHROMIUM_PATH is "${configuredPath}", but that file does not exist.`);
  }

  const executablePath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (executablePath !== undefined) return executablePath;
  throw new Error(
    `Chromium was not found on PATH (tried ${EXECUTABLE_NAMES.join(', ')}). ` +
      'Install it, or set CHROMIUM_PATH to its executable.',
  );
}

/** Launches headless Chromium from `CHROMIUM_PATH` or `PATH`. The caller closes it. */
export async function launchBrowser(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromiumPath(), args: ['--disable-gpu'] });
}
