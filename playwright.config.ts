import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = ['chromium', 'chromium-browser'].flatMap((name) =>
    folders.map((folder) => path.join(folder, name)),
  );

  const chromium = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!chromium) throw new Error('Put Chromium on the PATH, or name it in CHROMIUM_PATH.');
  return chromium;
}

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  // A journey that passes only on its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  workers: '75%',
  use: {
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.shots.ts' },
  ],
});
