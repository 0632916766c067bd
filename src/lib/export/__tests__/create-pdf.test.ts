import { expect, test } from 'vitest';

import { CancelledError } from '@/lib/batching';
import { createBlankPdf, createFakeExportServices } from '@/test/fakes/export-services';
import { createPng } from '@/test/fixtures/archive-file';

import { createPdf } from '../create-pdf';
import { loadPdfLib } from '../load-pdf-lib';

const { PDFDocument, PDFName, PDFRawStream } = loadPdfLib();

function createPage(index, svg = '') {
  return { size: { width: 200 + index, height: 300 - index }, svg, fontFaces: [] };
}

function createOptions(overrides) {
  return {
    title: 'Модель',
    pageCount: 1,
    createPage: (index) => createPage(index),
    renderPdf: createBlankPdf,
    ...overrides,
  };
}

test('merges the batches in order and crops each sheet to its page', async () => {
  const pdf = await PDFDocument.load(await createPdf(createOptions({ pageCount: 20 })));
  const expectedSizes = Array.from({ length: 20 }, (_, index) => createPage(index).size);
  expect(pdf.getPages().map((page) => page.getSize())).toEqual(expectedSizes);
});

test('keeps the top left corner of a sheet', async () => {
  const pdf = await PDFDocument.load(await createPdf(createOptions({})));
  expect(pdf.getPage(0).getMediaBox()).toEqual({ x: 0, y: 8, width: 200, height: 300 });
});

test('sets the title of the document', async () => {
  const pdf = await PDFDocument.load(await createPdf(createOptions({})));
  expect(pdf.getTitle()).toBe('Модель');
});

test('reports the completed pages after each batch', async () => {
  const counts = [];
  await createPdf(createOptions({ pageCount: 100, onProgress: (count) => counts.push(count) }));
  expect(counts).toEqual([12, 24, 36, 48, 60, 72, 84, 96, 100]);
});

test('ends a batch early when its pages are large', async () => {
  const { pdfRenderer } = createFakeExportServices();
  const svg = ' '.repeat(1_000_000);
  await createPdf(
    createOptions({
      pageCount: 60,
      createPage: (index) => createPage(index, svg),
      renderPdf: pdfRenderer.renderPdf,
    }),
  );
  expect(pdfRenderer.batches).toHaveLength(30);
});

test('renders no further batch after cancellation', async () => {
  const controller = new AbortController();
  const { pdfRenderer } = createFakeExportServices();
  pdfRenderer.onCall = async () => controller.abort();
  const options = createOptions({
    pageCount: 100,
    renderPdf: pdfRenderer.renderPdf,
    signal: controller.signal,
  });
  await expect(createPdf(options)).rejects.toThrow(CancelledError);
  expect(pdfRenderer.batches).toHaveLength(1);
});

test('drops a trailing blank sheet', async () => {
  const bytes = await createPdf(
    createOptions({ pageCount: 3, renderPdf: (pages) => createBlankPdf(pages, 2) }),
  );
  expect((await PDFDocument.load(bytes)).getPageCount()).toBe(3);
});

test('rejects a batch whose pages were split', async () => {
  const options = createOptions({ pageCount: 12, renderPdf: (pages) => createBlankPdf(pages, 4) });
  await expect(createPdf(options)).rejects.toThrow('4 sheets for 2 pages');
});

test('stores an image once when several batches show it, and keeps different images apart', async () => {
  const pngs = [createPng(4, 2), createPng(2, 4), createPng(4, 2)];
  async function renderPdf(pages) {
    const pdf = await PDFDocument.load(await createBlankPdf(pages));
    const image = await pdf.embedPng(pngs.shift());
    pdf.getPage(0).drawImage(image);
    return pdf.save();
  }
  const pdf = await PDFDocument.load(await createPdf(createOptions({ pageCount: 3, renderPdf })));

  const imageRefs = pdf
    .getPages()
    .map((page) => page.node.Resources().lookup(PDFName.of('XObject')).values()[0]);
  const storedImageRefs = pdf.context
    .enumerateIndirectObjects()
    .filter(([, object]) => object instanceof PDFRawStream && object.dict.has(PDFName.of('Width')))
    .map(([ref]) => ref);
  expect(storedImageRefs).toHaveLength(2);
  expect(imageRefs).toEqual([storedImageRefs[0], storedImageRefs[1], storedImageRefs[0]]);
});
