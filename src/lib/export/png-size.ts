import type { Size } from '@/lib/geometry';

export const PNG_SCALES = [1, 2, 3] as const;

export type PngScale = (typeof PNG_SCALES)[number];

const MAX_PNG_SIDE = 16_384;
/** 96 MB at 4 bytes per pixel. Android refuses to draw a bitmap of more than 100 MB. */
const MAX_PNG_PIXELS = 24_000_000;

/** `width` and `height` are whole pixels. */
export interface PngSize extends Size {
  /** The requested scale, or the largest one within the limits. */
  readonly scale: number;
}

export function getPngSize({ width, height }: Size, requestedScale: PngScale): PngSize {
  const scale = Math.min(
    requestedScale,
    MAX_PNG_SIDE / Math.max(width, height),
    Math.sqrt(MAX_PNG_PIXELS / (width * height)),
  );
  return {
    width: Math.max(Math.floor(width * scale), 1),
    height: Math.max(Math.floor(height * scale), 1),
    scale,
  };
}
