import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
const { resolve: resolveModule } = createRequire(import.meta.url);
export const EXPO_CLI_PATH = resolveModule('expo/bin/cli');

/** Keeps Expo CLI from using the internet. */
export const EXPO_OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Also turns off prompts, file watching and the debugger window. */
export const EXPO_HEADLESS_ENVIRONMENT = {
  ...EXPO_OFFLINE_ENVIRONMENT,
  EXPO_UNSTABLE_HEADLESS: '1',
  CI: '1',
};

/** Runs a Node script in `projectDirectory` and returns its standard output. Throws if it fails. */
function runScript(projectDirectory: string, nodeArguments: string[]): string {
  // Metro's cache, in the temporary directory, keeps inlined EXPO_PUBLIC_ values. A separate one
  // keeps the address below out of a real build on the same computer.
  const temporaryDirectory = path.join(tmpdir(), 'rsvp-check-cache');
  mkdirSync(temporaryDirectory, { recursive: true });
  return execFileSync(process.execPath, nodeArguments, {
    cwd: projectDirectory,
    env: {
      ...process.env,
      ...EXPO_HEADLESS_ENVIRONMENT,
      TMPDIR: temporaryDirectory,
      TEMP: temporaryDirectory,
      // The app config requires an HTTPS address. Nothing connects to it.
      EXPO_PUBLIC_SERVER_URL: 'https://rsvp.invalid',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function runExpo(projectDirectory: string, commandArguments: string[]): void {
  runScript(projectDirectory, [EXPO_CLI_PATH, ...commandArguments]);
}

/** Runs the command with which the Podfile and the Gradle settings find native modules. */
export function runAutolinking(projectDirectory: string, commandArguments: string[]): string {
  return runScript(projectDirectory, [resolveModule('expo/bin/autolinking'), ...commandArguments]);
}
