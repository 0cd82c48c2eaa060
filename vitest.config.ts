import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Chromium, Metro and PostgreSQL need the other cores: the server's timeouts are 1 s.
    maxWorkers: 2,
    projects: ['packages/contract', 'apps/server', 'apps/mobile', 'e2e'],
  },
});
