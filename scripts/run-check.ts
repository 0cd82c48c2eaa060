import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `check` with a temporary directory. If it throws, prints the message and exits with 1. */
export function runCheck(check: (temporaryDirectory: string) => void): void {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'rsvp-check-'));
  try {
    check(temporaryDirectory);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
