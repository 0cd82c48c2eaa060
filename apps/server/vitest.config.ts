import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    testTimeout: 30_000,
    hookTimeout: 60_000,
    // Each file has its own app and database. Importing the server anew takes longer than its tests.
    isolate: false,
  },
});
