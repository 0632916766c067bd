import {
  expectCurrentView,
  getButton,
  getLabelCenter,
  openSample,
  tapShape,
  waitForCanvas,
} from './support/actions';
import { expect, test } from './support/test';

const getPanel = (page) => page.getByRole('dialog', { name: 'Properties' });

async function getMaxStrokeWidth(paths) {
  return Math.max(
    ...(await paths.evaluateAll((elements) =>
      elements.map((path) => Number(path.getAttribute('stroke-width') ?? 1)),
    )),
  );
}

/** The list mounts only the rows near its viewport. */
async function scrollToRow(page, row) {
  await page.getByTestId('properties-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100);
    await expect(row).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('acceptance check 6: a shape highlights its connections, and its views open with it selected @wide', async ({
  page,
}) => {
  await openSample(page);
  await tapShape(page, 'Web shop');
  const emphasizedPaths = page.getByTestId('highlight-layer').getByTestId('emphasized-line').locator('path');
  await expect(emphasizedPaths.first()).toBeAttached();
  expect(await getMaxStrokeWidth(emphasizedPaths)).toBeGreaterThan(
    await getMaxStrokeWidth(page.getByTestId('detail-layer').locator('path')),
  );

  const panel = getPanel(page);
  await expect(panel.getByRole('heading', { name: 'Web shop' })).toBeVisible();
  await scrollToRow(page, getButton(panel, /^Warehouse system, Flows to/));
  const viewRow = getButton(panel, /^Application landscape,/);
  await scrollToRow(page, viewRow);
  await viewRow.click();

  await expectCurrentView(page, 'Application landscape');
  await waitForCanvas(page);
  const outline = await page.getByTestId('selection-outline').boundingBox();
  const label = await getLabelCenter(page, 'Web shop');
  expect(Math.abs(label.x - (outline.x + outline.width / 2))).toBeLessThan(outline.width / 2);
  expect(Math.abs(label.y - (outline.y + outline.height / 2))).toBeLessThan(outline.height / 2);
  await expect(viewRow).toBeInViewport();
});

test("the panel's Back restores the scroll position", async ({ page }) => {
  await openSample(page);
  await tapShape(page, 'Pick and pack');
  const row = getButton(getPanel(page), /^Order intake, Triggered by/);
  await scrollToRow(page, row);
  await waitForCanvas(page);
  const getRowY = async () => Math.round((await row.boundingBox()).y);
  const expectedY = await getRowY();

  await row.click();
  await expect(getPanel(page).getByRole('heading', { name: 'Order intake' })).toBeVisible();
  await getButton(page, 'Previous properties').click();
  await expect.poll(getRowY).toBe(expectedY);
});
