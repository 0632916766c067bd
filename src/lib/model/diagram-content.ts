import type { Point } from '../geometry';
import type { Property } from './model';

// An optional field is absent when the file leaves it at its default. The scene builder applies the defaults.

/** The limit of coordinates and sizes, in diagram pixels. It keeps numbers in decimal notation. */
export const MAX_COORDINATE = 1_000_000;
export const DEFAULT_FONT_SIZE = 12;

/** A color in the form `#rrggbb`. The reader drops every other syntax. */
export type HexColor = string;
export type TextAlignment = 'left' | 'center' | 'right';
export type TextPosition = 'top' | 'middle' | 'bottom';

interface DiagramItemFields {
  readonly id: string;
  /** The item's own text: a group's name, a note's content, a plain connection's name. */
  readonly label?: string;
  readonly labelExpression?: string;
  readonly documentation?: string;
  readonly properties?: readonly Property[];
  readonly lineColor?: HexColor;
  readonly lineWidth?: number;
  readonly fontColor?: HexColor;
  /** In diagram pixels. Default `DEFAULT_FONT_SIZE`. */
  readonly fontSize?: number;
  readonly isBold?: boolean;
  readonly isItalic?: boolean;
  /** Default `center`. */
  readonly textAlignment?: TextAlignment;
}

export type NodeKind =
  | 'element'
  | 'group'
  | 'note'
  | 'legend'
  | 'viewRef'
  | 'image'
  | 'sketchSticky'
  | 'sketchActor'
  | 'canvasBlock'
  | 'canvasSticky';

export interface LegendOptions {
  readonly showsElements: boolean;
  readonly showsRelationships: boolean;
  readonly showsElementSpecializations: boolean;
  readonly showsRelationshipSpecializations: boolean;
  readonly rowsPerColumn: number;
  readonly columnWidthOffset: number;
  readonly hasColoredIcons: boolean;
  readonly sortOrder: 'name' | 'layer';
}

export const DEFAULT_LEGEND_OPTIONS: LegendOptions = {
  showsElements: true,
  showsRelationships: true,
  showsElementSpecializations: true,
  showsRelationshipSpecializations: true,
  rowsPerColumn: 15,
  columnWidthOffset: 0,
  hasColoredIcons: true,
  sortOrder: 'layer',
};

export interface DiagramNode extends DiagramItemFields {
  readonly kind: NodeKind;
  /** The element's ID for kind `element`, the target view's ID for kind `viewRef`. */
  readonly refId: string | null;
  /** Relative to the parent's top-left corner. */
  readonly x: number;
  readonly y: number;
  /** `null` means the default size of the figure. */
  readonly width: number | null;
  readonly height: number | null;
  readonly children: readonly DiagramNode[];
  /** True for the alternative figure, absent for the box with a corner icon. */
  readonly hasAlternativeFigure?: boolean;
  readonly fillColor?: HexColor;
  /** From 0 to 1. */
  readonly fillOpacity?: number;
  /** From 0 to 1. */
  readonly lineOpacity?: number;
  readonly lineStyle?: 'solid' | 'dashed' | 'dotted' | 'none';
  /** The edge at which the fill color starts. */
  readonly gradientEdge?: 'top' | 'left' | 'right' | 'bottom';
  /** Default `top`. */
  readonly textPosition?: TextPosition;
  /** By default the icon is shown unless the node has an image. */
  readonly iconVisibility?: 'always' | 'never';
  readonly iconColor?: HexColor;
  /** Replaces a group's tab or a note's dog-ear. */
  readonly borderType?: 'rectangle' | 'none';
  /** The border of an image object, canvas block or canvas sticky. */
  readonly borderColor?: HexColor;
  /** The node's own image or that of its specialization. `Model.images` can lack it. */
  readonly imagePath?: string;
  /** 0 to 8 is a 3 × 3 grid in row order and 9 covers the bounds. Default 2. */
  readonly imagePosition?: number;
  readonly hidesJunctionArrows?: boolean;
  readonly legend?: LegendOptions;
}

/** A bendpoint in absolute coordinates, or as two offsets from the centers of the source and the target. */
export type Bendpoint =
  Point | { readonly startX: number; readonly startY: number; readonly endX: number; readonly endY: number };

export type PlainLineEnd = 'filled' | 'hollow' | 'open';

export interface DiagramConnection extends DiagramItemFields {
  /** `null` for a plain connection. */
  readonly relationshipId: string | null;
  /** The ID of a node or of another connection in the same view. */
  readonly sourceId: string;
  /** The ID of a node or of another connection in the same view. */
  readonly targetId: string;
  readonly bendpoints: readonly Bendpoint[];
  readonly isLabelHidden?: boolean;
  /** Default: the middle. */
  readonly labelAnchor?: 'source' | 'target';
  /** The side of the middle point on which the label lies, as -1, 0 or 1 per axis. */
  readonly labelDirection?: Point;
  /** These three apply to plain connections only. */
  readonly lineStyle?: 'dashed' | 'dotted';
  readonly sourceEnd?: PlainLineEnd;
  readonly targetEnd?: PlainLineEnd;
}

export type DiagramItem = DiagramNode | DiagramConnection;

/** The kinds of node whose `label` is running text rather than a name. */
export const BODY_TEXT_KINDS: readonly NodeKind[] = ['note', 'sketchSticky', 'canvasBlock', 'canvasSticky'];
