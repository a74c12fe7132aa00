import {defineConfig} from '@playwright/test';

// Playwright is only the runner here: no browser starts.
export default defineConfig({
  outputDir: '../../test-results/phone',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 300_000,
  projects: [
    {name: 'android', grepInvert: /@ios/},
    {name: 'ios', grepInvert: /@android/},
  ],
});
