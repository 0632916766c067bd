import { imageDimensionsFromData } from 'image-dimensions';

import { buildScene } from '@/lib/diagram/build-scene';
import { createExportJob } from '@/lib/export/export-job';
import { readModel } from '@/lib/formats/read-model';
import { createTranslator } from '@/locales/translator';
import { createArchive, createPng } from '@/test/fixtures/archive-file';
import {
  encodeText,
  writeNativeModel,
  writeNativeNode,
  writeNativeView,
  writeTag,
  writeTextTag,
  writeViewsFolder,
} from '@/test/fixtures/native-file';

import { getButton, openFile } from './support/actions';
import { chooseExport, downloadExport } from './support/export-actions';
import { createPhonePdf, readPageTexts } from './support/phone-pdf';
import { expect, test } from './support/test';

const MARKUP_TEXT = '</text><script>a & b';

function writeNote(id, text, size) {
  return writeNativeNode('Note', { id, x: 0, y: 0, ...size }, writeTextTag('content', text));
}

function writeViews(...children) {
  return writeNativeModel({ name: 'Ferry' }, writeViewsFolder(...children));
}

const THREE_VIEWS = writeViews(
  writeNativeView(
    { id: 'wide', name: 'View 10' },
    writeNote('a', `Посадка на паром ${MARKUP_TEXT}`, { width: 900 }),
  ),
  writeNativeView({ id: 'empty', name: 'View 9' }),
  writeTag(
    'folder',
    { id: 'harbor', name: 'Harbor' },
    writeNativeView(
      { id: 'tall', name: 'Quay' },
      writeNote('b', 'Ticket check\n乗船手続き', { height: 900 }),
    ),
  ),
);

async function createJob(kind, modelText) {
  const { model } = await readModel(encodeText(modelText), { language: 'en' });
  const [view] = model.views.values();
  const source = { model, modelName: model.name, view, scene: buildScene(model, view) };
  return createExportJob(kind, 1, source, createTranslator('en'));
}

function readPixel(page, pngBytes, x, y) {
  return page.evaluate(
    async (pixel) => {
      const bitmap = await createImageBitmap(new Blob([Uint8Array.from(pixel.bytes)]));
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(bitmap, -pixel.x, -pixel.y);
      return [...context.getImageData(0, 0, 1, 1).data];
    },
    { bytes: [...pngBytes], x, y },
  );
}

test('acceptance check 10: all views of a 3-view model give a 3-page PDF with selectable text @wide', async ({
  page,
}) => {
  await openFile(page, { name: 'ferry.archimate', content: THREE_VIEWS });
  await chooseExport(page, 'All views as PDF');
  const { name, bytes } = await downloadExport(page);

  expect(name).toBe('Ferry.pdf');
  expect(await readPageTexts(bytes)).toEqual([
    expect.stringMatching(/Quay.*Harbor.*Ticket check/),
    expect.stringMatching(/View 9.*This view is empty/),
    expect.stringContaining(`Посадка на паром ${MARKUP_TEXT}`),
  ]);
});

test('acceptance check 11: the rating prompt shows after the first print only', async ({ page }) => {
  const events = [];
  page.on(
    'console',
    (message) => /^(Rating prompt|Print dialog)/.test(message.text()) && events.push(message.text()),
  );
  await page.addInitScript(
    () =>
      (window.print = () =>
        console.info(`Print dialog: ${document.querySelector('svg').textContent.trim()}`)),
  );
  await openFile(page, { name: 'ferry.archimate', content: THREE_VIEWS });

  await chooseExport(page, 'Print');
  await getButton(page, 'Print').click();
  const expectedEvents = [`Print dialog: Посадка на паром ${MARKUP_TEXT}`, 'Rating prompt requested.'];
  await expect.poll(() => events).toEqual(expectedEvents);

  await chooseExport(page, 'Current view as PDF');
  await downloadExport(page);
  expect(events).toEqual(expectedEvents);
});

test('a PNG has the announced size, a white background and the images of the view', async ({ page }) => {
  const imageNode = writeNativeNode('DiagramModelImage', {
    id: 'a',
    width: 100,
    height: 60,
    imagePath: 'images/a.png',
  });
  const content = createArchive({
    'model.xml': writeViews(writeNativeView({ id: 'view', name: 'Logo: v2' }, imageNode)),
    'images/a.png': createPng(8, 8),
  });
  await openFile(page, { name: 'logo.archimate', content });
  await chooseExport(page, '3×');
  await expect(page.getByText('420 × 300 px')).toBeVisible();
  const { name, bytes } = await downloadExport(page);

  expect(name).toBe('Logo v2.png');
  expect(imageDimensionsFromData(bytes)).toEqual({ type: 'png', width: 420, height: 300 });
  expect(await readPixel(page, bytes, 0, 0)).toEqual([255, 255, 255, 255]);
  expect(await readPixel(page, bytes, 210, 150)).toEqual([0, 0, 0, 255]);
});

test.describe('the HTML for expo-print, printed by Chromium', () => {
  test('acceptance check 10: has one page per view, with Cyrillic and Japanese text', async ({ context }) => {
    const { bytes, sheetCounts } = await createPhonePdf(context, await createJob('allViews', THREE_VIEWS));
    expect(sheetCounts).toEqual([1, 1, 1]);
    expect(await readPageTexts(bytes)).toEqual([
      'Quay Harbor 1 of 3 Ticket check 乗船手続き',
      'View 9 2 of 3 This view is empty',
      `View 10 3 of 3 Посадка на паром ${MARKUP_TEXT}`,
    ]);
    expect(Buffer.from(bytes).includes('+Arimo-Regular')).toBe(true);
  });

  test('has no extra sheet in batches of mixed orientation', async ({ context }) => {
    const views = Array.from({ length: 18 }, (_, index) =>
      writeNativeView(
        { id: `view-${index}`, name: `${index}` },
        writeNote(`note-${index}`, 'Note', { height: index % 4 ? 5000 : 50 }),
      ),
    );
    const { sheetCounts } = await createPhonePdf(context, await createJob('allViews', writeViews(...views)));
    expect(sheetCounts).toEqual([3, 3, 3, 3, 3, 3]);
  });

  for (const [width, height] of [
    [61, 31],
    [60_000, 40],
    [200, 60_000],
    [30_001, 29_999],
  ]) {
    test(`fits a view of ${width} × ${height} on one sheet`, async ({ context }) => {
      const modelText = writeViews(
        writeNativeView({ id: 'view' }, writeNote('note', 'Note', { width, height })),
      );
      const { bytes, sheetCounts } = await createPhonePdf(context, await createJob('pdf', modelText));
      expect(sheetCounts).toEqual([1]);
      expect(await readPageTexts(bytes)).toEqual(['Note']);
    });
  }
});
