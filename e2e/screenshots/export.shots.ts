import { getButton, openFile, openSample, pickFile, waitForCanvas } from '../support/actions';
import { chooseExport } from '../support/export-actions';
import { breakFunction, searchModel, test } from './capture';
import { createLargeFile, IRREGULAR_FILE } from './models';

test('export choices and errors', async ({ page, capture }) => {
  await openSample(page);
  await getButton(page, 'Export or print').click();
  await capture('export-choices');
  await page.getByRole('radio', { name: 'Current view as PDF' }).click();
  const restoreWrites = await breakFunction(page, 'IDBObjectStore.prototype.put');
  await getButton(page, 'Export').click();
  await page.getByRole('heading', { name: 'The export failed' }).waitFor();
  await capture('export-failed');
  await restoreWrites();
  await breakFunction(page, 'URL.createObjectURL');
  await getButton(page, 'Retry').click();
  await page.getByRole('heading', { name: 'Sharing is unavailable' }).waitFor();
  await capture('export-sharing-unavailable');
});

test('a reduced scale', async ({ page, capture }) => {
  await openFile(page, IRREGULAR_FILE);
  await page.keyboard.press('PageDown');
  await page.keyboard.press('PageDown');
  await getButton(page, 'Export or print').click();
  await capture('export-scale-reduced');
});

test('a large model', async ({ page, capture }) => {
  await pickFile(page, createLargeFile());
  await page.getByRole('progressbar').waitFor();
  await capture('open-progress', 250);
  await waitForCanvas(page);
  await capture('workspace-large-model');
  await searchModel(page, 'server');
  await capture('palette-limit', 3000);
  await page.keyboard.press('Escape');
  await chooseExport(page, 'All views as PDF');
  await getButton(page, 'Export').click();
  await capture('export-progress', 2000);
  await getButton(page, 'Cancel').click();
  await capture('export-cancelled');
});

test('an unexpected error', async ({ page, capture }) => {
  await openSample(page);
  // React and the router log the error that this provokes.
  await page.evaluate('console.error = () => {}; 0');
  await breakFunction(page, 'Math.log2');
  await page.keyboard.press('PageDown');
  await getButton(page, 'Back to Home').waitFor();
  await capture('workspace-error');
});
