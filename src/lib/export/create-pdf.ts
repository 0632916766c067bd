import { createCheckpoint } from '@/lib/batching';

import { createPdfBuilder } from './pdf-builder';
import type { PrintPage } from './print-page';

/** A batch is the unit of progress, and each one embeds its own subset of the fonts. */
const MAX_BATCH_PAGE_COUNT = 12;
const MIN_BATCH_COUNT = 6;
/** A batch ends once its markup has this many characters, which bounds the web view's memory. */
const MAX_BATCH_LENGTH = 2_000_000;

interface PdfOptions {
  readonly title: string;
  readonly pageCount: number;
  /** Called once per page, in order, so that only one batch of pages is in memory. */
  readonly createPage: (index: number) => PrintPage;
  readonly renderPdf: (pages: readonly PrintPage[]) => Promise<Uint8Array>;
  readonly signal?: AbortSignal;
  readonly onProgress?: (completedPageCount: number) => void;
}

/** Renders the pages in batches and merges them. Rejects with `CancelledError` if `signal` is aborted. */
export async function createPdf(options: PdfOptions): Promise<Uint8Array> {
  const { title, pageCount, createPage, renderPdf, signal, onProgress } = options;
  const checkpoint = createCheckpoint(signal);
  const builder = await createPdfBuilder(title);
  const batchPageCount = Math.min(Math.ceil(pageCount / MIN_BATCH_COUNT), MAX_BATCH_PAGE_COUNT);
  let batch: PrintPage[] = [];
  let batchLength = 0;

  for (let index = 0; index < pageCount; index++) {
    const page = createPage(index);
    batch.push(page);
    batchLength += page.svg.length;
    await checkpoint();
    if (batch.length < batchPageCount && batchLength < MAX_BATCH_LENGTH && index < pageCount - 1) continue;

    const renderedPdf = await renderPdf(batch);
    await checkpoint();
    await builder.appendPages(renderedPdf, batch);
    await checkpoint();
    onProgress?.(index + 1);
    batch = [];
    batchLength = 0;
  }
  return builder.save();
}
