import { expandRect, type Rect } from '@/lib/geometry';
import type { RelationshipType } from '@/lib/model/element-types';

import { createPolylinePath } from '../path';
import type { PathPrimitive } from '../scene';
import { createLineEnds, createLinePrimitives } from './line-ends';
import { DEFAULT_LINE_COLOR, RELATIONSHIP_STYLES } from './line-styles';

/** The side of the box in which arrows have their size in a diagram. */
const FULL_SCALE_SIZE = 24;
const MARGIN_RATIO = 1 / 8;
const DASH_SCALE = 0.75;
/** Diamonds and triangles are reduced so that enough of the line remains to show its dashes. */
const LARGE_END_SCALE = 0.6;
const LARGE_END_TYPES: readonly RelationshipType[] = [
  'composition',
  'aggregation',
  'realization',
  'specialization',
];

/** Returns a black line from the bottom left to the top right of `box`, with the dashes and ends of `type`. */
export function createRelationshipIcon(type: RelationshipType, box: Rect): PathPrimitive[] {
  const size = Math.min(box.width, box.height);
  const { x, y, width, height } = expandRect(box, -size * MARGIN_RATIO);
  const points = [
    { x, y: y + height },
    { x: x + width, y },
  ];
  const style = RELATIONSHIP_STYLES[type];
  const scale = size / FULL_SCALE_SIZE;
  const endScale = LARGE_END_TYPES.includes(type) ? scale * LARGE_END_SCALE : scale;
  const dashArray = style.dashArray?.map((length) => length * scale * DASH_SCALE);
  return createLinePrimitives(
    createPolylinePath(points),
    { color: DEFAULT_LINE_COLOR, width: 1, dashArray },
    createLineEnds(style, points, endScale),
  );
}
