import {defineConfig} from '@playwright/test';
import {PHONE_SCREEN, launchOptions} from './e2e/support/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4183);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 90_000,
  use: {
    ...PHONE_SCREEN,
    launchOptions: launchOptions(),
    baseURL: `http://127.0.0.1:${port}`,
    actionTimeout: 10_000,
  },
  webServer: {
    command: `vite preview --port ${port} --strictPort --bypass-lock`,
    url: `http://127.0.0.1:${port}`,
  },
});
