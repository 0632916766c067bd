import type { Rect, Size } from '@/lib/geometry';
import type { TextAlignment, TextPosition } from '@/lib/model/diagram-content';

export interface FigurePart {
  readonly data: string;
  /** `node` is the node's fill, `dark` a darker flat shade of it, and `line` the line color. Default `node`. */
  readonly fill?: 'node' | 'dark' | 'line' | 'none';
  /** Overrides the node's line width. 0 means no stroke. */
  readonly strokeWidth?: number;
  readonly dashArray?: readonly number[];
  readonly hasRoundCaps?: boolean;
}

/** Distances from the edges of a node. */
export interface Insets {
  readonly top?: number;
  readonly right?: number;
  readonly bottom?: number;
  readonly left?: number;
}

export interface FigureContext extends Size {
  readonly alignment: TextAlignment;
  readonly position: TextPosition;
}

/** The shape of a node. Its functions work in coordinates relative to the node's top-left corner. */
export interface Figure {
  /**
   * The parts in paint order. `width` and `height` are those of the outline's center line. Straight detail
   * lines have no area, so they share the path of the shape that they lie on.
   */
  readonly createParts: (width: number, height: number, context: FigureContext) => FigurePart[];
  /** Replaces the text margin on the sides that the result names. */
  readonly getTextInsets?: (context: FigureContext) => Insets;
  readonly getImageInsets?: (size: Size) => Insets;
  /** The radii along which a connection anchors. */
  readonly getCornerRadius?: (size: Size) => Size;
  /** The width that text at the top leaves free, as it does for an icon. */
  readonly topTextInset?: number;
  /** Whether the outline can be dashed or dotted. */
  readonly supportsDashes?: boolean;
}

export const TEXT_MARGIN = 4;

export function insetRect(rect: Rect, { top = 0, right = 0, bottom = 0, left = 0 }: Insets): Rect {
  return {
    x: rect.x + left,
    y: rect.y + top,
    width: rect.width - left - right,
    height: rect.height - top - bottom,
  };
}

export function createUniformInsets(inset: number): Insets {
  return { top: inset, right: inset, bottom: inset, left: inset };
}

/** Moves the text area down by `offset` if the text is at the top. */
export function shiftTopText({ position }: FigureContext, offset: number): Insets {
  return position === 'top' ? { top: TEXT_MARGIN + offset, bottom: Math.max(0, TEXT_MARGIN - offset) } : {};
}
