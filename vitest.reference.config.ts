import { defineConfig } from 'vitest/config';

// Checks against real published files, which are not part of the repository.
export default defineConfig({
  test: {
    include: ['apps/server/**/*.reference.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
