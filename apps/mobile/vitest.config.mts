import { defineProject } from 'vitest/config';

// Covers the layers that do not import React Native. jest.config.mjs covers the others.
export default defineProject({
  test: {
    include: ['test/{domain,database,sync,dev}/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    // Each file has its own databases. Importing the server anew takes longer than most files' tests.
    isolate: false,
  },
});
