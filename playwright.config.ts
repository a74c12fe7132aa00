import {defineConfig} from '@playwright/test';
import {PHONE_SCREEN, launchOptions} from './e2e/support/chromium';

const firstPort = Number(process.env.PREVIEW_PORT ?? 4183);
const [built, dev] = ['preview', 'dev'].map((mode, index) => ({
  command: `vite ${mode} --port ${firstPort + index} --strictPort --bypass-lock`,
  url: `http://127.0.0.1:${firstPort + index}`,
}));

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {...PHONE_SCREEN, launchOptions: launchOptions(), actionTimeout: 30_000},
  projects: [
    {name: 'built', use: {baseURL: built.url}},
    // Development mode throws on faults that a production build hides.
    {
      name: 'dev',
      grep: /a whole game|a past game|check 10/,
      use: {baseURL: dev.url},
    },
  ],
  webServer: [built, dev],
});
