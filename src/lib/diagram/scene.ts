import type { Point, Rect } from '../geometry';
import type { NodeKind } from '../model/diagram-content';
import type { LineStyle } from './connections/line-styles';

// A Scene is plain data in absolute diagram coordinates. Its consumers know no ArchiMate type.

export interface LinearGradient {
  readonly start: Point;
  readonly end: Point;
  readonly startColor: string;
  readonly endColor: string;
}

interface Clippable {
  /** Present only if the primitive overflows this rectangle. */
  readonly clip?: Rect;
}

export interface PathPrimitive extends Clippable {
  readonly kind: 'path';
  /** SVG path data. */
  readonly data: string;
  /** No fill if absent. */
  readonly fill?: string | LinearGradient;
  readonly fillOpacity?: number;
  /** No stroke if absent. */
  readonly stroke?: string;
  /** Default 1. */
  readonly strokeWidth?: number;
  readonly strokeOpacity?: number;
  readonly dashArray?: readonly number[];
  readonly hasRoundCaps?: boolean;
}

/** One laid-out line. `y` is its baseline and `x` is the point that the primitive's `anchor` names. */
export interface TextLine extends Point {
  readonly text: string;
}

export interface TextPrimitive extends Clippable {
  readonly kind: 'text';
  readonly lines: readonly TextLine[];
  readonly anchor: 'start' | 'middle' | 'end';
  readonly color: string;
  readonly fontSize: number;
  readonly isBold: boolean;
  readonly isItalic: boolean;
}

export interface ImagePrimitive extends Clippable {
  readonly kind: 'image';
  /** A data URI. */
  readonly uri: string;
  /** The image is stretched to these bounds. */
  readonly bounds: Rect;
  readonly opacity?: number;
}

export type Primitive = PathPrimitive | TextPrimitive | ImagePrimitive;

interface SceneItemFields {
  readonly id: string;
  /** The displayed text before wrapping. */
  readonly label: string;
  /** The box of the laid-out text, or `null` without text. */
  readonly labelBounds: Rect | null;
  readonly fontSize: number;
  readonly bounds: Rect;
  /** In paint order. */
  readonly primitives: readonly Primitive[];
}

export interface SceneNode extends SceneItemFields {
  readonly kind: 'node';
  readonly nodeKind: NodeKind;
  /** The ID of the element, or of the view that a view reference opens. */
  readonly refId: string | null;
  readonly parentId: string | null;
  /** `bounds` clipped to all ancestors. */
  readonly visibleBounds: Rect;
  /** The flat color that stands for the node in low detail, or `null` if it is transparent. */
  readonly fillColor: string | null;
}

/** `bounds` encloses the line, its ends and its label. */
export interface SceneConnection extends SceneItemFields {
  readonly kind: 'connection';
  /** The ID of the relationship, or `null` for a plain connection. */
  readonly refId: string | null;
  readonly sourceId: string;
  readonly targetId: string;
  /** The polyline from the source anchor to the target anchor, before bends are rounded and jumps added. */
  readonly points: readonly Point[];
  /** The line without its ends, from which a selection redraws it thicker. */
  readonly line: {
    readonly data: string;
    readonly color: string;
    readonly width: number;
    readonly style: LineStyle;
  };
}

export type SceneItem = SceneNode | SceneConnection;

export interface Scene {
  readonly viewId: string;
  /** The box of all content plus a margin of 20. */
  readonly bounds: Rect;
  /** Nodes of every depth in paint order: a parent precedes its children. */
  readonly nodes: readonly SceneNode[];
  /** The drawn connections in paint order. All paint above the nodes. */
  readonly connections: readonly SceneConnection[];
  readonly itemsById: ReadonlyMap<string, SceneItem>;
}
