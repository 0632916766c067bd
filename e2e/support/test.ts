import { expect, test as base } from '@playwright/test';

/** Starts each test on Home, and fails it on any console error or warning. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    // Keeps a development server's hot reload from restarting the app during a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    // Playwright intercepts file choosers from the first listener on, and does not await that change.
    // A listener added just before a key press can therefore miss the chooser that the key opens.
    page.on('filechooser', () => {});
    await page.goto('/');
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
