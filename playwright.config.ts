import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PORT = 8082;

/** `BASE_URL` points the tests at a running `npm run dev`, in place of the exported build. */
const BASE_URL = process.env.BASE_URL;

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  try {
    return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
}

export default defineConfig({
  testDir: './e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL ?? `http://localhost:${PORT}`,
    locale: 'en-US',
    hasTouch: true,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 }, isMobile: true } },
    // A test whose title has the tag @wide runs at both sizes.
    { name: 'wide', use: { viewport: { width: 1280, height: 860 } }, grep: /@wide/ },
  ],
  webServer: BASE_URL ? undefined : { command: `sirv dev/dist --single --quiet --port ${PORT}`, port: PORT },
});
