import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import getPort from 'get-port';
import { startTestServer, type TestServer } from '../../apps/server/test/support/test-server';
import { startCorsProxy } from '../../scripts/cors-proxy';
import { EXPO_CLI_PATH, EXPO_HEADLESS_ENVIRONMENT, MOBILE_DIRECTORY } from '../../scripts/expo-cli';
import { waitUntilReachable } from '../../scripts/wait-until-reachable';

export interface AppPreview {
  /** In a viewport narrower than 800 px, the app fills the page. */
  previewUrl: string;
  server: TestServer;
  close(): Promise<void>;
}

/** Metro builds on the first request, which can take longer than Playwright waits for a page. */
async function waitForBundle(previewUrl: string) {
  await waitUntilReachable(`${previewUrl}/status`);
  const html = await (await fetch(previewUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  const response = await fetch(`${previewUrl}${bundlePath}`);
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro answered ${response.status} for ${bundlePath}: ${body}`);
}

/** Starts a test server and the browser preview on free ports. Edits to the code need a new start. */
export async function startAppPreview(): Promise<AppPreview> {
  const server = await startTestServer();
  const port = await getPort();
  const previewUrl = `http://localhost:${port}`;
  const proxy = await startCorsProxy(server.url, previewUrl);
  // A development bundle receives EXPO_PUBLIC_ values outside Metro's cache, unlike an export.
  const metro = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--localhost', `--port=${port}`], {
    cwd: path.join(MOBILE_DIRECTORY, 'dev'),
    env: {
      ...process.env,
      ...EXPO_HEADLESS_ENVIRONMENT,
      NODE_ENV: 'development',
      EXPO_PUBLIC_SERVER_URL: server.url,
      EXPO_PUBLIC_CORS_PROXY_URL: proxy.url,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const metroExit = once(metro, 'exit');
  process.once('exit', () => metro.kill());

  async function close() {
    metro.kill();
    await metroExit;
    await proxy.close();
    await server.close();
  }

  try {
    await waitForBundle(previewUrl);
  } catch (error) {
    await close();
    throw error;
  }
  return { previewUrl, server, close };
}
