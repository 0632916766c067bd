import { test as base } from '../support/test';

const SETTLE_DURATION_MS = 700;

/** Adds `capture(name)`, and starts the app in the project's theme. */
export const test = base.extend({
  context: async ({ context }, runTest, { project }) => {
    const settings = JSON.stringify({ theme: project.metadata.theme });
    await context.addInitScript((text) => localStorage.setItem('settings', text), settings);
    await runTest(context);
  },
  capture: async ({ page }, runTest, { project }) => {
    await runTest(async (name, settleDurationMs = SETTLE_DURATION_MS) => {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(settleDurationMs);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
    });
  },
});

/** Makes a browser function throw until the returned function is called, to provoke an error state. */
export async function breakFunction(page, expression) {
  await page.evaluate(
    `window.brokenFunction = ${expression}; ${expression} = () => { throw new Error('Provoked failure'); }; 0`,
  );
  return () => page.evaluate(`${expression} = window.brokenFunction; 0`);
}

export async function searchModel(page, query) {
  await page.keyboard.press('Control+k');
  await page.getByRole('searchbox', { name: 'Search the model' }).fill(query);
}
