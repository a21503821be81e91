import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 8090;

export default defineConfig({
  workers: 1,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
  webServer: {
    command: `tsx dev/scripts/serveTestBuild.ts ${PORT}`,
    port: PORT,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', timeout: 600_000 },
    { name: 'benchmarks', testDir: 'tests/benchmarks', timeout: 1_800_000 },
  ],
});
