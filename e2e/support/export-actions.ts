import { readFile } from 'node:fs/promises';

import { getButton } from './actions';

export async function chooseExport(page, optionName) {
  await getButton(page, 'Export or print').click();
  await page.getByRole('radio', { name: optionName }).click();
}

/** Presses Export, and returns the downloaded file once the panel has closed. */
export async function downloadExport(page) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export').click();
  const download = await downloadEvent;
  await page.getByTestId('backdrop').waitFor({ state: 'detached' });
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
