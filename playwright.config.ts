import {defineConfig} from '@playwright/test';
import {findChromium} from './test/browser/support/findChromium';

// Workers read this file again and inherit the value, so each run has one folder.
process.env.BROWSER_TEST_RUN ??= String(process.pid);

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `test-results/${process.env.BROWSER_TEST_RUN}`,
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // No name resolves, so nothing can reach past this machine.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
});
