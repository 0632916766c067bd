import type { Rect, Size } from '../geometry';

export type Edge = 'top' | 'right' | 'bottom' | 'left';

/** A strip along one edge of the canvas that a safe area, toolbar, panel or keyboard covers. */
export interface CanvasInset {
  readonly edge: Edge;
  /** The distance from the canvas's edge in screen pixels. */
  readonly extent: number;
}

const MIN_VISIBLE_LENGTH = 48;

export function getVisibleRect(size: Size, insets: readonly CanvasInset[]): Rect {
  const getExtent = (edge: Edge): number =>
    Math.max(0, ...insets.filter((inset) => inset.edge === edge).map((inset) => inset.extent));
  const x = getExtent('left');
  const y = getExtent('top');
  return {
    x,
    y,
    width: Math.max(MIN_VISIBLE_LENGTH, size.width - x - getExtent('right')),
    height: Math.max(MIN_VISIBLE_LENGTH, size.height - y - getExtent('bottom')),
  };
}
