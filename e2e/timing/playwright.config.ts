import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.bench.ts',
  outputDir: '../../test-results',
  timeout: 600_000,
  workers: 1,
  projects: baseConfig.projects?.slice(0, 1),
  webServer: baseConfig.webServer && { ...baseConfig.webServer, cwd: '../..' },
});
