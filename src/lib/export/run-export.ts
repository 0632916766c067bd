import type { ExportServices } from '@/services/export';
import type { FileStore } from '@/services/storage';

import { createPdf } from './create-pdf';
import { removeOldExports, saveExport } from './export-files';
import type { ExportJob, PngJob } from './export-job';

export type ExportStatus =
  | { readonly phase: 'rendering'; readonly completedPageCount: number }
  /** The share sheet or print dialog is open. */
  | { readonly phase: 'delivering' }
  | { readonly phase: 'succeeded' | 'cancelled' | 'failed' }
  | { readonly phase: 'sharingUnavailable'; readonly path: string };

interface ExportContext extends Pick<ExportServices, 'pdfRenderer' | 'fileSharer' | 'printer'> {
  readonly cacheStore: FileStore;
  readonly capturePng: (job: PngJob) => Promise<Uint8Array>;
  readonly signal: AbortSignal;
  readonly onStatus: (status: ExportStatus) => void;
}

function renderJob(
  job: ExportJob,
  { pdfRenderer, capturePng, signal, onStatus }: ExportContext,
): Promise<Uint8Array> {
  if (job.format === 'png') return capturePng(job);
  return createPdf({
    title: job.title,
    pageCount: job.viewNames.length,
    createPage: job.createPage,
    renderPdf: (pages) => pdfRenderer.renderPdf(pages),
    signal,
    onProgress: (completedPageCount) => onStatus({ phase: 'rendering', completedPageCount }),
  });
}

async function createFile(job: ExportJob, context: ExportContext): Promise<string> {
  context.onStatus({ phase: 'rendering', completedPageCount: 0 });
  // Lets the progress panel appear before the JavaScript thread is busy.
  await new Promise((resolve) => setTimeout(resolve, 0));
  await removeOldExports(context.cacheStore);
  const bytes = await renderJob(job, context);
  return saveExport(context.cacheStore, job.fileName, bytes, context.signal);
}

async function deliverFile(job: ExportJob, path: string, context: ExportContext): Promise<ExportStatus> {
  context.onStatus({ phase: 'delivering' });
  if (job.kind === 'print' && job.format === 'pdf') {
    const result = await context.printer.printPdf(path, job.createPage(0));
    return { phase: result === 'printed' ? 'succeeded' : 'cancelled' };
  }
  return context.fileSharer.shareFile(path, job.format).then(
    () => ({ phase: 'succeeded' }),
    () => ({ phase: 'sharingUnavailable', path }),
  );
}

/**
 * Creates the file of `job` and hands it to the share sheet or the print dialog. Resolves to the final status.
 * `keptPath` is the file of an earlier attempt, which is reused unless the system has emptied the cache.
 */
export async function runExport(
  job: ExportJob,
  context: ExportContext,
  keptPath?: string,
): Promise<ExportStatus> {
  try {
    const isKept = keptPath !== undefined && (await context.cacheStore.exists(keptPath));
    return await deliverFile(job, isKept ? keptPath : await createFile(job, context), context);
  } catch {
    return { phase: context.signal.aborted ? 'cancelled' : 'failed' };
  }
}
