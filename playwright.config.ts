import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromium';

const EXPORT_SERVER_PORT = 8190;
/** Set `PREVIEW_URL` to test a running `npm run dev` instead of the exported preview. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${EXPORT_SERVER_PORT}`,
    viewport: { width: 844, height: 390 },
    timezoneId: 'America/Los_Angeles',
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'browser', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.capture.ts' },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `sirv dev/dist --quiet --host 127.0.0.1 --port ${EXPORT_SERVER_PORT}`,
        port: EXPORT_SERVER_PORT,
      },
});
