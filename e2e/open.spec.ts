import { writeModelWithViews } from '@/test/fixtures/library';

import { expectCurrentView, getButton, getLabel, openFile, openSample, pickFile } from './support/actions';
import { expect, test } from './support/test';
import { startTouch } from './support/touch';

const FERRY_FILE = { name: 'ferry.archimate', content: writeModelWithViews('Ferry', 3) };

test('acceptance check 1: a native file with 3 views shows its first view and is listed in Recent @wide', async ({
  page,
}) => {
  await expect(page.getByText('Open a model file to begin')).toBeVisible();

  await openFile(page, FERRY_FILE);
  await expectCurrentView(page, 'Ferry 1');
  await expect(getLabel(page, 'Zone 1')).toBeVisible();

  await getButton(page, 'Home').click();
  await expect(getButton(page, /^Ferry, Archi · 3\sviews, Today/)).toBeVisible();
});

test('a model keeps its card, its thumbnail and its last view after a restart', async ({ page }) => {
  await openFile(page, FERRY_FILE);
  await page.keyboard.press('PageDown');
  await expectCurrentView(page, 'Ferry 2');

  await page.goto('/');
  await expect(page.getByTestId('thumbnail')).toContainText('Zone 1');
  await getButton(page, /^Ferry,/).click();

  await expectCurrentView(page, 'Ferry 2');
});

test('a removed model is still gone after a restart', async ({ page }) => {
  await openSample(page);
  await getButton(page, 'Home').click();

  await getButton(page, 'Options for Harbor Books').click();
  await getButton(page, 'Remove from Recent').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByText('Open a model file to begin')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Open a model file to begin')).toBeVisible();
});

test('a malformed file names its line and adds nothing to Recent', async ({ page }) => {
  await pickFile(page, {
    name: 'broken.archimate',
    content: FERRY_FILE.content.replace('<folder', '<folder <'),
  });

  const dialog = page.getByRole('dialog', { name: 'The file could not be read (line 3)' });
  await expect(dialog).toContainText('broken.archimate');
  await getButton(page, 'Close').click();

  await expect(page.getByText('Open a model file to begin')).toBeVisible();
});

test('a file that is opened over another model leaves Home one step back', async ({ page }) => {
  await openSample(page);
  const fileChooser = page.waitForEvent('filechooser');
  await page.keyboard.press('Control+o');
  await (
    await fileChooser
  ).setFiles({ name: FERRY_FILE.name, mimeType: 'text/xml', buffer: Buffer.from(FERRY_FILE.content) });
  await expectCurrentView(page, 'Ferry 1');

  await getButton(page, 'Home').click();

  await expect(getButton(page, /^Options for/)).toHaveCount(2);
});

test("a long press opens a card's menu, which stays open when the finger lifts", async ({ page }) => {
  await openSample(page);
  await getButton(page, 'Home').click();
  const card = await getButton(page, /^Harbor Books,/).boundingBox();
  const touch = await startTouch(page, [{ x: card.x + 40, y: card.y + 40 }]);
  await expect(getButton(page, 'Remove from Recent')).toBeVisible();
  await page.waitForTimeout(500);
  await touch.end();
  await page.waitForTimeout(500);
  await expect(getButton(page, 'Remove from Recent')).toBeVisible();
});

test("a tap on the backdrop closes a card's menu", async ({ page }) => {
  await openSample(page);
  await getButton(page, 'Home').click();
  await getButton(page, 'Options for Harbor Books').click();
  await page.getByTestId('backdrop').tap({ position: { x: 200, y: 100 } });
  await expect(getButton(page, 'Remove from Recent')).toBeHidden();
});
