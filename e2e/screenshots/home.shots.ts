import { mkdirSync, truncateSync, writeFileSync } from 'node:fs';

import { getButton, openFile, openSample, pickFile } from '../support/actions';
import { breakFunction, test } from './capture';
import { IRREGULAR_FILE, NO_VIEWS_FILE } from './models';

test('Home', async ({ page, capture }) => {
  await getButton(page, 'Open').waitFor();
  await capture('home-empty');
  await openSample(page);
  await page.goto('/');
  await pickFile(page, NO_VIEWS_FILE);
  await page.waitForURL('/workspace');
  await page.goto('/');
  await openFile(page, IRREGULAR_FILE);
  await getButton(page, 'Home').click();
  await capture('home-cards');
  await getButton(page, 'Options for Harbor Books').click();
  await capture('home-card-menu');
  await getButton(page, 'Remove from Recent').click();
  await capture('home-removal');
});

test('errors while opening', async ({ page, capture }, testInfo) => {
  async function captureError(name, file) {
    await pickFile(page, file);
    await getButton(page, 'Close').waitFor();
    await capture(name);
    await getButton(page, 'Close').click();
  }
  mkdirSync(testInfo.outputDir, { recursive: true });
  const oversizedPath = testInfo.outputPath('everything.archimate');
  writeFileSync(oversizedPath, '');
  truncateSync(oversizedPath, 120 * 1024 ** 2);

  await captureError('open-unsupported', { name: 'minutes.xml', content: '<minutes/>' });
  await captureError('open-malformed', { ...NO_VIEWS_FILE, content: NO_VIEWS_FILE.content.slice(0, 700) });
  await captureError('open-too-large', oversizedPath);
  const restoreWrites = await breakFunction(page, 'IDBObjectStore.prototype.put');
  await captureError('open-write-failure', NO_VIEWS_FILE);
  await restoreWrites();
  await breakFunction(page, 'Blob.prototype.arrayBuffer');
  await captureError('open-read-failure', NO_VIEWS_FILE);
});

test('a missing copy', async ({ page, capture }) => {
  await openSample(page);
  await page.evaluate(async () => {
    for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name);
  });
  await page.goto('/');
  await getButton(page, /^Harbor Books,/).click();
  await capture('open-missing-copy');
});

test('Settings', async ({ page, capture }) => {
  await getButton(page, 'Settings').click();
  await capture('settings');
  for (const [name, rowName] of [
    ['language', /^Language/],
    ['shortcuts', /^Keyboard shortcuts/],
    ['licenses', /^Open-source licenses/],
  ]) {
    await getButton(page, rowName).click();
    await capture(`settings-${name}`);
    await getButton(page, 'Back').click();
  }
});
