import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? 4173;
const baseURL = `http://localhost:${PREVIEW_PORT}`;

const SCREENSHOT_DEVICES = [
  { name: '320x568', width: 320, height: 568, insets: { top: 20, bottom: 0 }, textScale: 1 },
  { name: '390x844', width: 390, height: 844, insets: { top: 47, bottom: 34 }, textScale: 1 },
  { name: '430x932', width: 430, height: 932, insets: { top: 59, bottom: 34 }, textScale: 1 },
  { name: 'large-text', width: 320, height: 568, insets: { top: 20, bottom: 0 }, textScale: 2 },
];

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `expo serve dev/dist --port ${PREVIEW_PORT}`,
    env: { EXPO_NO_TELEMETRY: '1' },
    url: baseURL,
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    ...SCREENSHOT_DEVICES.map(({ name, width, height, insets, textScale }) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screens',
      use: { viewport: { width, height }, deviceScaleFactor: 2, insets, textScale },
    })),
  ],
});
