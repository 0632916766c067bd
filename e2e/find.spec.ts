import { getButton, getLabel, openSample, tapShape, waitForCanvas } from './support/actions';
import { expect, test } from './support/test';

const ORDER_SHAPES = ['Order placement', 'Order intake', 'Order tracking', 'Order record'];

function getField(page) {
  return page.getByRole('searchbox', { name: 'Find in view' });
}

test.beforeEach(async ({ page }) => {
  await openSample(page);
  await getButton(page, 'Find in view').click();
  await expect(getField(page)).toBeFocused();
});

test('acceptance check 9: "order" shows "1 of 4", and Next cycles through the four shapes @wide', async ({
  page,
}) => {
  await page.keyboard.type('order');

  for (const index of [0, 1, 2, 3, 0]) {
    await expect(page.getByText(`${index + 1} of 4`, { exact: true })).toBeVisible();
    await waitForCanvas(page);
    const outline = await page.getByTestId('current-match-outline').boundingBox();
    const label = await getLabel(page, ORDER_SHAPES[index]).boundingBox();
    expect(Math.abs(label.x + label.width / 2 - (outline.x + outline.width / 2))).toBeLessThan(20);
    expect(label.y - outline.y).toBeGreaterThan(0);
    expect(label.y - outline.y).toBeLessThan(outline.height);
    await getButton(page, 'Next match').click();
  }
});

test('Enter keeps the focus, and the match stays above the bar and the keyboard', async ({ page }) => {
  const keyboardTop = page.viewportSize().height - 300;
  await page.evaluate((height) => {
    Object.defineProperty(visualViewport, 'height', { value: height });
    visualViewport.dispatchEvent(new Event('resize'));
  }, keyboardTop);
  await page.keyboard.type('order');
  await page.keyboard.press('Enter');
  await expect(page.locator('#announcements')).toHaveText('2 of 4, Order intake, Business Process');
  await waitForCanvas(page);

  const bar = await page.getByRole('dialog', { name: 'Find in view' }).boundingBox();
  const outline = await page.getByTestId('current-match-outline').boundingBox();
  await expect(getField(page)).toBeFocused();
  expect(bar.y + bar.height).toBeLessThanOrEqual(keyboardTop);
  expect(outline.y).toBeGreaterThan(0);
  expect(outline.y + outline.height).toBeLessThan(bar.y);
});

test('tapping a match makes it current', async ({ page }) => {
  await page.keyboard.type('order');
  await getButton(page, 'Next match').click();
  await tapShape(page, 'Order tracking');
  await expect(page.getByText('3 of 4', { exact: true })).toBeVisible();
});

test('results follow an IME composition without ending it', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  for (const text of ['ｏ', 'ｏｒｄ', 'ｏｒｄｅｒ']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await expect(page.getByText('1 of 4', { exact: true })).toBeVisible();
  await session.send('Input.insertText', { text: '注文' });
  await expect(getField(page)).toHaveValue('注文');
});

test('Ctrl+F selects the query, so that typing replaces it @wide', async ({ page }) => {
  await page.keyboard.type('order');
  await page.keyboard.press('Control+f');
  await expect.poll(() => page.evaluate(() => getSelection().toString())).toBe('order');
  await page.keyboard.type('depot');
  await expect(getField(page)).toHaveValue('depot');
});

test.describe('in the wide layout', () => {
  test.use({ viewport: { width: 1280, height: 860 } });

  test('the field has the focus again after a dialog above it closes', async ({ page }) => {
    await page.keyboard.press('Control+k');
    await expect(page.getByRole('searchbox', { name: 'Search the model' })).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(getField(page)).toBeFocused();
  });
});
