import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const SIZES = {
  'small-phone': { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
};

/** One project per size and theme, such as `phone-dark`. Each writes to `screenshots/<project>/`. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.shots.ts',
  outputDir: '../../test-results',
  timeout: 240_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2, actionTimeout: 30_000 },
  webServer: baseConfig.webServer && { ...baseConfig.webServer, cwd: '../..' },
  projects: Object.entries(SIZES).flatMap(([sizeName, viewport]) =>
    ['terracotta', 'light', 'dark'].map((theme) => ({
      name: `${sizeName}-${theme}`,
      metadata: { theme },
      use: { viewport },
    })),
  ),
});
