import type { Size } from './geometry';

/** `landscape` is the compact layout in a window too low for a bottom sheet beside the canvas. */
export type Layout = 'portrait' | 'landscape' | 'wide';

const MIN_WIDE_SIZE: Size = { width: 840, height: 500 };
const MIN_LANDSCAPE_WIDTH = 560;

export function getLayout({ width, height }: Size): Layout {
  if (width >= MIN_WIDE_SIZE.width && height >= MIN_WIDE_SIZE.height) return 'wide';
  return width > height && width >= MIN_LANDSCAPE_WIDTH ? 'landscape' : 'portrait';
}
