import type * as PdfLib from '@cantoo/pdf-lib';

/** Evaluates the library on first use instead of at launch. Unlike `import()`, this keeps it in the main bundle. */
export function loadPdfLib(): typeof PdfLib {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@cantoo/pdf-lib');
}
