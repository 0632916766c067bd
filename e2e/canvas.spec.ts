import {
  expectCurrentView,
  getButton,
  getLabel,
  getLabelCenter,
  openSample,
  tapShape,
  waitForCanvas,
} from './support/actions';
import { expect, test } from './support/test';
import { startTouch } from './support/touch';

const getZoomIndicator = (page) => getButton(page, /^Zoom \d/);

/** Counts React commits through the hook that React offers to its developer tools. */
async function countCommits(page) {
  await page.addInitScript(`
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      renderers: new Map(), supportsFiber: true, inject: () => 1,
      onCommitFiberRoot: () => { window.commitCount += 1; }, onCommitFiberUnmount: () => {},
    };`);
  await page.reload();
  return () => page.evaluate('window.commitCount');
}

test('acceptance check 7: a view reference opens its view, and Back and Forward return @wide', async ({
  page,
}) => {
  await openSample(page);
  await tapShape(page, 'Capability map');
  await expectCurrentView(page, 'Capability map');
  await getButton(page, 'Back').click();
  await expectCurrentView(page, 'Order to delivery');
  await getButton(page, 'Forward').click();
  await expectCurrentView(page, 'Capability map');
});

test('a drag pans the diagram with the finger', async ({ page }) => {
  await openSample(page);
  const touch = await startTouch(page, [{ x: 200, y: 400 }]);
  await touch.moveTo([{ x: 200, y: 430 }]);
  const start = await getLabelCenter(page, 'Customer');
  await touch.moveTo([{ x: 260, y: 530 }]);
  await expect.poll(async () => Math.round((await getLabelCenter(page, 'Customer')).y - start.y)).toBe(100);
});

test('a pinch zooms about the point between the fingers', async ({ page }) => {
  await openSample(page);
  const { x, y } = await getLabelCenter(page, 'Stock lookup');
  const startWidth = (await getLabel(page, 'Stock lookup').boundingBox()).width;
  const touch = await startTouch(page, [
    { x: x - 30, y },
    { x: x + 30, y },
  ]);
  await touch.moveTo([
    { x: x - 150, y },
    { x: x + 150, y },
  ]);
  await touch.end();
  await waitForCanvas(page);

  const end = await getLabelCenter(page, 'Stock lookup');
  expect((await getLabel(page, 'Stock lookup').boundingBox()).width).toBeGreaterThan(2 * startWidth);
  expect(Math.hypot(end.x - x, end.y - y)).toBeLessThan(30);
});

test('React does not render until a gesture has ended', async ({ page }) => {
  const getCommitCount = await countCommits(page);
  await openSample(page);
  await page.waitForTimeout(2000);
  const countAtStart = await getCommitCount();
  const touch = await startTouch(page, [
    { x: 150, y: 400 },
    { x: 250, y: 400 },
  ]);
  await touch.moveTo([
    { x: 100, y: 500 },
    { x: 330, y: 500 },
  ]);
  expect(await getCommitCount()).toBe(countAtStart);
  await touch.end();
  await expect.poll(getCommitCount).toBeGreaterThan(countAtStart);
});

test('a double-tap zooms a fitted view to 100% and selects nothing', async ({ page }) => {
  await openSample(page);
  const { x, y } = await getLabelCenter(page, 'Stock lookup');
  await page.mouse.dblclick(x, y);
  await expect(getZoomIndicator(page)).toContainText('100%');
  await waitForCanvas(page);
  await expect(page.getByTestId('selection-outline')).toHaveCount(0);
});

test('the zoom indicator fits the view @wide', async ({ page }) => {
  await openSample(page);
  const fittedZoom = await getZoomIndicator(page).textContent();
  await page.keyboard.press('Control+=');
  await expect(getZoomIndicator(page)).not.toHaveText(fittedZoom);
  await getZoomIndicator(page).click();
  await expect(getZoomIndicator(page)).toHaveText(fittedZoom);
});

test('a tap on empty space clears the selection @wide', async ({ page }) => {
  await openSample(page);
  await tapShape(page, 'Customer');
  await expect(page.getByTestId('selection-outline')).toBeVisible();
  await waitForCanvas(page);
  const diagram = await page.getByTestId('diagram').boundingBox();
  await page.touchscreen.tap(diagram.x + diagram.width / 2, diagram.y + 4);
  await expect(page.getByTestId('selection-outline')).toHaveCount(0);
});

test('the mouse wheel pans, and zooms with Ctrl @wide', async ({ page }) => {
  await openSample(page);
  const start = await getLabelCenter(page, 'Stock lookup');
  const fittedZoom = await getZoomIndicator(page).textContent();
  await page.mouse.move(start.x, start.y);
  await page.mouse.wheel(0, 120);
  await expect.poll(async () => (await getLabelCenter(page, 'Stock lookup')).y).toBeLessThan(start.y - 50);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, -120);
  await expect(getZoomIndicator(page)).not.toHaveText(fittedZoom);
});

test('dragging the minimap pans the view', async ({ page }) => {
  await openSample(page);
  const start = await getLabelCenter(page, 'Stock lookup');
  const minimap = await page.getByRole('img', { name: 'Minimap' }).boundingBox();
  const touch = await startTouch(page, [
    { x: minimap.x + minimap.width / 2, y: minimap.y + minimap.height / 2 },
  ]);
  await touch.moveTo([{ x: minimap.x + minimap.width / 2, y: minimap.y + minimap.height * 0.8 }]);
  await touch.end();
  await expect.poll(async () => (await getLabelCenter(page, 'Stock lookup')).y).toBeLessThan(start.y - 100);
});

test('shortcuts work again after a text field had the focus @wide', async ({ page }) => {
  await openSample(page);
  await page.keyboard.press('Control+k');
  await expect(page.getByRole('searchbox', { name: 'Search the model' })).toBeFocused();
  await page.keyboard.press('Escape');
  await waitForCanvas(page);
  await page.keyboard.press('g');
  await expect(page.getByTestId('grid')).toBeAttached();
});
