import { expect } from '@playwright/test';

import { getCenter } from '@/lib/geometry';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export function getCanvas(page) {
  return page.getByTestId('canvas');
}

/** `file` is a path, or `{ name, content }` with text or bytes. */
export async function pickFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Open').click();
  const payload =
    typeof file === 'string'
      ? file
      : { name: file.name, mimeType: 'application/octet-stream', buffer: Buffer.from(file.content) };
  await (await fileChooser).setFiles(payload);
}

export async function openFile(page, file) {
  await pickFile(page, file);
  await waitForCanvas(page);
}

export async function openSample(page) {
  await getButton(page, 'Try the sample model').click();
  await waitForCanvas(page);
}

/** Waits until the diagram has stopped moving and no panel is fading. */
export async function waitForCanvas(page) {
  await expect(getCanvas(page)).toBeVisible({ timeout: 60_000 });
  let previousState;
  const isUnchanged = async () => {
    const state = await page.evaluate(() =>
      JSON.stringify([
        document.querySelector('[data-testid=diagram]')?.getBoundingClientRect(),
        document.querySelectorAll('*').length,
      ]),
    );
    const wasUnchanged = state === previousState;
    previousState = state;
    return wasUnchanged;
  };
  await expect.poll(isUnchanged, { intervals: [300] }).toBe(true);
}

/** Returns the drawn text that starts with `label`, wherever its lines break. */
export function getLabel(page, label) {
  const words = label.split(' ').map((word) => word.replace(/[^\p{L}\p{N}]/gu, '\\$&'));
  return page
    .getByTestId('detail-layer')
    .locator('text', { hasText: new RegExp(`^${words.join('\\s*')}$`) })
    .first();
}

export async function getLabelCenter(page, label) {
  return getCenter(await getLabel(page, label).boundingBox());
}

export async function tapShape(page, label) {
  await waitForCanvas(page);
  const { x, y } = await getLabelCenter(page, label);
  await page.touchscreen.tap(x, y);
}

export async function expectCurrentView(page, viewName) {
  await expect(getCanvas(page)).toHaveAccessibleName(`Diagram: ${viewName}`);
}
