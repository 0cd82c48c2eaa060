import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'e2e',
    testTimeout: 60_000,
    hookTimeout: 180_000,
    globalSetup: 'faults/support/global-setup.ts',
  },
});
