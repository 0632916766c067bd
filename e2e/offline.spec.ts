import { writeFerryModel } from '@/test/fixtures/native-file';

import { expectCurrentView, getButton, openFile } from './support/actions';
import { chooseExport, downloadExport } from './support/export-actions';
import { readPageTexts } from './support/phone-pdf';
import { expect, test } from './support/test';

test('acceptance check 12: opening, browsing and exporting work offline and make no request', async ({
  page,
  context,
}) => {
  await expect(getButton(page, 'Open')).toBeVisible();
  // Without an inline icon, the browser itself requests /favicon.ico after each route change.
  await page.evaluate(() => document.head.insertAdjacentHTML('beforeend', '<link rel="icon" href="data:,">'));
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const requestedUrls = [];
  context.on('request', (request) => requestedUrls.push(request.url()));

  await openFile(page, { name: 'ferry.archimate', content: writeFerryModel() });
  await getButton(page, 'Model browser').click();
  await getButton(page, /^Details/).click();
  await expectCurrentView(page, 'Details');

  await chooseExport(page, 'Current view as PNG');
  expect((await downloadExport(page)).name).toBe('Details.png');
  await chooseExport(page, 'All views as PDF');
  expect(await readPageTexts((await downloadExport(page)).bytes)).toHaveLength(2);

  expect(requestedUrls.filter((url) => !/^(blob|data):/.test(url))).toEqual([]);
});
