import type { Rect } from '../geometry';
import { createLinePath } from './path';

/** Archi's default grid, to which authors align their shapes. */
const GRID_SPACING = 12;
const MIN_SPACING_PX = 16;

/** Returns the grid's spacing in diagram pixels, doubled until the lines are far enough apart at `zoom`. */
export function getGridSpacing(zoom: number): number {
  return GRID_SPACING * 2 ** Math.max(0, Math.ceil(Math.log2(MIN_SPACING_PX / (GRID_SPACING * zoom))));
}

export function createGridPath({ x, y, width, height }: Rect, zoom: number): string {
  const spacing = getGridSpacing(zoom);
  const verticals = listMultiples(spacing, x, x + width).map((lineX) =>
    createLinePath(lineX, y, lineX, y + height),
  );
  const horizontals = listMultiples(spacing, y, y + height).map((lineY) =>
    createLinePath(x, lineY, x + width, lineY),
  );
  return [...verticals, ...horizontals].join('');
}

function listMultiples(step: number, min: number, max: number): number[] {
  const first = Math.ceil(min / step);
  return Array.from({ length: Math.floor(max / step) - first + 1 }, (_, index) => (first + index) * step);
}
