import { tsImport } from 'tsx/esm/api';

/** Starts one real server for the run. Each test has its own event, so tests share no data. */
export default async function startServer() {
  const { startTestServer } = await tsImport(
    '../../../../server/test/support/test-server.ts',
    import.meta.url,
  );
  globalThis.testServer = await startTestServer();
  process.env.TEST_SERVER_URL = globalThis.testServer.url;
  process.env.TEST_DATABASE_URL = globalThis.testServer.databaseUrl;
  process.env.TZ = 'UTC';
}
