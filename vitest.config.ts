import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The tests in integration/ run the phone's own code.
  resolve: { alias: { '@': path.join(import.meta.dirname, 'mobile') } },
  test: {
    include: ['{domain,server,dev,integration,soak}/**/*.test.ts'],
    globalSetup: 'server/testing/check-database.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
