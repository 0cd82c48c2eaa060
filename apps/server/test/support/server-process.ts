import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { RAISED_RATE_LIMITS } from './rate-limits';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export function buildServer(): void {
  execSync('npm run build', { cwd: SERVER_DIRECTORY, stdio: 'pipe' });
}

/**
 * Starts the output of `buildServer` on a free loopback port, with raised rate limits. Rejects with
 * the process's output if it exits before it listens.
 */
export async function startServerProcess(
  environment: Record<string, string>,
  nodeArguments = ['dist/main.js'],
) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...RAISED_RATE_LIMITS, ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  /** The lines of stdout and stderr. */
  const outputLines: string[] = [];

  const port = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      createInterface(stream).on('line', (line) => {
        outputLines.push(line);
        if (line.includes('server listening')) resolve(JSON.parse(line).port);
      });
    }
    void exitCode.then((code) => reject(new Error(`exit code ${code}: ${outputLines.join('\n')}`)));
  });

  /** Resolves to the exit code, which is null if the signal ended the process. */
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }

  return { url: `http://127.0.0.1:${port}`, pid: child.pid, outputLines, stop };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
