import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import concurrently, { type Command } from 'concurrently';
import getPort from 'get-port';
import { startCorsProxy } from './cors-proxy';
import { ensureDatabaseExists, getDevelopmentDatabaseUrl } from './development-database';
import { EXPO_OFFLINE_ENVIRONMENT } from './expo-cli';
import { waitUntilReachable } from './wait-until-reachable';

/** What differs between the browser preview and a development build on a phone. */
interface Target {
  listenHost: string;
  serverUrl: string;
  appUrl: string;
  expoArguments: string;
  expoEnvironment: Record<string, string>;
}

async function requireFreePort(variableName: string, value: string): Promise<number> {
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName} must be an integer between 1 and 65535, received "${value}".`);
  }
  if ((await getPort({ port })) !== port) {
    throw new Error(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to a free port.`,
    );
  }
  return port;
}

async function prepareBrowserTarget(serverPort: number, appPort: number): Promise<Target> {
  const serverUrl = `http://localhost:${serverPort}`;
  const appUrl = `http://localhost:${appPort}`;
  const proxy = await startCorsProxy(serverUrl, appUrl);
  return {
    listenHost: 'localhost',
    serverUrl,
    appUrl,
    expoArguments: 'apps/mobile/dev --localhost',
    expoEnvironment: { EXPO_PUBLIC_CORS_PROXY_URL: proxy.url, EXPO_UNSTABLE_HEADLESS: '1' },
  };
}

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (lanInterface === undefined) {
    throw new Error(
      'This computer has no LAN address. Join the phone’s network, or set LAN_ADDRESS.',
    );
  }
  return lanInterface.address;
}

function prepareDeviceTarget(serverPort: number, appPort: number): Target {
  const address = process.env.LAN_ADDRESS || getLanAddress();
  return {
    listenHost: '0.0.0.0',
    serverUrl: `http://${address}:${serverPort}`,
    appUrl: `http://${address}:${appPort}`,
    expoArguments: 'apps/mobile/dev/device --dev-client',
    expoEnvironment: { REACT_NATIVE_PACKAGER_HOSTNAME: address },
  };
}

/** Resolves with the exit code when Ctrl-C, or the exit of either process, has stopped both. */
async function runProcesses(): Promise<number> {
  const { values } = parseArgs({ options: { device: { type: 'boolean' } } });
  if (existsSync('.env')) process.loadEnvFile('.env');
  const databaseUrl = getDevelopmentDatabaseUrl();
  const serverPort = await requireFreePort('PORT', process.env.PORT || '3000');
  const appPort = await requireFreePort('METRO_PORT', process.env.METRO_PORT || '8081');
  await ensureDatabaseExists(databaseUrl);
  const prepareTarget = values.device ? prepareDeviceTarget : prepareBrowserTarget;
  const target = await prepareTarget(serverPort, appPort);

  const { commands, result } = concurrently(
    [
      {
        command: 'npm run --silent dev --workspace apps/server',
        env: { DATABASE_URL: databaseUrl, PORT: serverPort, HOST: target.listenHost },
        raw: false,
      },
      {
        command: `expo start ${target.expoArguments} --port ${appPort}`,
        env: {
          ...EXPO_OFFLINE_ENVIRONMENT,
          ...target.expoEnvironment,
          EXPO_PUBLIC_SERVER_URL: target.serverUrl,
        },
      },
    ],
    // Raw mode gives Expo the terminal, which it needs to show its QR code.
    { raw: true, killOthersOn: ['success', 'failure'] },
  );
  const exitCode = result.then(
    () => 0,
    () => 1,
  );
  try {
    await Promise.race([printAddressesWhenReady(target), rejectOnStartFailure(commands), exitCode]);
  } catch (error) {
    for (const command of commands) command.kill();
    await exitCode;
    throw error;
  }
  return exitCode;
}

/** `tsx watch` keeps running after the server exits, so only the output shows a failed start. */
function rejectOnStartFailure(commands: Command[]): Promise<never> {
  return new Promise((_resolve, reject) => {
    for (const { stderr } of commands) {
      stderr.subscribe((output) => {
        if (output.includes('The server could not start')) {
          reject(new Error('Stopped, because the server could not start.'));
        }
      });
    }
  });
}

async function printAddressesWhenReady({ appUrl, serverUrl }: Target): Promise<void> {
  await waitUntilReachable(`${serverUrl}/health`);
  await waitUntilReachable(`${appUrl}/status`);
  console.log(`\n  App     ${appUrl}\n  Server  ${serverUrl}\n\n  Ctrl-C stops both.\n`);
}

try {
  process.exit(await runProcesses());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
